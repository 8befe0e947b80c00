import { and, gt, lte, or } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { SECOND } from "@shared/durations";
import { announceChange } from "../access";
import { reviewLiveCalls } from "../calls";
import type { Platform } from "../platform/platform";
import { selectStays } from "./reservations";
import { reservations } from "./tables";

const WATCH_INTERVAL_MS = 10 * SECOND;

export function announceStays(platform: Platform, stays: { siteId: string; guestUserId: string | null }[]) {
  for (const siteId of new Set(stays.map((stay) => stay.siteId))) {
    announceChange(platform, { siteId }, "stays", "units", "recipients");
    reviewLiveCalls(platform, siteId);
  }
  const guestIds = stays.flatMap(({ guestUserId }) => guestUserId ?? []);
  if (guestIds.length > 0)
    platform.sockets.tellUsers(guestIds, { type: "changed", topics: ["me", "stays", "access-points"] });
}

/** Access follows the clock by itself. This only brings open screens and live calls along when a stay begins or ends. */
export function watchStayEdges(platform: Platform) {
  const { db, clock, tasks } = platform;
  let watchedUntil = clock.now();
  tasks.every(WATCH_INTERVAL_MS, async () => {
    const now = clock.now();
    const justPassed = (edge: PgColumn) => and(gt(edge, watchedUntil), lte(edge, now));
    const stays = await selectStays(db).where(or(justPassed(reservations.checkIn), justPassed(reservations.checkOut)));
    watchedUntil = now;
    announceStays(platform, stays);
  });
}
