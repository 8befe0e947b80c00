import { eq } from "drizzle-orm";
import { permissionsApi } from "@shared/permissions/api";
import { announceChange, authorize, type Audience } from "../access";
import { memberships } from "../people/tables";
import { found, Refusal } from "../platform/errors";
import type { FeatureFactory } from "../platform/feature";
import { route } from "../platform/http/route";
import { grantsOf, replaceGrants } from "./grants";
import { readMatrix } from "./matrix";

export const permissionsFeature: FeatureFactory = (platform) => {
  const { db } = platform;
  const announce = (audience: Audience) => announceChange(platform, audience, "me", "permissions", "access-points");

  return {
    routes: [
      route(permissionsApi.matrix, async ({ actor, params, query }) => {
        await authorize(platform, actor.userId, "site.manage", params.id);
        return readMatrix(db, params.id, query);
      }),

      route(permissionsApi.setForMember, async ({ actor, params, body }) => {
        const [membership] = await db.select().from(memberships).where(eq(memberships.id, params.id));
        const { id, siteId, userId, role, active } = found(membership, "membership");
        await authorize(platform, actor.userId, "site.manage", siteId);
        if (role === "guest") throw new Refusal("conflict", "A guest's access points are set on their reservation");
        if (!active) throw new Refusal("conflict", "Approve this person's request to join first");

        const permissions = await replaceGrants(db, { siteId, membershipId: id }, body.permissions, role === "manager");
        announce({ siteId, userIds: [userId] });
        return { permissions };
      }),

      route(permissionsApi.ofResidents, async ({ actor, params: { id: siteId } }) => {
        await authorize(platform, actor.userId, "site.manage", siteId);
        return { permissions: await grantsOf(db, { siteId, membershipId: null }) };
      }),

      route(permissionsApi.setForResidents, async ({ actor, params: { id: siteId }, body }) => {
        await authorize(platform, actor.userId, "site.manage", siteId);
        const permissions = await replaceGrants(db, { siteId, membershipId: null }, body.permissions);
        announce({ siteId, everyone: true });
        return { permissions };
      }),
    ],
  };
};
