import { lte } from "drizzle-orm";
import { HOUR } from "@shared/durations";
import type { Platform } from "../platform/platform";
import type { Call } from "./routing/call";
import { blockedCallers } from "./tables";

const BLOCK_MS = HOUR;

export async function blockCaller({ db, clock }: Platform, { unit, origin }: Call) {
  const until = new Date(clock.now().getTime() + BLOCK_MS);
  await db
    .insert(blockedCallers)
    .values({ unitId: unit.id, blockKey: origin.blockKey, until })
    .onConflictDoUpdate({ target: [blockedCallers.unitId, blockedCallers.blockKey], set: { until } });
}

export const deleteExpiredBlocks = ({ db, clock }: Platform) =>
  db.delete(blockedCallers).where(lte(blockedCallers.until, clock.now()));
