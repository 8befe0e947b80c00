import { staysApi } from "@shared/stays/api";
import { authorize } from "../access";
import { wholeList } from "../platform/database/paging";
import { route } from "../platform/http/route";
import type { Platform } from "../platform/platform";
import { bookStay, cancelStay, changeStay, checkInNow, checkOutNow, reissueClaim } from "./desk";
import { listStays } from "./list";
import { loadOwnStays } from "./own-stays";
import { loadStay } from "./reservations";
import { listRooms } from "./rooms";

export function stayRoutes(platform: Platform) {
  const { db, clock } = platform;
  return [
    route(staysApi.book, ({ actor, params, body }) => bookStay(platform, actor.userId, params.id, body)),
    route(staysApi.change, ({ actor, params, body }) => changeStay(platform, actor.userId, params.id, body)),
    route(staysApi.cancel, ({ actor, params }) => cancelStay(platform, actor.userId, params.id)),
    route(staysApi.checkIn, ({ actor, params }) => checkInNow(platform, actor.userId, params.id)),
    route(staysApi.checkOut, ({ actor, params }) => checkOutNow(platform, actor.userId, params.id)),
    route(staysApi.reissueClaim, ({ actor, params }) => reissueClaim(platform, actor.userId, params.id)),
    route(staysApi.own, async ({ actor }) => wholeList(await loadOwnStays(platform, actor.userId))),

    route(staysApi.read, async ({ actor, params }) => {
      const stay = await loadStay(db, clock.now(), params.id);
      await authorize(platform, actor.userId, "site.manage", stay.siteId);
      return stay;
    }),

    route(staysApi.list, async ({ actor, params, query }) => {
      await authorize(platform, actor.userId, "site.manage", params.id);
      return listStays(db, clock.now(), params.id, query);
    }),

    route(staysApi.rooms, async ({ actor, params, query }) => {
      const { site } = await authorize(platform, actor.userId, "site.manage", params.id);
      return listRooms(db, clock.now(), site, query);
    }),
  ];
}
