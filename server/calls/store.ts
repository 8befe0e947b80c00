import { and, arrayOverlaps, eq, isNotNull, lte, or, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { users } from "../accounts/tables";
import { anyId, slot } from "../platform/database/prepared";
import type { Db } from "../platform/database/types";
import { serverOfSocket } from "../platform/sockets/client";
import { deadlineOf, endsOf, isOver, linesOf, type Call, type CallRecord } from "./routing/call";
import { missedBy } from "./routing/effects";
import { busyLines, calls, liveCalls, unseenMissedCalls } from "./tables";

/** What the history keeps of a caller, beyond what routing knows. */
export interface Provenance {
  ownerId: string;
  callerUnitId: string | null;
  callerPlace: string;
}

export const serversOf = (...versions: Call[]) => [
  ...new Set(versions.flatMap(endsOf).map(({ socketId }) => serverOfSocket(socketId))),
];

const iso = (instant: number | null) => (instant === null ? null : new Date(instant).toISOString());

function valuesOf(before: Call | undefined, call: Call) {
  const held = before ? linesOf(before) : [];
  const lines = linesOf(call);
  return {
    ...call,
    siteId: call.site.id,
    unitId: call.unit.id,
    from: call.caller.kind,
    claimedName: call.caller.claimedName ?? null,
    call: JSON.stringify(call),
    timeline: JSON.stringify(call.timeline),
    startedAt: iso(call.startedAt),
    answeredAt: iso(call.answeredAt),
    endedAt: iso(call.endedAt),
    deadline: iso(deadlineOf(call)),
    holdsFor: call.hold?.userIds ?? null,
    serverIds: serversOf(call),
    lines,
    newLines: lines.filter((userId) => !held.includes(userId)),
    missedBy: missedBy(call),
  };
}

/** Each write is one statement, so that a step costs one round trip and one commit. */
function prepareWrites(db: Db) {
  const [id, siteId] = [slot("id", "uuid"), slot("siteId", "uuid")];
  const live = {
    version: slot("version", "int"),
    call: slot("call", "jsonb"),
    deadline: slot("deadline", "timestamptz"),
    holdsFor: slot("holdsFor", "uuid[]"),
    serverIds: slot("serverIds", "text[]"),
  };
  const progress = {
    state: slot("state", "text"),
    answeredBy: slot("answeredBy", "uuid"),
    timeline: slot("timeline", "jsonb"),
    endReason: slot("endReason", "text"),
    answeredAt: slot("answeredAt", "timestamptz"),
    endedAt: slot("endedAt", "timestamptz"),
  };
  const opening = {
    unitId: slot("unitId", "uuid"),
    requestId: slot("requestId", "uuid"),
    ownerId: slot("ownerId", "uuid"),
    from: slot("from", "text"),
    callerUnitId: slot("callerUnitId", "uuid"),
    callerPlace: slot("callerPlace", "text"),
    claimedName: slot("claimedName", "text"),
    media: slot("media", "text"),
    startedAt: slot("startedAt", "timestamptz"),
  };
  const unchanged = and(eq(liveCalls.id, id), eq(liveCalls.version, sql`${live.version} - 1`));
  const savedId = sql`(select id from saved)`;
  const [liveId, recordId] = [{ id: liveCalls.id }, { id: calls.id }];

  const addLive = db.$with("saved").as(
    db
      .insert(liveCalls)
      .values({ id, siteId, ...live })
      .returning(liveId),
  );
  const changeLive = db.$with("saved").as(db.update(liveCalls).set(live).where(unchanged).returning(liveId));
  const dropLive = db.$with("saved").as(db.delete(liveCalls).where(unchanged).returning(liveId));
  const addRecord = db.$with("recorded").as(
    db
      .insert(calls)
      .values({ id, siteId, ...opening, ...progress })
      .returning(recordId),
  );
  const changeRecord = db
    .$with("recorded")
    .as(db.update(calls).set(progress).where(eq(calls.id, savedId)).returning(recordId));
  const takeLines = db
    .$with("taken")
    .as(db.insert(busyLines).select(sql`select unnest(${slot("newLines", "uuid[]")}), id from saved`));
  const freeLines = db
    .$with("freed")
    .as(
      db
        .delete(busyLines)
        .where(and(eq(busyLines.callId, savedId), sql`${busyLines.userId} <> all(${slot("lines", "uuid[]")})`)),
    );
  const addNotices = db
    .$with("noticed")
    .as(
      db
        .insert(unseenMissedCalls)
        .select(
          sql`select ${users.id}, ${siteId}, recorded.id from recorded, ${users} where ${users.id} = ${anyId("missedBy")}`,
        ),
    );

  return {
    open: db.with(addLive, addRecord, takeLines).select().from(addLive).prepare("calls_open"),
    openAndClose: db.with(addRecord, addNotices).select().from(addRecord).prepare("calls_open_and_close"),
    change: db.with(changeLive, changeRecord, freeLines, takeLines).select().from(changeLive).prepare("calls_change"),
    close: db.with(dropLive, changeRecord, addNotices).select().from(dropLive).prepare("calls_close"),
  };
}

/** Asking for the first in order keeps PostgreSQL on the index, even with a plan made while no call was under way. */
export const oldestHoldingFor = (db: Db, userId: SQLWrapper) =>
  db
    .select({ id: liveCalls.id })
    .from(liveCalls)
    .where(and(isNotNull(liveCalls.holdsFor), sql`${userId} = any(${liveCalls.holdsFor})`))
    .orderBy(liveCalls.id)
    .limit(1);

export function createCallStore(db: Db) {
  const writes = prepareWrites(db);
  const byId = db
    .select({ call: liveCalls.call })
    .from(liveCalls)
    .where(eq(liveCalls.id, slot("id", "uuid")))
    .prepare("calls_by_id");
  const byLine = db
    .select({ call: liveCalls.call })
    .from(busyLines)
    .innerJoin(liveCalls, eq(liveCalls.id, busyLines.callId))
    .where(eq(busyLines.userId, slot("userId", "uuid")))
    .prepare("calls_by_line");
  const oldestHolding = oldestHoldingFor(db, slot("userId", "uuid")).prepare("calls_oldest_holding");

  const list = (which: SQL | undefined) =>
    db
      .select({ id: liveCalls.id, version: liveCalls.version, serverIds: liveCalls.serverIds })
      .from(liveCalls)
      .where(which)
      .orderBy(liveCalls.id);

  return {
    async insert(call: Call, provenance: Provenance) {
      await writes[isOver(call) ? "openAndClose" : "open"].execute({ ...valuesOf(undefined, call), ...provenance });
    },
    /** False if another step was stored first. It throws if another call took one of its people. */
    async replace(before: Call, call: Call) {
      const saved = await writes[isOver(call) ? "close" : "change"].execute(valuesOf(before, call));
      return saved.length > 0;
    },

    load: async (id: string) => (await byId.execute({ id }))[0]?.call,
    /** The call that keeps this user busy. */
    loadFor: async (userId: string) => (await byLine.execute({ userId }))[0]?.call,
    async loadRecord(id: string): Promise<CallRecord | undefined> {
      const [row] = await db
        .select({ record: calls, answeredByName: users.displayName })
        .from(calls)
        .leftJoin(users, eq(users.id, calls.answeredBy))
        .where(eq(calls.id, id));
      return row && { ...row.record, answeredByName: row.answeredByName };
    },

    oldestHoldingFor: async (userId: string) => (await oldestHolding.execute({ userId }))[0]?.id,
    all: () => list(undefined),
    inSite: (siteId: string) => list(eq(liveCalls.siteId, siteId)),
    onServers: (serverIds: string[]) => list(arrayOverlaps(liveCalls.serverIds, serverIds)),
    dueOrHolding: (now: Date) => list(or(lte(liveCalls.deadline, now), isNotNull(liveCalls.holdsFor))),
  };
}
