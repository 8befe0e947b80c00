import { eq } from "drizzle-orm";
import { z } from "zod";
import { holdsRole, isManager, isStaff } from "@shared/access/authority";
import type { DecodedStanding } from "@shared/access/standing";
import { storedText } from "@shared/api/fields";
import { unitKinds, type UnitKind } from "@shared/sites/types";
import { unitsApi } from "@shared/units/api";
import { defaultKindIn, kindProblem } from "@shared/units/kinds";
import { announceChange, authorize, authorizeInUnit, demand, lockSite } from "../access";
import { reviewLiveCalls } from "../calls";
import { violates } from "../platform/database/errors";
import { PAGE_QUERY_LIMIT, pageOf, readCursor } from "../platform/database/paging";
import { onlyRow } from "../platform/database/rows";
import { fieldRefusal, found } from "../platform/errors";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import { findUnits } from "./directory";
import { labelColumns } from "./keys";
import { deleteUnit } from "./removal";
import { discardAbandonedImports } from "./staging";
import { demandSpaceFor, insertUnits } from "./store";
import { units } from "./tables";

const unitCursor = z.tuple([storedText]);

function kindsVisibleTo(standing: DecodedStanding): readonly UnitKind[] {
  if (isStaff(standing)) return unitKinds;
  const livesHere = holdsRole(standing, "resident") || holdsRole(standing, "recipient");
  return livesHere ? ["serviceUnit", "residence"] : ["serviceUnit"];
}

const withStandInFlag = (unit: typeof units.$inferSelect) => ({
  ...unit,
  standInOnly: unit.kind !== "room" && !unit.hasRecipients,
});

function refuseTakenLabel(error: unknown): never {
  throw violates(error, "units_label_unique")
    ? fieldRefusal("label", "That name is already in use", "conflict")
    : error;
}

export function unitRoutes(platform: Platform) {
  const { db, clock } = platform;

  return [
    route(unitsApi.create, async ({ actor: { userId }, params, body }) => {
      const { site } = await authorize(platform, userId, "site.manage", params.id);
      const { label, kind = defaultKindIn(site.type) } = body;
      const problem = kindProblem(site.type, kind);
      if (problem) throw fieldRefusal("kind", problem);
      await discardAbandonedImports(platform, site.id);
      const added = await db
        .transaction(async (tx) => {
          await lockSite(tx, site.id);
          await demandSpaceFor(tx, site.id, 1);
          return insertUnits(tx, { site, makerId: userId, createdAt: clock.now() }, [{ label, kind }]);
        })
        .catch(refuseTakenLabel);
      announceChange(platform, { siteId: site.id, everyone: true }, "units", "recipients");
      return { ...onlyRow(added), siteId: site.id, qrCallsPaused: false };
    }),

    route(unitsApi.list, async ({ actor, params, query }) => {
      const standing = await authorize(platform, actor.userId, "site.view", params.id);
      const rows = await findUnits(db, {
        siteId: params.id,
        kinds: kindsVisibleTo(standing).filter((kind) => kind === (query.kind ?? kind)),
        search: query.q,
        after: query.cursor && readCursor(unitCursor, query.cursor)[0],
        limit: PAGE_QUERY_LIMIT,
      });
      const { items, nextCursor } = pageOf(rows, ({ sortKey }) => [sortKey]);
      if (isManager(standing)) return { items: items.map(withStandInFlag), nextCursor };
      return { items: items.map(({ id, siteId, label, kind }) => ({ id, siteId, label, kind })), nextCursor };
    }),

    route(unitsApi.read, async ({ actor, params }) => {
      const { unit } = await authorizeInUnit(platform, actor.userId, "unit.view", params.id);
      return unit;
    }),

    route(unitsApi.edit, async ({ actor, params, body: { label, qrCallsPaused } }) => {
      const { unit, standing } = await authorizeInUnit(platform, actor.userId, "unit.manage", params.id);
      if (label === undefined && qrCallsPaused === undefined) return unit;
      if (label !== undefined) demand(standing, "site.manage");
      const [changed] = await db
        .update(units)
        .set({ qrCallsPaused, ...(label && labelColumns(label, unit.kind)) })
        .where(eq(units.id, unit.id))
        .returning()
        .catch(refuseTakenLabel);
      if (label)
        announceChange(platform, { siteId: unit.siteId, everyone: true }, "units", "me", "recipients", "stays");
      else announceChange(platform, { siteId: unit.siteId, unitIds: [unit.id] }, "units");
      reviewLiveCalls(platform, unit.siteId);
      return found(changed, "unit");
    }),

    route(unitsApi.remove, async ({ actor, params }) => {
      const { unit } = await authorizeInUnit(platform, actor.userId, "site.manage", params.id);
      await deleteUnit(platform, unit);
    }),
  ];
}
