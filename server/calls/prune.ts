import { lt } from "drizzle-orm";
import { DAY } from "@shared/durations";
import { deleteInBatches } from "../platform/batches";
import type { Platform } from "../platform/platform";
import { deleteExpiredBlocks } from "./blocks";
import { calls } from "./tables";

const HISTORY_MS = 365 * DAY;

export async function pruneCalls(platform: Platform) {
  const { db, clock } = platform;
  await deleteInBatches(db, calls, lt(calls.startedAt, new Date(clock.now().getTime() - HISTORY_MS)));
  await deleteExpiredBlocks(platform);
}
