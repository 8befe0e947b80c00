import { and, eq, inArray, lt } from "drizzle-orm";
import { setImmediate } from "node:timers/promises";
import { DAY } from "@shared/durations";
import { announceChange } from "../access";
import { users } from "../accounts/tables";
import { newestFirst, PAGE_QUERY_LIMIT, pageOf } from "../platform/database/paging";
import type { Platform } from "../platform/platform";
import { accessEvents, accessPoints, type AccessPointRow } from "./tables";

const KEPT_MS = 365 * DAY;
const PRUNE_BATCH = 1000;

type NewEvent = typeof accessEvents.$inferInsert;

/** Who pressed, and when. */
export type Attempt = Pick<NewEvent, "actor" | "userId" | "guestName" | "means" | "at">;

export async function logAttempt(
  platform: Platform,
  point: AccessPointRow,
  attempt: Attempt,
  result: NewEvent["result"],
) {
  const { db } = platform;
  const { id, siteId, name } = point;
  await db.insert(accessEvents).values({ ...attempt, siteId, accessPointId: id, accessPointName: name, result });
  if (result !== "refused") {
    const lastResult = result === "ok" ? "ok" : "fail";
    await db.update(accessPoints).set({ lastResult, lastAt: attempt.at }).where(eq(accessPoints.id, id));
  }
  announceChange(platform, { siteId }, "access-points");
}

export async function readAccessLog({ db }: Platform, siteId: string, cursor: string | undefined) {
  const page = newestFirst(accessEvents.at, accessEvents.id, cursor);
  const rows = await db
    .select({ event: accessEvents, userName: users.displayName })
    .from(accessEvents)
    .leftJoin(users, eq(users.id, accessEvents.userId))
    .where(and(eq(accessEvents.siteId, siteId), page.where))
    .orderBy(...page.orderBy)
    .limit(PAGE_QUERY_LIMIT);
  const events = rows.map(({ event, userName }) => ({ ...event, actorName: event.guestName ?? userName }));
  return pageOf(events, ({ at, id }) => [at, id]);
}

export async function pruneAccessLog({ db, clock }: Platform) {
  const tooOld = lt(accessEvents.at, new Date(clock.now().getTime() - KEPT_MS));
  const batch = db.select({ id: accessEvents.id }).from(accessEvents).where(tooOld).limit(PRUNE_BATCH);
  const deleteBatch = () =>
    db.delete(accessEvents).where(inArray(accessEvents.id, batch)).returning({ id: accessEvents.id });
  while ((await deleteBatch()).length === PRUNE_BATCH) await setImmediate();
}
