import { and, eq, inArray, type SQL } from "drizzle-orm";
import type { Decoded } from "@shared/api/endpoint";
import type { staysApi } from "@shared/stays/api";
import { nameHolds, users } from "../accounts/tables";
import { memberships } from "../people/tables";
import { newestFirst, PAGE_QUERY_LIMIT, pageOf } from "../platform/database/paging";
import { holds } from "../platform/database/search";
import type { Db } from "../platform/database/types";
import { selectStays, withState } from "./reservations";
import { reservations } from "./tables";

export async function listStays(db: Db, now: Date, siteId: string, query: Decoded<typeof staysApi.list, "query">) {
  const { roomUnitId, q, cursor } = query;
  const page = newestFirst(reservations.checkOut, reservations.id, cursor);
  const wanted = and(
    eq(reservations.siteId, siteId),
    roomUnitId ? eq(reservations.roomUnitId, roomUnitId) : undefined,
    page.where,
  );

  /** No index serves a condition on both emails and names, so each gives its own page, and the two are merged. */
  function ofGuest(search: string) {
    const pageWhere = (which: SQL) =>
      db
        .select({ id: reservations.id })
        .from(reservations)
        .where(and(wanted, which))
        .orderBy(...page.orderBy)
        .limit(PAGE_QUERY_LIMIT);
    const named = db
      .select({ id: memberships.id })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(nameHolds(search));
    const byEmail = pageWhere(holds(reservations.guestEmail, search.toLowerCase()));
    return inArray(reservations.id, byEmail.unionAll(pageWhere(inArray(reservations.membershipId, named))));
  }

  const stays = await selectStays(db)
    .where(q ? ofGuest(q) : wanted)
    .orderBy(...page.orderBy)
    .limit(PAGE_QUERY_LIMIT);
  return pageOf(
    stays.map((stay) => withState(stay, now)),
    ({ checkOut, id }) => [checkOut, id],
  );
}
