import type { EndReason, RingResult, SkipReason } from "@shared/calls/api";
import { LONGEST_CALL_MS } from "@shared/calls/length";
import { SECOND } from "@shared/durations";
import type { Media } from "@shared/sites/types";
import type { Caller, CallState } from "@shared/socket/events";

export const HOLD_MS = 60 * SECOND;
const CALLER_GRACE_MS = 10 * SECOND;
const BOTH_GONE_MS = 60 * SECOND;

export interface Device {
  socketId: string;
  sessionId: string | null;
  /** Whether it connects from a private or loopback address. */
  isLocal: boolean;
}

/** One side's socket. It keeps its id once it has gone. */
export interface End extends Device {
  goneAt: number | null;
}

/** One peer connection, between the caller and one of the recipient's sockets. */
export interface Leg extends End {
  id: string;
  /** A device that was away while the caller reloaded still knows its leg by one of these. */
  formerIds: string[];
  preview: boolean;
  resumptions: number;
}

export interface Ring {
  kind: "rung";
  userId: string;
  at: number;
  until: number | null;
  result: RingResult;
}

export type TimelineStep =
  | Ring
  | { kind: "skipped"; userId: string; at: number; reason: SkipReason }
  | { kind: "held"; at: number; until: number | null };

/** What is still known of a call once it is over. */
export interface CallRecord {
  id: string;
  requestId: string;
  media: Media;
  state: CallState;
  timeline: TimelineStep[];
  answeredBy: string | null;
  answeredByName: string | null;
}

/** A call under way. It is stored as JSON, so instants are milliseconds and nothing is undefined. */
export interface Call extends CallRecord {
  version: number;
  site: { id: string; name: string };
  unit: { id: string; label: string };
  caller: Caller;
  /** Exactly one of `userId` and `linkToken` is set. `blockKey` is what "Decline for everyone" keeps out. */
  origin: { userId: string | null; linkToken: string | null; blockKey: string };
  callerEnd: End;
  recipientIds: string[];
  turn: { userId: string; displayName: string; hasPushToken: boolean; endsAt: number } | null;
  hold: { userIds: string[]; endsAt: number } | null;
  /** The ringing devices; after Answer, the one that answered. */
  legs: Leg[];
  startedAt: number;
  answeredAt: number | null;
  endedAt: number | null;
  endReason: EndReason | null;
}

type CallOpening = Pick<Call, "id" | "requestId" | "media" | "site" | "unit" | "caller" | "origin">;

export const newCall = (opening: CallOpening, device: Device, now: number): Call => ({
  ...opening,
  version: 0,
  state: "ringing",
  callerEnd: { ...device, goneAt: null },
  recipientIds: [],
  turn: null,
  hold: null,
  legs: [],
  timeline: [],
  answeredBy: null,
  answeredByName: null,
  startedAt: now,
  answeredAt: null,
  endedAt: null,
  endReason: null,
});

export const isOver = ({ state }: Pick<CallRecord, "state">) => state !== "ringing" && state !== "answered";

export const ringsOf = ({ timeline }: Pick<CallRecord, "timeline">) => timeline.filter((step) => step.kind === "rung");

export const ringOf = (call: CallRecord, userId: string) => ringsOf(call).find((ring) => ring.userId === userId);

/** The person whose devices the legs are. */
export const recipientOf = (call: Call) => call.turn?.userId ?? call.answeredBy;

export const answeredLegOf = (call: Call | undefined) => (call?.state === "answered" ? call.legs[0] : undefined);

export const endsOf = (call: Call): End[] => [...call.legs, call.callerEnd];

export const hasSocket = ({ callerEnd, legs }: Call, socketId: string) =>
  callerEnd.socketId === socketId || legs.some((leg) => leg.socketId === socketId);

/** Those whom this call makes busy. */
export const linesOf = (call: Call) =>
  isOver(call) ? [] : [call.origin.userId, recipientOf(call)].filter((userId) => userId !== null);

/** When the call ends for want of sockets, if none comes back. */
export function abandonedAt({ state, callerEnd, legs: [leg] }: Call) {
  if (callerEnd.goneAt === null) return Infinity;
  if (state === "ringing") return callerEnd.goneAt + CALLER_GRACE_MS;
  return Math.max(callerEnd.goneAt, leg?.goneAt ?? Infinity) + BOTH_GONE_MS;
}

/** The next moment at which time alone changes the call. */
export const deadlineOf = (call: Call) =>
  Math.min((call.turn ?? call.hold)?.endsAt ?? Infinity, abandonedAt(call), call.startedAt + LONGEST_CALL_MS);
