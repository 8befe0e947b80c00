import { and, eq, inArray, isNotNull, type SQL } from "drizzle-orm";
import type { Decoded } from "@shared/api/endpoint";
import type { staysApi } from "@shared/stays/api";
import { nameHolds, users } from "../accounts/tables";
import { memberships } from "../people/tables";
import { newestFirst, PAGE_QUERY_LIMIT, pageOf } from "../platform/database/paging";
import { existsForRow, fewIdsOf, holds } from "../platform/database/search";
import type { Db } from "../platform/database/types";
import { selectStays, withState } from "./reservations";
import { reservations } from "./tables";

async function guestIsNamed(db: Db, search: string) {
  const places = () => db.select({ id: memberships.id }).from(memberships);
  const userIds = await fewIdsOf(db.select({ id: users.id }).from(users).where(nameHolds(search)));
  if (userIds) return inArray(reservations.membershipId, places().where(inArray(memberships.userId, userIds)));
  const guest = places()
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.id, reservations.membershipId), nameHolds(search)));
  return and(isNotNull(reservations.membershipId), existsForRow(guest));
}

export async function listStays(db: Db, now: Date, siteId: string, query: Decoded<typeof staysApi.list, "query">) {
  const { roomUnitId, q, cursor } = query;
  const page = newestFirst(reservations.checkOut, reservations.id, cursor);
  const wanted = and(
    eq(reservations.siteId, siteId),
    roomUnitId ? eq(reservations.roomUnitId, roomUnitId) : undefined,
    page.where,
  );

  /** No index serves a condition on both emails and names, so each gives its own page, and the two are merged. */
  async function ofGuest(search: string) {
    const pageWhere = (which: SQL | undefined) =>
      db
        .select({ id: reservations.id })
        .from(reservations)
        .where(and(wanted, which))
        .orderBy(...page.orderBy)
        .limit(PAGE_QUERY_LIMIT);
    const byEmail = pageWhere(holds(reservations.guestEmail, search.toLowerCase()));
    return inArray(reservations.id, byEmail.unionAll(pageWhere(await guestIsNamed(db, search))));
  }

  const stays = await selectStays(db)
    .where(q ? await ofGuest(q) : wanted)
    .orderBy(...page.orderBy)
    .limit(PAGE_QUERY_LIMIT);
  return pageOf(
    stays.map((stay) => withState(stay, now)),
    ({ checkOut, id }) => [checkOut, id],
  );
}
