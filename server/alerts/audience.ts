import { and, eq, ne, type SQL } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import { authorize, authorizeInUnit } from "../access";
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

/** A query for the ids of everyone in the scope at this moment, but for the sender. */
export function audienceOf(db: Db, { siteId, unitId, senderId }: Scope, now: Date) {
  const inUnit = (filter: (unitId: string) => SQL) => (unitId ? filter(unitId) : undefined);
  const others = and(eq(memberships.siteId, siteId), ne(memberships.userId, senderId));
  const userIds = () => db.select({ userId: memberships.userId }).from(memberships);

  const members = userIds().where(
    and(
      others,
      eq(memberships.active, true),
      ne(memberships.role, "guest"),
      inUnit((id) => eq(memberships.unitId, id)),
    ),
  );
  const guests = userIds()
    .innerJoin(reservations, eq(reservations.membershipId, memberships.id))
    .where(
      and(
        others,
        stayInForce(now),
        inUnit((id) => eq(reservations.roomUnitId, id)),
      ),
    );
  if (!unitId) return union(members, guests);

  // A manager who rings for a unit belongs to it with no membership of that unit.
  const recipients = db
    .select({ userId: recipientOrders.userId })
    .from(recipientOrders)
    .where(and(eq(recipientOrders.unitId, unitId), ne(recipientOrders.userId, senderId)));
  return union(members, guests, recipients);
}
