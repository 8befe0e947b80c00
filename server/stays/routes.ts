import { and, eq, ilike } from "drizzle-orm";
import { staysApi } from "@shared/stays/api";
import { authorize } from "../access";
import { newestFirst, PAGE_QUERY_LIMIT, pageOf, wholeList } from "../platform/database/paging";
import { containing } from "../platform/database/patterns";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import { bookStay, cancelStay, changeStay, checkOutNow, reissueClaim } from "./desk";
import { loadOwnStays } from "./own-stays";
import { loadStay, selectStays, withState } from "./reservations";
import { listRooms } from "./rooms";
import { reservations } from "./tables";

export function stayRoutes(platform: Platform) {
  const { db, clock } = platform;
  return [
    route(staysApi.book, ({ actor, params, body }) => bookStay(platform, actor.userId, params.id, body)),
    route(staysApi.change, ({ actor, params, body }) => changeStay(platform, actor.userId, params.id, body)),
    route(staysApi.cancel, ({ actor, params }) => cancelStay(platform, actor.userId, params.id)),
    route(staysApi.checkOut, ({ actor, params }) => checkOutNow(platform, actor.userId, params.id)),
    route(staysApi.reissueClaim, ({ actor, params }) => reissueClaim(platform, actor.userId, params.id)),
    route(staysApi.own, async ({ actor }) => wholeList(await loadOwnStays(platform, actor.userId))),

    route(staysApi.read, async ({ actor, params }) => {
      const stay = await loadStay(db, clock.now(), params.id);
      await authorize(platform, actor.userId, "site.manage", stay.siteId);
      return stay;
    }),

    route(staysApi.list, async ({ actor, params, query: { roomUnitId, q, cursor } }) => {
      await authorize(platform, actor.userId, "site.manage", params.id);
      const page = newestFirst(reservations.checkOut, reservations.id, cursor);
      const stays = await selectStays(db)
        .where(
          and(
            eq(reservations.siteId, params.id),
            roomUnitId ? eq(reservations.roomUnitId, roomUnitId) : undefined,
            q ? ilike(reservations.guestEmail, containing(q)) : undefined,
            page.where,
          ),
        )
        .orderBy(...page.orderBy)
        .limit(PAGE_QUERY_LIMIT);
      return pageOf(
        stays.map((stay) => withState(stay, clock.now())),
        ({ checkOut, id }) => [checkOut, id],
      );
    }),

    route(staysApi.rooms, async ({ actor, params, query }) => {
      const { site } = await authorize(platform, actor.userId, "site.manage", params.id);
      return listRooms(db, clock.now(), site, query);
    }),
  ];
}
