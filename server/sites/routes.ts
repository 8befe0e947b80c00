import { eq, getTableColumns } from "drizzle-orm";
import { sitesApi } from "@shared/sites/api";
import { TRIAL_MS } from "@shared/subscriptions/plans";
import { announceChange, authorize } from "../access";
import { reviewLiveCalls } from "../calls";
import { changeSite } from "../people";
import { memberships } from "../people/tables";
import { onlyRow } from "../platform/database/rows";
import { found } from "../platform/errors";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import { newCode } from "../platform/tokens";
import { subscriptions } from "../subscriptions/tables";
import { deleteSite } from "./removal";
import { sites } from "./tables";

const newJoinCode = () => newCode(8);

export function siteRoutes(platform: Platform) {
  const { db, clock } = platform;

  async function loadSite(siteId: string) {
    const [site] = await db
      .select({ ...getTableColumns(sites), subscriptionId: subscriptions.id })
      .from(sites)
      .innerJoin(subscriptions, eq(subscriptions.siteId, sites.id))
      .where(eq(sites.id, siteId));
    return found(site, "site");
  }

  return [
    route(sitesApi.create, async ({ actor: { userId }, body }) => {
      const now = clock.now();
      const siteId = await db.transaction(async (tx) => {
        const { id } = onlyRow(
          await tx
            .insert(sites)
            .values({ ...body, joinCode: newJoinCode(), createdAt: now })
            .returning(),
        );
        await tx
          .insert(subscriptions)
          .values({ siteId: id, plan: "plus", renewsAt: new Date(now.getTime() + TRIAL_MS) });
        await tx.insert(memberships).values({ siteId: id, userId, role: "manager", active: true, since: now });
        return id;
      });
      announceChange(platform, { siteId }, "me");
      return loadSite(siteId);
    }),

    route(sitesApi.read, async ({ actor, params }) => {
      await authorize(platform, actor.userId, "site.manage", params.id);
      return loadSite(params.id);
    }),

    route(sitesApi.edit, async ({ actor, params: { id: siteId }, body }) => {
      await authorize(platform, actor.userId, "site.manage", siteId);
      if (Object.keys(body).length > 0) {
        await db.update(sites).set(body).where(eq(sites.id, siteId));
        announceChange(platform, { siteId, everyone: true }, "me", "sites", "recipients");
        reviewLiveCalls(platform, siteId);
      }
      return loadSite(siteId);
    }),

    route(sitesApi.renewJoinCode, async ({ actor, params: { id: siteId } }) => {
      await authorize(platform, actor.userId, "site.manage", siteId);
      await db.update(sites).set({ joinCode: newJoinCode() }).where(eq(sites.id, siteId));
      announceChange(platform, { siteId }, "sites");
      return loadSite(siteId);
    }),

    route(sitesApi.remove, async ({ actor, params }) => {
      await authorize(platform, actor.userId, "site.manage", params.id);
      await changeSite(platform, params.id, deleteSite);
    }),
  ];
}
