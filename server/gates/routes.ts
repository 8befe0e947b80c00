import { eq } from "drizzle-orm";
import { isManager, type Action } from "@shared/access/authority";
import { gatesApi } from "@shared/gates/api";
import { MAX_ACCESS_POINTS } from "@shared/gates/rules";
import { announceChange, authorize, lockSite } from "../access";
import { permissions } from "../permissions/tables";
import { wholeList } from "../platform/database/paging";
import { onlyRow } from "../platform/database/rows";
import { found, Refusal } from "../platform/errors";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import { hashToken, newToken } from "../platform/tokens";
import { readAccessLog } from "./access-log";
import { deviceUrlOf, hangUpOn } from "./devices";
import { announcePoints } from "./leases";
import { loadPoint, pointsOfSite, statusOf } from "./points";
import { accessPoints, type AccessPointRow } from "./tables";

export function accessPointRoutes(platform: Platform) {
  const { db, clock } = platform;
  const withStatus = (point: AccessPointRow) => ({ ...point, status: statusOf(point, clock.now()) });

  async function authorizeOnPoint(userId: string, action: Action, id: string) {
    const point = await loadPoint(db, id);
    await authorize(platform, userId, action, point.siteId);
    return point;
  }

  async function change({ id, siteId }: AccessPointRow, changes: Partial<AccessPointRow>) {
    const [changed] = await db.update(accessPoints).set(changes).where(eq(accessPoints.id, id)).returning();
    announcePoints(platform, siteId);
    return withStatus(found(changed, "access point"));
  }

  return [
    route(gatesApi.add, async ({ actor, params: { id: siteId }, body }) => {
      const { places } = await authorize(platform, actor.userId, "gates.manage", siteId);
      const { membershipId } = onlyRow(places.filter(({ role }) => role === "manager"));
      const secret = newToken();
      const point = await db.transaction(async (tx) => {
        await lockSite(tx, siteId);
        if ((await tx.$count(accessPoints, eq(accessPoints.siteId, siteId))) >= MAX_ACCESS_POINTS) {
          throw new Refusal("limit_reached", `A site can have at most ${MAX_ACCESS_POINTS} access points`);
        }
        const values = { ...body, siteId, secretHash: hashToken(secret) };
        const added = onlyRow(await tx.insert(accessPoints).values(values).returning());
        await tx.insert(permissions).values({ siteId, membershipId, feature: "openAccess", accessPointId: added.id });
        return added;
      });
      announceChange(platform, { siteId }, "access-points", "permissions", "me");
      return { ...withStatus(point), deviceUrl: deviceUrlOf(platform, secret) };
    }),

    route(gatesApi.list, async ({ actor, params }) => {
      const standing = await authorize(platform, actor.userId, "site.view", params.id);
      const points = await pointsOfSite(db, params.id, isManager(standing) ? undefined : standing.accessPointIds);
      return wholeList(points.map(withStatus));
    }),

    route(gatesApi.edit, async ({ actor, params, body }) =>
      change(await authorizeOnPoint(actor.userId, "gates.manage", params.id), body),
    ),

    // Replacing a secret and deleting both take access away, so they work whatever the plan.
    route(gatesApi.replaceSecret, async ({ actor, params }) => {
      const point = await authorizeOnPoint(actor.userId, "site.manage", params.id);
      const secret = newToken();
      const changed = await change(point, { secretHash: hashToken(secret), connectionId: null });
      hangUpOn(platform, point.connectionId);
      return { ...changed, deviceUrl: deviceUrlOf(platform, secret) };
    }),

    route(gatesApi.remove, async ({ actor, params }) => {
      const { id, siteId, connectionId } = await authorizeOnPoint(actor.userId, "site.manage", params.id);
      await db.delete(accessPoints).where(eq(accessPoints.id, id));
      hangUpOn(platform, connectionId);
      announceChange(platform, { siteId, everyone: true }, "access-points", "permissions", "me");
    }),

    route(gatesApi.log, async ({ actor, params, query }) => {
      await authorize(platform, actor.userId, "site.manage", params.id);
      return readAccessLog(platform, params.id, query.cursor);
    }),
  ];
}
