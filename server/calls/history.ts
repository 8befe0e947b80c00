import { and, eq, gte, inArray, ne, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { isManager, refusalOf } from "@shared/access/authority";
import type { DecodedStanding } from "@shared/access/standing";
import type { CallFilter } from "@shared/calls/api";
import { users } from "../accounts/tables";
import { newestFirst, PAGE_QUERY_LIMIT, pageOf } from "../platform/database/paging";
import type { Db } from "../platform/database/types";
import { Refusal } from "../platform/errors";
import { units } from "../units/tables";
import { labelOf } from "./callers";
import { ringsOf } from "./routing/call";
import { calls, IS_ANSWERED, IS_UNANSWERED } from "./tables";

interface Reader {
  userId: string;
  standing: DecodedStanding;
}

const callers = alias(users, "callers");
const answerers = alias(users, "answerers");
const callerUnits = alias(units, "caller_units");

const selectCalls = (db: Db, which: SQL | undefined) =>
  db
    .select({
      call: calls,
      unit: { id: units.id, label: units.label, kind: units.kind },
      callerUnit: { id: callerUnits.id, label: callerUnits.label, kind: callerUnits.kind },
      callerName: callers.displayName,
      answerer: { id: answerers.id, name: answerers.displayName },
    })
    .from(calls)
    .innerJoin(units, eq(units.id, calls.unitId))
    .leftJoin(callerUnits, eq(callerUnits.id, calls.callerUnitId))
    .leftJoin(callers, eq(callers.id, calls.ownerId))
    .leftJoin(answerers, eq(answerers.id, calls.answeredBy))
    .where(which);

type Row = Awaited<ReturnType<typeof selectCalls>>[number];

export const loadCallRow = async (db: Db, id: string) => (await selectCalls(db, eq(calls.id, id)))[0];

/** Managers see all of a site's calls; a unit's members see those made since they came. */
const seesInside = ({ standing }: Reader, { call }: Row) =>
  isManager(standing) || standing.places.some(({ unit, since }) => unit?.id === call.unitId && since <= call.startedAt);

function present(reader: Reader, row: Row) {
  const { call, unit, callerUnit, callerName } = row;
  const inside = seesInside(reader, row);
  const outgoing = call.ownerId === reader.userId;
  const answerer = inside ? row.answerer : null;
  const otherUnit = outgoing ? unit : callerUnit;
  const mayCallBack = otherUnit && refusalOf(reader.standing, "call.place", { unit: otherUnit })?.code !== "forbidden";
  return {
    ...call,
    unitLabel: unit.label,
    caller: {
      kind: call.from,
      label: labelOf(call.from, call.callerPlace, callerName),
      claimedName: call.claimedName ?? undefined,
    },
    outgoing,
    state: !inside && call.state === "declined" ? ("missed" as const) : call.state,
    answeredBy: answerer?.id ?? null,
    answeredByName: answerer?.name ?? null,
    attemptIndex: inside ? Math.max(0, ringsOf(call).length - 1) : 0,
    callBackUnit: mayCallBack ? otherUnit : null,
  };
}

/** Conditions that together cover what the reader may see, each of which one index serves in order. */
function scopesOf({ userId, standing }: Reader, filter: CallFilter) {
  const inSite = eq(calls.siteId, standing.site.id);
  const placed = and(eq(calls.ownerId, userId), inSite);
  const received = isManager(standing)
    ? [inSite]
    : standing.places.flatMap(({ unit, since }) =>
        unit ? [and(eq(calls.unitId, unit.id), gte(calls.startedAt, since))] : [],
      );
  if (filter === "outgoing") return [placed];
  if (filter === "all") return isManager(standing) ? received : [...received, placed];
  const outcome = filter === "missed" ? IS_UNANSWERED : IS_ANSWERED;
  return received.map((scope) => and(scope, outcome, ne(calls.ownerId, userId)));
}

export async function listCalls(db: Db, reader: Reader, filter: CallFilter, cursor: string | undefined) {
  const { where, orderBy } = newestFirst(calls.startedAt, calls.id, cursor);
  const newestOfEach = scopesOf(reader, filter).map((scope) =>
    db
      .select({ id: calls.id })
      .from(calls)
      .where(and(scope, where))
      .orderBy(...orderBy)
      .limit(PAGE_QUERY_LIMIT),
  );
  const among = sql`${calls.id} = any(array(${sql.join(newestOfEach, sql` union all `)}))`;
  const rows =
    newestOfEach.length === 0
      ? []
      : await selectCalls(db, among)
          .orderBy(...orderBy)
          .limit(PAGE_QUERY_LIMIT);
  return pageOf(
    rows.map((row) => present(reader, row)),
    ({ startedAt, id }) => [startedAt, id],
  );
}

async function timelineOf(db: Db, { call: { timeline } }: Row) {
  const userIds = timeline.flatMap((step) => (step.kind === "held" ? [] : step.userId));
  const people = await db
    .select({ id: users.id, name: users.displayName })
    .from(users)
    .where(inArray(users.id, userIds));
  const named = (userId: string) => ({ displayName: people.find(({ id }) => id === userId)?.name ?? null });
  return timeline.map((step) => {
    const at = new Date(step.at);
    if (step.kind === "skipped") return { ...step, ...named(step.userId), at };
    const until = step.until === null ? null : new Date(step.until);
    return step.kind === "held" ? { ...step, at, until } : { ...step, ...named(step.userId), at, until };
  });
}

export async function describeCall(db: Db, reader: Reader, row: Row) {
  const { call } = row;
  const ring = ringsOf(call).find(({ userId }) => userId === reader.userId);
  const inside = seesInside(reader, row);
  // Someone who moved in while the call rang may be rung by it without seeing into it.
  if (!inside && !ring && call.ownerId !== reader.userId) {
    throw new Refusal("forbidden", "Only this unit's members and the managers can see that");
  }
  return {
    ...present(reader, row),
    ringsMe: ring?.result === "ringing",
    timeline: inside ? await timelineOf(db, row) : null,
    endReason: inside ? call.endReason : null,
  };
}
