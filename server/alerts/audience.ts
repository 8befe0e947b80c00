import { and, eq, exists, inArray, ne, or } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import { authorize, authorizeInUnit } from "../access";
import { users } from "../accounts/tables";
import { memberships } from "../people/tables";
import type { Db } from "../platform/database/types";
import { fieldRefusal } from "../platform/errors";
import type { Platform } from "../platform/platform";
import { recipientOrders } from "../recipients/tables";
import { reservations, stayInForce } from "../stays/tables";

export interface Scope {
  siteId: string;
  /** With none, the whole site. */
  unitId?: string | null;
  senderId: string;
}

export async function authorizeScope(platform: Platform, { siteId, unitId, senderId }: Scope) {
  if (!unitId) return authorize(platform, senderId, "alert.site", siteId);
  const { unit, standing } = await authorizeInUnit(platform, senderId, "alert.unit", unitId);
  if (unit.siteId !== siteId) throw fieldRefusal("unitId", "That unit is in another site");
  return standing;
}

/** Picks from `users` everyone in the scope at this moment, but for the sender. */
export function inAudience(db: Db, { siteId, unitId, senderId }: Scope, now: Date) {
  const members = () => db.select({ userId: memberships.userId }).from(memberships);
  const livesOrWorksHere = and(eq(memberships.active, true), ne(memberships.role, "guest"));
  const staysHere = and(eq(reservations.membershipId, memberships.id), stayInForce(now));

  // One plain condition, so that a page of a large site can be read in the order of names with no sort.
  const ofSite = () =>
    members().where(
      and(
        eq(memberships.siteId, siteId),
        or(livesOrWorksHere, exists(db.select().from(reservations).where(staysHere))),
      ),
    );
  const ofUnit = (id: string) =>
    union(
      members().where(and(eq(memberships.unitId, id), livesOrWorksHere)),
      members().innerJoin(reservations, staysHere).where(eq(reservations.roomUnitId, id)),
      // A manager who rings for a unit belongs to it with no membership of that unit.
      db.select({ userId: recipientOrders.userId }).from(recipientOrders).where(eq(recipientOrders.unitId, id)),
    );
  return and(ne(users.id, senderId), inArray(users.id, unitId ? ofUnit(unitId) : ofSite()));
}
