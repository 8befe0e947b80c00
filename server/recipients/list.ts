import { and, eq, or } from "drizzle-orm";
import type { DecodedStanding } from "@shared/access/standing";
import { emptiesWithItsResidents } from "@shared/people/residence";
import type { Recipient } from "@shared/recipients/api";
import { users } from "../accounts/tables";
import { loadLineStates, skipReasonOf } from "../calls";
import { loadUnitInvites } from "../people";
import { managersOf, memberships } from "../people/tables";
import { wholeList } from "../platform/database/paging";
import type { Db } from "../platform/database/types";
import type { Platform } from "../platform/platform";
import type { units } from "../units/tables";
import { loadRoster } from "./roster";

interface UnitView {
  unit: typeof units.$inferSelect;
  standing: DecodedStanding;
}

/** The unit's members and the site's managers, and what the list may do with each. */
export async function loadCircle(db: Db, { unit, standing }: UnitView) {
  const rows = await db
    .select({ membership: memberships, displayName: users.displayName })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(or(and(eq(memberships.unitId, unit.id), eq(memberships.active, true)), managersOf(unit.siteId)));
  const members = rows.map(({ membership }) => membership).filter(({ unitId }) => unitId === unit.id);
  const residents = members.filter(({ role }) => role === "resident");
  const isAsking = (membershipId: string) => standing.places.some((place) => place.membershipId === membershipId);
  const enlistable = rows.filter(({ membership }) => membership.unitId === unit.id || isAsking(membership.id));

  return {
    enlistable: new Map(enlistable.map(({ membership, displayName }) => [membership.userId, displayName])),
    placeOf: (userId: string) => members.find((member) => member.userId === userId),
    /** Taking the last resident off the list must not empty the unit: that is a move-out, and done on purpose. */
    isLastResident: (userId: string) =>
      emptiesWithItsResidents(standing.site.type, unit.kind) &&
      residents.length === 1 &&
      residents[0]?.userId === userId,
  };
}

export async function loadRecipientList(platform: Platform, view: UnitView) {
  const { db, clock } = platform;
  const { unit } = view;
  const now = clock.now();
  const roster = await loadRoster(db, unit.id, now);
  const circle = await loadCircle(db, view);
  const lines = await loadLineStates(
    platform,
    roster.map(({ userId }) => userId),
  );

  const items = roster.map((entry): Recipient => {
    const place = circle.placeOf(entry.userId);
    return {
      ...entry,
      role: entry.source === "guest" ? "guest" : (place?.role ?? "manager"),
      status: skipReasonOf(entry, lines.get(entry.userId) ?? "unreachable") ?? "ready",
      keepsPlace: !place || circle.isLastResident(entry.userId),
    };
  });
  const isListed = (userId: string) => roster.some((entry) => entry.userId === userId && entry.source !== "standIn");

  return {
    ...wholeList(items),
    siteId: unit.siteId,
    unit,
    ringsFirst: items.find(({ status }) => status === "ready")?.userId ?? null,
    invited: await loadUnitInvites(db, now, unit.id),
    unlisted: [...circle.enlistable].flatMap(([userId, displayName]) =>
      isListed(userId) ? [] : { userId, displayName },
    ),
  };
}
