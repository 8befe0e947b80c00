import { and, eq, inArray, or } from "drizzle-orm";
import { signedOut } from "../accounts";
import { users } from "../accounts/tables";
import { found } from "../platform/errors";
import type { Platform } from "../platform/platform";
import { reservations } from "../stays/tables";
import { leaveSite } from "./departures";
import { beginSiteChange, publishSiteChange, type SiteChange } from "./site-change";
import { claims, memberships } from "./tables";

/** All or nothing: if one site still needs this manager, no other site has been left. */
export async function deleteAccount(platform: Platform, userId: string) {
  const changes = await platform.db.transaction(async (tx) => {
    // With the account's row held, it can gain no place in a site that the list below misses.
    const [account] = await tx.select().from(users).where(eq(users.id, userId)).for("update");
    const { email } = found(account, "account");
    const isTheirs = eq(memberships.userId, userId);
    // Always in the same order, so that two deletions cannot each hold a site that the other waits for.
    const held = await tx
      .selectDistinct({ siteId: memberships.siteId })
      .from(memberships)
      .where(isTheirs)
      .orderBy(memberships.siteId);
    const begun: SiteChange[] = [];
    for (const { siteId } of held) begun.push(await beginSiteChange(platform, tx, siteId));

    const ownMemberships = tx.select({ id: memberships.id }).from(memberships).where(isTheirs);
    // An address proves nothing, so it is wiped only in the sites that gave this account a place.
    const ownSites = tx
      .select({ id: memberships.siteId })
      .from(memberships)
      .where(and(isTheirs, eq(memberships.active, true)));
    const bookedForThem = and(eq(reservations.guestEmail, email), inArray(reservations.siteId, ownSites));
    await tx
      .update(reservations)
      .set({ guestEmail: "" })
      .where(or(bookedForThem, inArray(reservations.membershipId, ownMemberships)));
    await tx
      .update(claims)
      .set({ email: null })
      .where(and(eq(claims.email, email), inArray(claims.siteId, ownSites)));

    for (const change of begun) await leaveSite(change, userId);
    await tx.delete(users).where(eq(users.id, userId));
    return begun;
  });

  platform.sockets.dismiss({ userId }, signedOut);
  for (const change of changes) publishSiteChange(platform, change);
}
