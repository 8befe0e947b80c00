import { and, eq, sql } from "drizzle-orm";
import { isQuietAt, type QuietPeriod } from "@shared/recipients/quiet-hours";
import { users } from "../accounts/tables";
import { managersOf, memberships } from "../people/tables";
import type { Db } from "../platform/database/types";
import { sites } from "../sites/tables";
import { reservations, stayInForce } from "../stays/tables";
import { units } from "../units/tables";
import { recipientOrders } from "./tables";

export interface RosterEntry {
  userId: string;
  displayName: string;
  position: number;
  /** Stand-in and guest rows are derived, not stored. */
  source: "own" | "standIn" | "guest";
  /** Their switch. */
  available: boolean;
  inQuietHours: boolean;
}

/** Everyone who might ring for the unit of the outer query: the guest, its own rows, the longest-serving manager. */
const candidates = () => sql`lateral (
  select ${memberships.userId}, 'guest' as source, 0 as rank, true as available, '[]'::jsonb as quiet_hours
    from ${reservations} join ${memberships} on ${eq(memberships.id, reservations.membershipId)}
    where ${and(eq(reservations.roomUnitId, units.id), stayInForce(sql`${sql.placeholder("now")}::timestamptz`))}
  union all
  select ${recipientOrders.userId}, 'own', ${recipientOrders.position}, ${recipientOrders.available}, ${recipientOrders.quietHours}
    from ${recipientOrders} where ${eq(recipientOrders.unitId, units.id)}
  union all
  (select ${memberships.userId}, 'standIn', null, ${sites.standInsRing} and ${memberships.standsIn}, '[]'::jsonb
    from ${memberships} where ${managersOf(sites.id)} order by ${memberships.seniority} limit 1)
) as candidate`;

const prepareRoster = (db: Db) =>
  db
    .select({
      userId: users.id,
      displayName: users.displayName,
      timezone: sites.timezone,
      source: sql<RosterEntry["source"]>`candidate.source`,
      available: sql<boolean>`candidate.available`,
      quietHours: sql<QuietPeriod[]>`candidate.quiet_hours`,
    })
    .from(units)
    .innerJoin(sites, eq(sites.id, units.siteId))
    .crossJoin(candidates())
    .innerJoin(users, eq(users.id, sql`candidate.user_id`))
    .where(eq(units.id, sql.placeholder("unitId")))
    .orderBy(sql`candidate.rank nulls last`)
    .prepare("roster");

const statements = new WeakMap<Db, ReturnType<typeof prepareRoster>>();

/** Who rings for a unit at this moment, in order. Every ring waits for this, so it is one prepared query. */
export async function loadRoster(
  db: Db,
  unitId: string,
  now: Date,
): Promise<(RosterEntry & { quietHours: QuietPeriod[] })[]> {
  const statement = statements.get(db) ?? prepareRoster(db);
  statements.set(db, statement);
  const rows = await statement.execute({ unitId, now: now.toISOString() });

  return rows
    .filter((row, index) => index === 0 || (row.source === "own" && row.userId !== rows[0]?.userId))
    .map(({ timezone, ...row }, index) => ({
      ...row,
      position: index + 1,
      inQuietHours: isQuietAt(row.quietHours, timezone, now),
    }));
}
