import { and, eq, isNull } from "drizzle-orm";
import type { UnitRole } from "@shared/people/api";
import { loadPlaces } from "../access";
import { onlyRow } from "../platform/database/rows";
import { found, Refusal } from "../platform/errors";
import type { Platform } from "../platform/platform";
import { appendRecipient, unitIsFull } from "../recipients";
import { reservations } from "../stays/tables";
import type { SiteChange } from "./site-change";
import { memberships } from "./tables";

export type MembershipRow = typeof memberships.$inferSelect;

/** The record that the API gives: a guest's has the room and the force of their stay. */
export async function presentMembership(
  { db, clock }: Pick<Platform, "db" | "clock">,
  { id, userId, siteId }: MembershipRow,
) {
  const places = await loadPlaces(db, clock.now(), userId, siteId);
  const place = places.find((held) => held.id === id);
  const { site, unit, role, active } = found(place, "membership");
  return { id, userId, siteId, siteName: site.name, unitId: unit?.id ?? null, role, active };
}

function newPlace({ site, clock, userIds }: SiteChange, userId: string) {
  userIds.add(userId);
  return { userId, siteId: site.id, active: true, since: clock.now() };
}

/** Undefined for someone who is a manager already. */
export async function makeManager(change: SiteChange, userId: string) {
  const values = { ...newPlace(change, userId), role: "manager" as const };
  const [membership] = await change.db.insert(memberships).values(values).onConflictDoNothing().returning();
  return membership;
}

/** Puts the person in the unit and at the end of its list. A place that they already hold there takes the new role. */
export async function admitToUnit(change: SiteChange, userId: string, unitId: string, role: UnitRole) {
  const { db } = change;
  if (!(await appendRecipient(db, unitId, userId))) throw unitIsFull();
  change.unitIds.add(unitId);
  await db
    .delete(memberships)
    .where(and(eq(memberships.userId, userId), eq(memberships.unitId, unitId), eq(memberships.active, false)));
  const admitted = await db
    .insert(memberships)
    .values({ ...newPlace(change, userId), unitId, role })
    .onConflictDoUpdate({ target: [memberships.userId, memberships.unitId], set: { role } })
    .returning();
  return onlyRow(admitted);
}

export async function admitGuest(change: SiteChange, userId: string, reservationId: string) {
  const { db } = change;
  const values = { ...newPlace(change, userId), role: "guest" as const };
  const membership = onlyRow(await db.insert(memberships).values(values).returning());
  const [stay] = await db
    .update(reservations)
    .set({ membershipId: membership.id })
    .where(and(eq(reservations.id, reservationId), isNull(reservations.membershipId)))
    .returning();
  if (!stay) throw new Refusal("conflict", "Someone has already claimed this stay");
  change.unitIds.add(stay.roomUnitId);
  return membership;
}
