import { and, inArray, isNull } from "drizzle-orm";
import { roleIn } from "@shared/people/residence";
import { unitsApi } from "@shared/units/api";
import { announceChange, authorizeUnderLock } from "../access";
import { issueClaims } from "../people";
import { claims } from "../people/tables";
import { wholeList } from "../platform/database/paging";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import { loadUnitsOfSite } from "./store";

export const slipsRoute = (platform: Platform) =>
  route(unitsApi.slips, async ({ actor: { userId: makerId }, params: { id: siteId }, body: { unitIds } }) => {
    const slips = await platform.db.transaction(async (tx) => {
      await authorizeUnderLock({ ...platform, db: tx }, makerId, "site.manage", siteId);
      const chosen = await loadUnitsOfSite(tx, siteId, unitIds);
      await tx
        .delete(claims)
        .where(and(inArray(claims.unitId, unitIds), isNull(claims.email), isNull(claims.reservationId)));
      const offers = chosen.map(({ id, label, kind }) => ({ unitId: id, label, role: roleIn(kind) }));
      return issueClaims({ ...platform, db: tx }, { siteId, makerId }, offers);
    });
    announceChange(platform, { siteId, unitIds }, "people", "recipients");
    return wholeList(slips);
  });
