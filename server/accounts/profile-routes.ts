import { eq } from "drizzle-orm";
import { accountsApi } from "@shared/accounts/api";
import { loadPlaces, standingsOf } from "../access";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import { setPushToken } from "./push-tokens";
import { users } from "./tables";
import { loadUser } from "./users";

export function profileRoutes(platform: Platform) {
  const { db, clock, sockets, push, mail, settings } = platform;
  return [
    route(accountsApi.me, async ({ actor: { userId } }) => {
      const now = clock.now();
      const places = await loadPlaces(db, now, userId);
      return {
        user: await loadUser(db, userId),
        memberships: places.map(({ id, site, unit, role, active }) => ({
          id,
          userId,
          siteId: site.id,
          siteName: site.name,
          unitId: unit?.id ?? null,
          role,
          active,
        })),
        standings: await standingsOf(db, now, places),
        server: { pushGateway: push.reachesClosedApps, mail: mail.enabled, billing: settings.billing },
      };
    }),

    route(accountsApi.rename, async ({ actor, body }) => {
      await db.update(users).set(body).where(eq(users.id, actor.userId));
      sockets.tellUsers([actor.userId], { type: "changed", topics: ["me"] });
      return loadUser(db, actor.userId);
    }),

    route(accountsApi.setPushToken, ({ actor, body }) => setPushToken(platform, actor.sessionId, body.token)),
  ];
}
