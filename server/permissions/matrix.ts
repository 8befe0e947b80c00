import { and, eq, ilike, ne, or, sql } from "drizzle-orm";
import { z } from "zod";
import { id, optionalLine } from "@shared/api/fields";
import { users } from "../accounts/tables";
import { memberships } from "../people/tables";
import { PAGE_QUERY_LIMIT, pageOf, readCursor } from "../platform/database/paging";
import type { Db } from "../platform/database/types";
import { units } from "../units/tables";
import { grantsOfMembers } from "./grants";

const nameAndId = z.tuple([optionalLine(500), id]);
const sortName = sql<string>`lower(${users.displayName})`;

function matching(search: string) {
  const pattern = `%${search.replace(/[\\%_]/g, "\\$&")}%`;
  return or(...[users.displayName, users.email, units.label].map((column) => ilike(column, pattern)));
}

/** Guests are left out: their reservation says what they open. */
export async function readMatrix(db: Db, siteId: string, query: { q?: string; cursor?: string }) {
  const after = query.cursor ? readCursor(nameAndId, query.cursor) : undefined;
  const rows = await db
    .select({
      membershipId: memberships.id,
      role: memberships.role,
      displayName: users.displayName,
      unitLabel: units.label,
      sortName,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(units, eq(units.id, memberships.unitId))
    .where(
      and(
        eq(memberships.siteId, siteId),
        eq(memberships.active, true),
        ne(memberships.role, "guest"),
        query.q ? matching(query.q) : undefined,
        after && sql`(${sortName}, ${memberships.id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(sortName, memberships.id)
    .limit(PAGE_QUERY_LIMIT);

  const { items, nextCursor } = pageOf(rows, (row) => [row.sortName, row.membershipId]);
  const grants = await grantsOfMembers(
    db,
    items.map(({ membershipId }) => membershipId),
  );
  return {
    nextCursor,
    items: items.map((holder) => ({
      ...holder,
      permissions: grants.filter(({ membershipId }) => membershipId === holder.membershipId),
    })),
  };
}
