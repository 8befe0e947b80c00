import { sql } from "drizzle-orm";
import {
  bigserial,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { callerKinds, callStates, endReasons } from "@shared/calls/api";
import { sessions, users } from "../accounts/tables";
import { idColumn, instantColumn } from "../platform/database/columns";
import { siteColumn } from "../sites/tables";
import { unitColumn } from "../units/tables";
import type { Call, TimelineStep } from "./routing/call";

export const IS_UNANSWERED = sql`state in ('missed', 'declined')`;
export const IS_ANSWERED = sql`state in ('answered', 'ended')`;

/** The history. It holds users' ids and never their names, which therefore go when an account is deleted. */
export const calls = pgTable(
  "calls",
  {
    id: idColumn(),
    siteId: siteColumn(),
    unitId: unitColumn().notNull(),
    requestId: uuid().notNull(),
    /** The user who called, or the link that a visitor held. */
    ownerId: uuid().notNull(),
    from: text({ enum: callerKinds }).notNull(),
    callerUnitId: uuid(),
    /** The caller's label, less any user's name. */
    callerPlace: text().notNull(),
    claimedName: text(),
    media: text({ enum: ["audio", "video"] }).notNull(),
    state: text({ enum: callStates }).notNull(),
    answeredBy: uuid(),
    timeline: jsonb().$type<TimelineStep[]>().notNull(),
    endReason: text({ enum: endReasons }),
    startedAt: instantColumn().notNull(),
    answeredAt: instantColumn(),
    endedAt: instantColumn(),
  },
  (table) => [
    unique("calls_request_unique").on(table.requestId, table.ownerId),
    index().on(table.siteId, table.startedAt, table.id),
    index("calls_unanswered_index").on(table.siteId, table.startedAt, table.id).where(IS_UNANSWERED),
    index("calls_answered_index").on(table.siteId, table.startedAt, table.id).where(IS_ANSWERED),
    index().on(table.unitId, table.startedAt, table.id),
    index().on(table.ownerId, table.siteId, table.startedAt, table.id),
    index().on(table.startedAt),
  ],
);

/** Calls under way. They refer to no site or unit: when one is deleted, its calls must still be stopped. */
export const liveCalls = pgTable(
  "live_calls",
  {
    /** Ids rise with time, so they give the order of arrival. */
    id: uuid().primaryKey(),
    siteId: uuid().notNull(),
    version: integer().notNull(),
    call: jsonb().$type<Call>().notNull(),
    deadline: instantColumn().notNull(),
    /** Whom a holding caller waits for; null unless the call holds. */
    holdsFor: uuid().array(),
    /** The servers that hold, or held, its sockets. */
    serverIds: text().array().notNull(),
  },
  (table) => [
    index().on(table.siteId),
    index("live_calls_holding_index")
      .on(table.id)
      .where(sql`holds_for is not null`),
  ],
);

/** Its primary key is what keeps a person in one call at a time. */
export const busyLines = pgTable(
  "busy_lines",
  {
    userId: uuid().primaryKey(),
    callId: uuid()
      .notNull()
      .references(() => liveCalls.id, { onDelete: "cascade" }),
  },
  (table) => [index().on(table.callId)],
);

export const unseenMissedCalls = pgTable(
  "unseen_missed_calls",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    siteId: uuid().notNull(),
    callId: uuid()
      .notNull()
      .references(() => calls.id, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.siteId, table.callId] }), index().on(table.callId)],
);

export const blockedCallers = pgTable(
  "blocked_callers",
  { unitId: unitColumn().notNull(), blockKey: text().notNull(), until: instantColumn().notNull() },
  (table) => [primaryKey({ columns: [table.unitId, table.blockKey] })],
);

/** Users' sockets that are open, or were a moment ago. */
export const presences = pgTable(
  "presences",
  {
    socketId: text().primaryKey(),
    serverId: text().notNull(),
    userId: uuid().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    isLocal: boolean().notNull(),
    arrival: bigserial({ mode: "number" }),
    closedAt: instantColumn(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.sessionId),
    index()
      .on(table.closedAt)
      .where(sql`closed_at is not null`),
  ],
);

/** `beatAt` is on the database's clock, the only one that all servers share. */
export const servers = pgTable("servers", { id: text().primaryKey(), beatAt: instantColumn().notNull() });
