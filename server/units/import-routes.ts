import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { and, eq, inArray, sql } from "drizzle-orm";
import { unitsApi } from "@shared/units/api";
import { defaultKindIn } from "@shared/units/kinds";
import { labelKeyOf } from "@shared/units/labels";
import { announceChange, authorize, authorizeUnderLock } from "../access";
import { issueClaims, mailClaims } from "../people";
import { inBatches } from "../platform/batches";
import { violates } from "../platform/database/errors";
import type { Db } from "../platform/database/types";
import { Refusal } from "../platform/errors";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import { readUnitsFile, refuseBadLines, type BadLine } from "./import-file";
import { inviteNewcomers, offersOf } from "./invites";
import { discardAbandonedImports, storeStaged } from "./staging";
import { demandSpaceFor, insertUnits } from "./store";
import { unitImports, unitIsListed, units } from "./tables";

const PREVIEW_ROWS = 10;
const LARGE_IMPORT = 1000;
const LOOKUPS_AT_ONCE = 250;

function refuseRace(error: unknown): never {
  if (!violates(error, "units_label_unique")) throw error;
  throw new Refusal("conflict", "Someone added one of these at the same moment. Nothing was imported: try again");
}

export function importRoutes(platform: Platform) {
  const { db, clock } = platform;

  /** Checks the whole file against the site, and stores nothing. */
  async function planImport(userId: string, siteId: string, file: Buffer) {
    const { site } = await authorize(platform, userId, "site.manage", siteId);
    const listed = await readUnitsFile(file, site.type);
    await discardAbandonedImports(platform, siteId);
    const badLines: BadLine[] = [];
    const rows = [];
    for await (const batch of inBatches(listed, LOOKUPS_AT_ONCE)) {
      const keys = batch.map(({ label }) => labelKeyOf(label));
      const present = await db
        .select({ id: units.id, kind: units.kind, labelKey: units.labelKey })
        .from(units)
        .where(and(eq(units.siteId, siteId), inArray(units.labelKey, keys), unitIsListed));
      const presentByKey = new Map(present.map((unit) => [unit.labelKey, unit]));
      for (const { line, label, kind, emails } of batch) {
        const unit = presentByKey.get(labelKeyOf(label));
        if (unit && kind && kind !== unit.kind)
          badLines.push({ line, message: `"${label}" already exists as another kind` });
        rows.push({
          label,
          emails,
          kind: unit?.kind ?? kind ?? defaultKindIn(site.type),
          id: unit?.id ?? randomUUID(),
          exists: !!unit,
        });
      }
    }
    refuseBadLines(badLines);
    const added = rows.filter(({ exists }) => !exists);
    await demandSpaceFor(db, siteId, added.length);
    return { site, rows, added, counts: { created: added.length, unchanged: rows.length - added.length } };
  }

  return [
    route(unitsApi.previewImport, async ({ actor, params, body }) => {
      const { rows, counts } = await planImport(actor.userId, params.id, body);
      return {
        ...counts,
        emails: rows.reduce((sum, { emails }) => sum + emails.length, 0),
        firstRows: rows.slice(0, PREVIEW_ROWS),
      };
    }),

    route(unitsApi.import, async ({ actor: { userId: makerId }, params: { id: siteId }, body }) => {
      const { site, rows, added, counts } = await planImport(makerId, siteId, body);
      const maker = { siteId, makerId };
      const invited: Awaited<ReturnType<typeof inviteNewcomers>> = [];
      const holdSite = (tx: Db) => authorizeUnderLock({ db: tx, clock }, makerId, "site.manage", siteId);
      await storeStaged(platform, siteId, added, async (tx, batch, importId) => {
        await holdSite(tx);
        // Units may have been added since the plan. Those added after this check will count the hidden ones.
        if (batch.at(-1) === added.at(-1)) await demandSpaceFor(tx, siteId, batch.length);
        await insertUnits(tx, { site, makerId, createdAt: clock.now(), importId }, batch).catch(refuseRace);
        invited.push(...(await issueClaims({ ...platform, db: tx }, maker, offersOf(batch))));
      });
      // Invites to units that were there before cannot be hidden, so they wait until the new units are safe.
      for await (const batch of inBatches(rows.filter(({ exists, emails }) => exists && emails.length > 0))) {
        await db.transaction(async (tx) => {
          await holdSite(tx);
          invited.push(...(await inviteNewcomers({ ...platform, db: tx }, maker, batch)));
        });
      }
      // The planner picks the search index only once it knows how the site has grown.
      if (added.length >= LARGE_IMPORT) {
        await setImmediate();
        await db.execute(sql`analyze ${units} (site_id, kind, search_key, sort_key)`);
      }
      announceChange(platform, { siteId, everyone: true }, "units", "recipients", "people");
      return { ...counts, invited: invited.length > 0 ? await mailClaims(platform, invited) : undefined };
    }),

    route(unitsApi.importProgress, async ({ actor, params }) => {
      await authorize(platform, actor.userId, "site.manage", params.id);
      const [staging] = await db.select().from(unitImports).where(eq(unitImports.siteId, params.id));
      return staging ?? { done: 0, total: 0 };
    }),
  ];
}
