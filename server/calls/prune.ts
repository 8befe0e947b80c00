import { setImmediate as yieldToRings } from "node:timers/promises";
import { inArray, lt } from "drizzle-orm";
import { DAY } from "@shared/durations";
import type { Platform } from "../platform/platform";
import { deleteExpiredBlocks } from "./blocks";
import { calls } from "./tables";

const HISTORY_MS = 365 * DAY;
const BATCH_SIZE = 500;

export async function pruneCalls(platform: Platform) {
  const { db, clock } = platform;
  const tooOld = lt(calls.startedAt, new Date(clock.now().getTime() - HISTORY_MS));
  const batch = db.select({ id: calls.id }).from(calls).where(tooOld).limit(BATCH_SIZE);
  while ((await db.delete(calls).where(inArray(calls.id, batch)).returning({ id: calls.id })).length === BATCH_SIZE) {
    await yieldToRings();
  }
  await deleteExpiredBlocks(platform);
}
