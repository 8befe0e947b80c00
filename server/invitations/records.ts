import { and, eq, gte, inArray, lt, not, sql, type SQL } from "drizzle-orm";
import { DAY } from "@shared/durations";
import { invitationState, siteDate } from "@shared/invitations/window";
import { users } from "../accounts/tables";
import { memberships } from "../people/tables";
import type { Db } from "../platform/database/types";
import type { Platform } from "../platform/platform";
import { sites } from "../sites/tables";
import { units } from "../units/tables";
import { invitations } from "./tables";

const KEPT_AFTER_END_MS = 90 * DAY;

export const selectInvitations = (db: Db, which: SQL | undefined) =>
  db
    .select({
      invitation: invitations,
      site: { id: sites.id, name: sites.name, type: sites.type, timezone: sites.timezone },
      unit: { id: units.id, label: units.label, kind: units.kind },
      place: { role: memberships.role, unitId: memberships.unitId },
      creator: { id: users.id, displayName: users.displayName },
    })
    .from(invitations)
    .innerJoin(sites, eq(sites.id, invitations.siteId))
    .innerJoin(units, eq(units.id, invitations.unitId))
    .innerJoin(memberships, eq(memberships.id, invitations.membershipId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(which);

export type InvitationRecord = Awaited<ReturnType<typeof selectInvitations>>[number];

/** One whose creator has moved to another unit counts as revoked. */
export function stateOf({ invitation, site, place }: InvitationRecord, now: Date) {
  const creatorLeft = place.role !== "manager" && place.unitId !== invitation.unitId;
  return invitationState({ ...invitation, revoked: invitation.revoked || creatorLeft }, site.timezone, now);
}

/** `active`, as a filter of `selectInvitations`. */
export const activeOn = (siteToday: string) =>
  and(
    not(invitations.revoked),
    gte(invitations.endDate, siteToday),
    // Written with `or`, this looks rare to the planner, which then sorts all of a site's invitations.
    sql`case ${memberships.role} when 'manager' then true else ${eq(memberships.unitId, invitations.unitId)} end`,
  );

export async function revokeWhere(db: Db, which: SQL) {
  const revoked = await db
    .update(invitations)
    .set({ revoked: true })
    .where(and(which, eq(invitations.revoked, false)))
    .returning({ id: invitations.id });
  return revoked.map(({ id }) => id);
}

/** Gives the link ids, to hand to `dismissLinks` after the commit. */
export const revokeInvitationsOfUnit = (db: Db, unitId: string) => revokeWhere(db, eq(invitations.unitId, unitId));

/** Call before deleting the memberships. Gives the link ids, to hand to `dismissLinks` after the commit. */
export const revokeInvitationsMadeBy = (db: Db, membershipIds: string[]) =>
  revokeWhere(db, inArray(invitations.membershipId, membershipIds));

export function pruneInvitations({ db, clock }: Platform) {
  const oldestKept = siteDate("UTC", new Date(clock.now().getTime() - KEPT_AFTER_END_MS));
  return db.delete(invitations).where(lt(invitations.endDate, oldestKept));
}
