import { and, eq, inArray, isNotNull, lte, type SQL } from "drizzle-orm";
import { announceChange } from "../access";
import type { Platform } from "../platform/platform";
import { LEASE_MS } from "./points";
import { accessPoints, type AccessPointRow } from "./tables";

export const announcePoints = (platform: Platform, siteId: string) =>
  announceChange(platform, { siteId, everyone: true }, "access-points");

/** The database's record of which server holds each device's socket. */
export function deviceLeases(platform: Platform) {
  const { db, clock } = platform;

  async function release(which?: SQL) {
    const released = await db
      .update(accessPoints)
      .set({ connectionId: null })
      .where(and(isNotNull(accessPoints.connectionId), which))
      .returning({ siteId: accessPoints.siteId });
    for (const siteId of new Set(released.map((point) => point.siteId))) announcePoints(platform, siteId);
  }

  return {
    /** False if the secret was replaced, or the point deleted, since it was read. */
    async take({ secretHash }: AccessPointRow, connectionId: string) {
      const taken = await db
        .update(accessPoints)
        .set({ connectionId, seenAt: clock.now() })
        .where(eq(accessPoints.secretHash, secretHash))
        .returning({ id: accessPoints.id });
      return taken.length > 0;
    },
    /** Gives back the connections that no longer hold a lease. */
    async renew(connectionIds: string[]) {
      const renewed = await db
        .update(accessPoints)
        .set({ seenAt: clock.now() })
        .where(inArray(accessPoints.connectionId, connectionIds))
        .returning({ connectionId: accessPoints.connectionId });
      const held = new Set(renewed.map(({ connectionId }) => connectionId));
      return connectionIds.filter((connectionId) => !held.has(connectionId));
    },
    release: (connectionIds: string[]) => release(inArray(accessPoints.connectionId, connectionIds)),
    releaseLapsed: () => release(lte(accessPoints.seenAt, new Date(clock.now().getTime() - LEASE_MS))),
    releaseAll: () => release(),
  };
}
