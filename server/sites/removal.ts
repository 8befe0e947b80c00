import { and, eq, not } from "drizzle-orm";
import { invitations } from "../invitations/tables";
import type { SiteChange } from "../people";
import { memberships } from "../people/tables";
import { qrCodes } from "../qr-codes/tables";
import { sites } from "./tables";

/** Deletes a site with all that is in it, and notes whom to cut off. */
export async function deleteSite(change: SiteChange) {
  const { db, site } = change;
  const members = await db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(eq(memberships.siteId, site.id));
  const codes = await db
    .select({ id: qrCodes.id })
    .from(qrCodes)
    .where(and(eq(qrCodes.siteId, site.id), not(qrCodes.revoked)));
  const invited = await db.select({ id: invitations.id }).from(invitations).where(eq(invitations.siteId, site.id));
  await db.delete(sites).where(eq(sites.id, site.id));

  for (const { userId } of members) change.userIds.add(userId);
  for (const { id } of [...codes, ...invited]) change.revokedLinkIds.push(id);
  change.siteDeleted = true;
}
