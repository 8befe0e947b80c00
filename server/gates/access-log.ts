import { and, eq, gt, lt, lte, ne, or } from "drizzle-orm";
import { DAY } from "@shared/durations";
import type { AccessEvent } from "@shared/gates/api";
import { GATE_TIMEOUT_MS } from "@shared/gates/rules";
import { announceChange } from "../access";
import { users } from "../accounts/tables";
import { deleteInBatches } from "../platform/batches";
import type { Clock } from "../platform/clock";
import { newestFirst, PAGE_QUERY_LIMIT, pageOf } from "../platform/database/paging";
import { prepared, slot } from "../platform/database/prepared";
import type { Platform } from "../platform/platform";
import { accessEvents, accessPoints, type AccessPointRow } from "./tables";

const KEPT_MS = 365 * DAY;

type NewEvent = typeof accessEvents.$inferInsert;

export type Presser = Pick<NewEvent, "actor" | "userId" | "guestName" | "means">;

export interface Attempt extends Presser {
  id: string;
  at: Date;
  point: AccessPointRow;
}

const oldestAwaited = (clock: Clock) => new Date(clock.now().getTime() - GATE_TIMEOUT_MS);

const upsertEvent = prepared((db) => {
  const result = slot("result", "text");
  return db
    .insert(accessEvents)
    .values({
      id: slot("id", "uuid"),
      siteId: slot("siteId", "uuid"),
      accessPointId: slot("accessPointId", "uuid"),
      accessPointName: slot("accessPointName", "text"),
      actor: slot("actor", "uuid"),
      userId: slot("userId", "uuid"),
      guestName: slot("guestName", "text"),
      means: slot("means", "text"),
      at: slot("at", "timestamptz"),
      result,
    })
    .onConflictDoUpdate({ target: accessEvents.id, set: { result } })
    .prepare("access_event");
});

function writeEvent({ db }: Platform, attempt: Attempt, result: NewEvent["result"]) {
  const { id, at, point, means, actor = null, userId = null, guestName = null } = attempt;
  const where = { siteId: point.siteId, accessPointId: point.id, accessPointName: point.name };
  return upsertEvent(db).execute({ id, ...where, actor, userId, guestName, means, at: at.toISOString(), result });
}

export const logPending = (platform: Platform, attempt: Attempt) => writeEvent(platform, attempt, "pending");

export async function logResult(platform: Platform, attempt: Attempt, result: AccessEvent["result"]) {
  const { id, siteId } = attempt.point;
  await writeEvent(platform, attempt, result);
  if (result !== "refused") {
    const lastResult = result === "ok" ? "ok" : "fail";
    await platform.db.update(accessPoints).set({ lastResult, lastAt: attempt.at }).where(eq(accessPoints.id, id));
  }
  announceChange(platform, { siteId }, "access-points");
}

/** Spares the attempts that an earlier run left the wait until their time is up. */
export const timeOutPending = ({ db, clock }: Platform) =>
  db
    .update(accessEvents)
    .set({ result: "timeout" })
    .where(and(eq(accessEvents.result, "pending"), gt(accessEvents.at, oldestAwaited(clock))));

/** An attempt shows once it has a result, or its time is up: then nobody knows whether the gate moved. */
export async function readAccessLog({ db, clock }: Platform, siteId: string, cursor: string | undefined) {
  const page = newestFirst(accessEvents.at, accessEvents.id, cursor);
  const timeIsUp = lte(accessEvents.at, oldestAwaited(clock));
  const rows = await db
    .select({ event: accessEvents, userName: users.displayName })
    .from(accessEvents)
    .leftJoin(users, eq(users.id, accessEvents.userId))
    .where(and(eq(accessEvents.siteId, siteId), or(ne(accessEvents.result, "pending"), timeIsUp), page.where))
    .orderBy(...page.orderBy)
    .limit(PAGE_QUERY_LIMIT);
  const events = rows.map(({ event, userName }) => ({
    ...event,
    result: event.result === "pending" ? ("timeout" as const) : event.result,
    actorName: event.guestName ?? userName,
  }));
  return pageOf(events, ({ at, id }) => [at, id]);
}

export const pruneAccessLog = ({ db, clock }: Platform) =>
  deleteInBatches(db, accessEvents, lt(accessEvents.at, new Date(clock.now().getTime() - KEPT_MS)));
