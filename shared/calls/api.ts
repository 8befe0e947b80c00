import { z } from "zod";
import { endpoint, listOf, pageQuery } from "../api/endpoint";
import { id, instant } from "../api/fields";

export const callStates = ["ringing", "answered", "missed", "declined", "ended"] as const;
export const callerKinds = ["visitorWeb", "guest", "resident", "staff"] as const;

/** `missed` holds declined calls too. `outgoing` is the reader's own calls, which the other two leave out. */
export const callFilters = ["all", "missed", "answered", "outgoing"] as const;

export const skipReasons = ["switchedOff", "quietHours", "busy", "unreachable", "caller"] as const;
const ringResults = ["ringing", "answered", "declined", "timeout", "removed", "callEnded"] as const;
export const endReasons = [
  "noAnswer",
  "nobodyAvailable",
  "holdExpired",
  "declined",
  "declinedForEveryone",
  "blocked",
  "qrCallsPaused",
  "callerHungUp",
  "recipientHungUp",
  "connectionLost",
  "timeLimit",
  "accessEnded",
] as const;

const callSchema = z.object({
  id,
  siteId: id,
  unitId: id,
  unitLabel: z.string(),
  from: z.enum(callerKinds),
  /** `label` is what the server vouches for; `claimedName` is what a visitor typed. */
  caller: z.object({ kind: z.enum(callerKinds), label: z.string(), claimedName: z.string().optional() }),
  /** The reader placed it. Unless they may see the unit's calls anyway, it then names nobody and no decline. */
  outgoing: z.boolean(),
  media: z.enum(["audio", "video"]),
  state: z.enum(callStates),
  /** Null too once that account is deleted: `answeredAt` says whether anyone answered. */
  answeredBy: id.nullable(),
  answeredByName: z.string().nullable(),
  /** Which ring, counted from 0, the call is at or ended on. */
  attemptIndex: z.int(),
  startedAt: instant,
  answeredAt: instant.nullable(),
  endedAt: instant.nullable(),
  /** The unit that Call back (or Call again) dials, when the reader's role may call it. */
  callBackUnit: z.object({ id, label: z.string() }).nullable(),
});

/** The name is null once that account is deleted. */
const person = { userId: id, displayName: z.string().nullable() };

const timelineEntrySchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("rung"), ...person, at: instant, until: instant.nullable(), result: z.enum(ringResults) }),
  z.object({ kind: z.literal("skipped"), ...person, at: instant, reason: z.enum(skipReasons) }),
  z.object({ kind: z.literal("held"), at: instant, until: instant.nullable() }),
]);

const callDetailSchema = callSchema.extend({
  /** Whether it is the reader's turn at this moment. An opened notification asks this. */
  ringsMe: z.boolean(),
  /** Both are null for a caller who may not see the unit's calls. */
  timeline: z.array(timelineEntrySchema).nullable(),
  endReason: z.enum(endReasons).nullable(),
});

export type CallFilter = (typeof callFilters)[number];
export type SkipReason = (typeof skipReasons)[number];
export type RingResult = (typeof ringResults)[number];
export type EndReason = (typeof endReasons)[number];
export type Call = z.input<typeof callSchema>;
export type CallDetail = z.input<typeof callDetailSchema>;
export type TimelineEntry = z.input<typeof timelineEntrySchema>;

export const callsApi = {
  list: endpoint({
    method: "GET",
    path: "/sites/:id/calls",
    summary: "The site's calls that the reader may see, newest first",
    query: pageQuery.extend({ filter: z.enum(callFilters).optional() }),
    response: listOf(callSchema),
  }),
  read: endpoint({
    method: "GET",
    path: "/calls/:id",
    summary: "One call, with who was rung or skipped, when and why",
    response: callDetailSchema,
  }),
  summary: endpoint({
    method: "GET",
    path: "/sites/:id/calls/summary",
    summary: "How many missed calls the reader has not seen, and how many callers hold for their units",
    response: z.object({ unseenMissed: z.int(), holding: z.int() }),
  }),
  markSeen: endpoint({
    method: "POST",
    path: "/sites/:id/calls/seen",
    summary: "Marks the reader's missed calls in this site as seen",
  }),
};
