import { and, eq, inArray } from "drizzle-orm";
import { qrCodesApi } from "@shared/qr-codes/api";
import { announceChange, authorize, authorizeUnderLock, demand, lockSite } from "../access";
import { reviewLiveCalls } from "../calls";
import { wholeList } from "../platform/database/paging";
import { onlyRow } from "../platform/database/rows";
import type { Db } from "../platform/database/types";
import { found } from "../platform/errors";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import { newToken } from "../platform/tokens";
import { loadUnitsOfSite } from "../units";
import { units } from "../units/tables";
import { dismissLinks } from "../visits";
import { codeOf, revokeCodes, withUrl, working } from "./codes";
import { qrCodes } from "./tables";

export function qrCodeRoutes(platform: Platform) {
  const { db, clock, publicUrl } = platform;

  async function authorizeCode(
    reader: Db,
    userId: string,
    action: "unit.view" | "unit.manage",
    siteId: string,
    unitId?: string | null,
  ) {
    const standing = await authorize({ db: reader, clock }, userId, unitId ? "site.view" : "site.manage", siteId);
    if (!unitId) return;
    const [unit] = await reader
      .select()
      .from(units)
      .where(and(eq(units.id, unitId), eq(units.siteId, siteId)));
    demand(standing, action, { unit: found(unit, "unit") });
  }

  return [
    route(qrCodesApi.create, async ({ actor, params: { id: siteId }, body: { unitId } }) => {
      const { revokedIds, made } = await db.transaction(async (tx) => {
        // Under the lock, or someone who is moving out could leave with a code that works.
        await lockSite(tx, siteId);
        await authorizeCode(tx, actor.userId, "unit.manage", siteId, unitId);
        return {
          revokedIds: await revokeCodes(tx, codeOf(siteId, unitId)),
          made: await tx
            .insert(qrCodes)
            .values({ siteId, unitId, token: newToken(), createdAt: clock.now() })
            .returning(),
        };
      });
      dismissLinks(platform, revokedIds);
      if (revokedIds.length > 0) reviewLiveCalls(platform, siteId);
      announceChange(platform, { siteId, unitIds: unitId ? [unitId] : [] }, "qr-codes");
      return withUrl(publicUrl, onlyRow(made));
    }),

    route(qrCodesApi.current, async ({ actor, params: { id: siteId }, query: { unitId } }) => {
      await authorizeCode(db, actor.userId, "unit.view", siteId, unitId);
      const codes = await db
        .select()
        .from(qrCodes)
        .where(working(codeOf(siteId, unitId)));
      return wholeList(codes.map((code) => withUrl(publicUrl, code)));
    }),

    route(qrCodesApi.forPrinting, async ({ actor, params: { id: siteId }, body }) => {
      const unitIds = [...new Set(body.unitIds)];
      const codes = await db.transaction(async (tx) => {
        await authorizeUnderLock({ db: tx, clock }, actor.userId, "site.manage", siteId);
        await loadUnitsOfSite(tx, siteId, unitIds);
        const fresh = unitIds.map((unitId) => ({ siteId, unitId, token: newToken(), createdAt: clock.now() }));
        await tx.insert(qrCodes).values(fresh).onConflictDoNothing();
        return tx
          .select()
          .from(qrCodes)
          .where(working(inArray(qrCodes.unitId, unitIds)));
      });
      announceChange(platform, { siteId, unitIds }, "qr-codes");
      return wholeList(codes.map((code) => withUrl(publicUrl, code)));
    }),
  ];
}
