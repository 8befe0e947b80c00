import { and, eq, sql, type SQL } from "drizzle-orm";
import { isQuietAt, type QuietPeriod } from "@shared/recipients/quiet-hours";
import { users } from "../accounts/tables";
import { managersOf, memberships } from "../people/tables";
import { prepared, slot } from "../platform/database/prepared";
import type { Db } from "../platform/database/types";
import { sites } from "../sites/tables";
import { reservations, stayInForce } from "../stays/tables";
import { units } from "../units/tables";
import { recipientOrders } from "./tables";

/** Stand-in and guest rows are derived, not stored. */
type Source = "own" | "standIn" | "guest";

/** Everyone who might ring for the unit of the outer query: the guest, its own rows, the longest-serving manager. */
const candidates = () => sql`lateral (
  select ${memberships.userId}, 'guest' as source, 0 as rank, true as available, '[]'::jsonb as quiet_hours
    from ${reservations} join ${memberships} on ${eq(memberships.id, reservations.membershipId)}
    where ${and(eq(reservations.roomUnitId, units.id), stayInForce(slot("now", "timestamptz")))}
  union all
  select ${recipientOrders.userId}, 'own', ${recipientOrders.position}, ${recipientOrders.available}, ${recipientOrders.quietHours}
    from ${recipientOrders} where ${eq(recipientOrders.unitId, units.id)}
  union all
  (select ${memberships.userId}, 'standIn', null, ${sites.standInsRing} and ${memberships.standsIn}, '[]'::jsonb
    from ${memberships} where ${managersOf(sites.id)} order by ${memberships.seniority} limit 1)
) as candidate`;

/**
 * Reads who rings for a unit at a moment, in order. Every ring waits for this, so it is one prepared query, which also
 * gives each entry its `detail`: whatever else its reader must know of the row of `users`.
 */
export function prepareRoster<Detail>(db: Db, name: string, detail: SQL<Detail>) {
  const statement = db
    .select({
      userId: users.id,
      displayName: users.displayName,
      timezone: sites.timezone,
      source: sql<Source>`candidate.source`,
      available: sql<boolean>`candidate.available`,
      quietHours: sql<QuietPeriod[]>`candidate.quiet_hours`,
      detail,
    })
    .from(units)
    .innerJoin(sites, eq(sites.id, units.siteId))
    .crossJoin(candidates())
    .innerJoin(users, eq(users.id, sql`candidate.user_id`))
    .where(eq(units.id, slot("unitId", "uuid")))
    .orderBy(sql`candidate.rank nulls last`)
    .prepare(name);

  return async (unitId: string, now: Date, slotsOfDetail: Record<string, unknown> = {}) => {
    const rows = await statement.execute({ ...slotsOfDetail, unitId, now: now.toISOString() });
    return rows
      .filter((row, index) => index === 0 || (row.source === "own" && row.userId !== rows[0]?.userId))
      .map(({ timezone, ...row }, index) => ({
        ...row,
        position: index + 1,
        inQuietHours: isQuietAt(row.quietHours, timezone, now),
      }));
  };
}

const plainRoster = prepared((db) => prepareRoster(db, "roster", sql<null>`null`));

export const loadRoster = (db: Db, unitId: string, now: Date) => plainRoster(db)(unitId, now);
