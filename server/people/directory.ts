import { and, eq, inArray, not, or, sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import type { Decoded } from "@shared/api/endpoint";
import { id, storedText } from "@shared/api/fields";
import type { peopleApi } from "@shared/people/api";
import { searchKeyOf } from "@shared/units/labels";
import { nameHolds, users } from "../accounts/tables";
import { newestFirst, PAGE_QUERY_LIMIT, pageOf, readCursor } from "../platform/database/paging";
import { fewIdsOf, holds } from "../platform/database/search";
import type { Db } from "../platform/database/types";
import { units } from "../units/tables";
import { unitSummary } from "./claims";
import { managersOf, memberships } from "./tables";

const unitAndMembership = z.tuple([storedText, id]);

const selectPeople = (db: Db, which: SQL | undefined) =>
  db
    .select({
      id: memberships.id,
      userId: users.id,
      displayName: users.displayName,
      email: users.email,
      role: memberships.role,
      unit: unitSummary,
      since: memberships.since,
      sortKey: units.sortKey,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(units, eq(units.id, memberships.unitId))
    .where(which);

/** No index serves a condition on both people and units, so their own indexes first say whether few match. */
async function matching(db: Db, siteId: string, search: string) {
  const byUnit = holds(units.searchKey, searchKeyOf(search));
  const byPerson = or(holds(users.email, search.toLowerCase()), nameHolds(search));
  const unitIds = await fewIdsOf(
    db
      .select({ id: units.id })
      .from(units)
      .where(and(eq(units.siteId, siteId), byUnit)),
  );
  const userIds = unitIds && (await fewIdsOf(db.select({ id: users.id }).from(users).where(byPerson)));
  return userIds
    ? or(inArray(memberships.unitId, unitIds), inArray(memberships.userId, userIds))
    : or(byUnit, byPerson);
}

type PeopleQuery = Decoded<typeof peopleApi.list, "query">;

/** The first page starts with the managers. Members follow in the order of the units' index, so no page sorts all. */
export async function loadPeople(db: Db, siteId: string, { q, unitId, cursor }: PeopleQuery) {
  const wanted = and(
    eq(memberships.active, true),
    unitId ? eq(memberships.unitId, unitId) : undefined,
    q ? await matching(db, siteId, q) : undefined,
  );
  const key = cursor ? readCursor(unitAndMembership, cursor) : undefined;
  const after =
    key && sql`${units.sortKey} >= ${key[0]} and (${units.sortKey}, ${memberships.id}) > (${key[0]}, ${key[1]})`;

  const members = await selectPeople(db, and(eq(units.siteId, siteId), wanted, after))
    .orderBy(units.sortKey, memberships.id)
    .limit(PAGE_QUERY_LIMIT);
  const page = pageOf(members, (member) => [member.sortKey, member.id]);
  if (key) return page;

  const managers = await selectPeople(db, and(managersOf(siteId), wanted)).orderBy(memberships.seniority);
  return { ...page, items: [...managers, ...page.items] };
}

export const requestsIn = (siteId: string) => and(eq(memberships.siteId, siteId), not(memberships.active));

export async function loadRequests(db: Db, siteId: string, cursor: string | undefined) {
  const { where, orderBy } = newestFirst(memberships.since, memberships.id, cursor);
  const rows = await selectPeople(db, and(requestsIn(siteId), where))
    .orderBy(...orderBy)
    .limit(PAGE_QUERY_LIMIT);
  return { ...pageOf(rows, (row) => [row.since, row.id]), total: await db.$count(memberships, requestsIn(siteId)) };
}
