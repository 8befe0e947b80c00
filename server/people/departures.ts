import { and, eq, gt, inArray, ne, not, or, sql } from "drizzle-orm";
import { can } from "@shared/access/authority";
import { emptiesWithItsResidents } from "@shared/people/residence";
import { standingIn } from "../access";
import { revokeInvitationsMadeBy, revokeInvitationsOfUnit } from "../invitations";
import { Refusal } from "../platform/errors";
import { revokeUnitCodes } from "../qr-codes";
import { dropRecipient } from "../recipients";
import { recipientOrders } from "../recipients/tables";
import { deleteSite } from "../sites";
import { reservations } from "../stays/tables";
import { units } from "../units/tables";
import type { MembershipRow } from "./arrivals";
import { unitSummary } from "./claims";
import type { SiteChange } from "./site-change";
import { claims, managersOf, memberships } from "./tables";

export const listedUnitsOf = ({ db, site }: SiteChange, userId: string) =>
  db
    .select(unitSummary)
    .from(recipientOrders)
    .innerJoin(units, eq(units.id, recipientOrders.unitId))
    .where(and(eq(recipientOrders.userId, userId), eq(units.siteId, site.id)));

/** Takes away what rested on a place that the person has lost: rows on lists, and unclaimed invites. */
export async function dropWhatLapsed(change: SiteChange, userId: string) {
  const { db, site } = change;
  change.userIds.add(userId);
  const standing = await standingIn(change, userId, site.id);
  if (can(standing, "site.manage")) return;

  for (const unit of await listedUnitsOf(change, userId)) {
    if (can(standing, "unit.view", { unit })) continue;
    await dropRecipient(db, unit.id, userId);
    change.unitIds.add(unit.id);
  }

  const homes = standing?.places.flatMap(({ role, unit }) => (role === "resident" && unit ? unit.id : [])) ?? [];
  const stillTheirsToOffer = sql`(${eq(claims.role, "recipient")} and ${inArray(claims.unitId, homes)})`;
  await db.delete(claims).where(and(eq(claims.siteId, site.id), eq(claims.makerId, userId), not(stillTheirsToOffer)));
}

/** With the last resident goes all that let people reach them. Managers' invites for the next residents stay. */
async function clearIfVacant(change: SiteChange, unitId: string) {
  const { db, site } = change;
  const [unit] = await db.select().from(units).where(eq(units.id, unitId));
  if (!unit || !emptiesWithItsResidents(site.type, unit.kind)) return;
  const isMember = and(eq(memberships.unitId, unitId), eq(memberships.active, true));
  if ((await db.$count(memberships, and(isMember, eq(memberships.role, "resident")))) > 0) return;

  change.revokedLinkIds.push(...(await revokeInvitationsOfUnit(db, unitId)), ...(await revokeUnitCodes(db, unitId)));
  const removed = await db.delete(memberships).where(isMember).returning();
  await db.delete(recipientOrders).where(eq(recipientOrders.unitId, unitId));
  await db.delete(claims).where(and(eq(claims.unitId, unitId), eq(claims.role, "recipient")));
  for (const { userId } of removed) await dropWhatLapsed(change, userId);
}

/** Call it once the membership has been deleted, or moved to another unit. */
export async function settleDeparture(change: SiteChange, { userId, unitId, role, active }: MembershipRow) {
  if (unitId && active) {
    change.unitIds.add(unitId);
    await dropRecipient(change.db, unitId, userId);
    if (role === "resident") await clearIfVacant(change, unitId);
  }
  await dropWhatLapsed(change, userId);
}

export async function endMembership(change: SiteChange, membership: MembershipRow) {
  change.revokedLinkIds.push(...(await revokeInvitationsMadeBy(change.db, [membership.id])));
  await change.db.delete(memberships).where(eq(memberships.id, membership.id));
  await settleDeparture(change, membership);
}

export async function hasOtherManager({ db, site }: SiteChange, userId: string) {
  const others = and(managersOf(site.id), ne(memberships.userId, userId));
  return (await db.$count(memberships, others)) > 0;
}

/** Requests and past guests do not count. */
async function hasOtherMembers({ db, site, clock }: SiteChange, userId: string) {
  const staying = and(eq(reservations.cancelled, false), gt(reservations.checkOut, clock.now()));
  const [other] = await db
    .select({ id: memberships.id })
    .from(memberships)
    .leftJoin(reservations, eq(reservations.membershipId, memberships.id))
    .where(
      and(
        eq(memberships.siteId, site.id),
        ne(memberships.userId, userId),
        eq(memberships.active, true),
        or(ne(memberships.role, "guest"), staying),
      ),
    )
    .limit(1);
  return other !== undefined;
}

export const lastManagerRefusal = ({ site }: SiteChange) =>
  new Refusal("conflict", `You are the only manager of ${site.name}. Hand it over or delete it first`);

/** Ends every place that the person holds in the site. False when they hold none. */
export async function leaveSite(change: SiteChange, userId: string) {
  const held = await change.db
    .select()
    .from(memberships)
    .where(and(eq(memberships.siteId, change.site.id), eq(memberships.userId, userId)));

  if (held.some(({ role }) => role === "manager") && !(await hasOtherManager(change, userId))) {
    if (await hasOtherMembers(change, userId)) throw lastManagerRefusal(change);
    await deleteSite(change);
  } else {
    for (const membership of held) await endMembership(change, membership);
  }
  return held.length > 0;
}
