import { desc, eq, exists, inArray, isNotNull, sql } from "drizzle-orm";
import type { Problem } from "@shared/api/errors";
import { DAY } from "@shared/durations";
import { limits } from "@shared/limits";
import { presences } from "../calls/tables";
import type { Db } from "../platform/database/types";
import { Refusal } from "../platform/errors";
import { sessions } from "./tables";

const ABANDONED_AFTER_MS = 30 * DAY;

export const replacedByAnother: Problem = {
  code: "unauthenticated",
  message: `You have been signed out here: an account can be signed in on at most ${limits.devicesPerUser} devices`,
};

const allInUse = () =>
  new Refusal(
    "limit_reached",
    `An account can be signed in on at most ${limits.devicesPerUser} devices. Sign out on one of them first`,
  );

/**
 * At the limit, ends the session that will be missed least, and gives it. One that might still ring, or was used
 * lately, goes only if the person asks: that is how someone who has lost their devices gets in.
 */
export async function makeRoomForDevice(tx: Db, userId: string, now: Date, evenIfInUse: boolean) {
  const connected = exists(tx.select().from(presences).where(eq(presences.sessionId, sessions.id)));
  const hasPushToken = isNotNull(sessions.pushToken);
  const surplus = await tx
    .select({
      id: sessions.id,
      refreshedAt: sessions.refreshedAt,
      canRing: sql<boolean>`${connected} or ${hasPushToken}`,
    })
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(desc(connected), desc(hasPushToken), desc(sessions.refreshedAt))
    .offset(limits.devicesPerUser - 1);
  if (surplus.length === 0) return [];

  const lately = now.getTime() - ABANDONED_AFTER_MS;
  const inUse = surplus.some(({ canRing, refreshedAt }) => canRing || refreshedAt.getTime() > lately);
  if (inUse && !evenIfInUse) throw allInUse();
  const ids = surplus.map(({ id }) => id);
  return tx.delete(sessions).where(inArray(sessions.id, ids)).returning();
}
