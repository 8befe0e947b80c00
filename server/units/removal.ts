import { and, eq, gt, not } from "drizzle-orm";
import { announceChange, lockSite } from "../access";
import { reviewLiveCalls } from "../calls";
import { revokeInvitationsOfUnit } from "../invitations";
import { memberships } from "../people/tables";
import { Refusal } from "../platform/errors";
import type { Platform } from "../platform/platform";
import { revokeUnitCodes } from "../qr-codes";
import { reservations } from "../stays/tables";
import { dismissLinks } from "../visits";
import { units } from "./tables";

export async function deleteUnit(platform: Platform, { id: unitId, siteId }: { id: string; siteId: string }) {
  const { db, clock } = platform;
  const { userIds, linkIds } = await db.transaction(async (tx) => {
    await lockSite(tx, siteId);
    // The lock makes a booking of this room wait, and then fail.
    await tx.select({ id: units.id }).from(units).where(eq(units.id, unitId)).for("update");
    const booked = and(
      eq(reservations.roomUnitId, unitId),
      not(reservations.cancelled),
      gt(reservations.checkOut, clock.now()),
    );
    if (await tx.$count(reservations, booked)) {
      throw new Refusal("conflict", "This room has a present or coming stay. Move or cancel it first");
    }
    const members = await tx
      .select({ userId: memberships.userId })
      .from(memberships)
      .where(eq(memberships.unitId, unitId));
    const linkIds = [...(await revokeUnitCodes(tx, unitId)), ...(await revokeInvitationsOfUnit(tx, unitId))];
    await tx.delete(units).where(eq(units.id, unitId));
    return { userIds: members.map(({ userId }) => userId), linkIds };
  });
  dismissLinks(platform, linkIds);
  reviewLiveCalls(platform, siteId);
  announceChange(
    platform,
    { siteId, userIds, everyone: true },
    "me",
    "units",
    "people",
    "recipients",
    "calls",
    "invitations",
    "stays",
  );
}
