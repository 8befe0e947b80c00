import { and, eq, not } from "drizzle-orm";
import { reviewLiveCalls } from "../calls";
import { disconnectOrphanedDevices } from "../gates";
import { invitations } from "../invitations/tables";
import { memberships } from "../people/tables";
import type { Platform } from "../platform/platform";
import { qrCodes } from "../qr-codes/tables";
import { dismissLinks } from "../visits";
import { sites } from "./tables";

/** Deletes a site with all that is in it, and cuts off whoever is connected to it. Call it outside any transaction. */
export async function deleteSite(platform: Platform, siteId: string) {
  const { db, sockets } = platform;
  const members = await db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(eq(memberships.siteId, siteId));
  const codes = await db
    .select({ id: qrCodes.id })
    .from(qrCodes)
    .where(and(eq(qrCodes.siteId, siteId), not(qrCodes.revoked)));
  const invited = await db.select({ id: invitations.id }).from(invitations).where(eq(invitations.siteId, siteId));
  await db.delete(sites).where(eq(sites.id, siteId));
  dismissLinks(
    platform,
    [...codes, ...invited].map(({ id }) => id),
  );
  disconnectOrphanedDevices(platform);
  reviewLiveCalls(platform, siteId);
  sockets.tellUsers(
    members.map(({ userId }) => userId),
    { type: "changed", topics: ["me"] },
  );
}
