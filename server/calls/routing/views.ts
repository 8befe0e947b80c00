import type { RingResult } from "@shared/calls/api";
import type { CallProgress, CancelReason, EventOf, IceSettings, ServerEvent } from "@shared/socket/events";
import { answeredLegOf, recipientOf, ringOf, ringsOf, type Call, type CallRecord, type End, type Leg } from "./call";

interface Telling {
  now: number;
  ice: IceSettings;
}

const stateOf = ({ id, state, media }: CallRecord) => ({ type: "call.state", callId: id, state, media }) as const;

export const headingOf = ({ id, caller, media, site, unit }: Call) => ({ callId: id, caller, media, site, unit });

const answererOf = ({ answeredBy, answeredByName }: CallRecord) => ({
  answeredBy: answeredBy ?? undefined,
  answeredByName: answeredByName ?? undefined,
});

/** A caller never learns a name, a reason or a decline. */
export const stateForCaller = (call: CallRecord): EventOf<"call.state"> => ({
  ...stateOf(call),
  state: call.state === "declined" ? "missed" : call.state,
  requestId: call.requestId,
});

export const stateForRecipients = (call: CallRecord): EventOf<"call.state"> => ({
  ...stateOf(call),
  ...answererOf(call),
});

const cancelReasons: Record<RingResult, CancelReason> = {
  ringing: "removed",
  answered: "answered_elsewhere",
  declined: "declined",
  timeout: "timeout",
  removed: "removed",
  callEnded: "ended",
};

/** Why a device of this user has no part in the call any more. */
export function cancellationFor(call: CallRecord, userId: string): EventOf<"call.cancelled"> {
  const reason = cancelReasons[ringOf(call, userId)?.result ?? "callEnded"];
  return { type: "call.cancelled", callId: call.id, reason, ...(reason === "answered_elsewhere" && answererOf(call)) };
}

function progressOf(call: Call): CallProgress | undefined {
  if (call.state !== "ringing") return undefined;
  if (call.hold) return "holding";
  return ringsOf(call).length > 1 ? "next" : "calling";
}

function peerEvents(call: Call, told: End | undefined, peer: End | undefined): ServerEvent[] {
  if (!peer) return [];
  const connected = peer.goneAt === null;
  const wasConnected = (told?.goneAt ?? null) === null;
  return connected === wasConnected ? [] : [{ type: "call.peer", callId: call.id, connected }];
}

function callerEvents(told: Call | undefined, call: Call, { ice }: Telling): ServerEvent[] {
  const legEvent = ({ id, preview }: Leg, open: boolean) =>
    ({ type: "call.leg", callId: call.id, legId: id, open, preview, iceServers: open ? ice.iceServers : [] }) as const;
  const events: ServerEvent[] = [];
  const answered = answeredLegOf(call);

  for (const leg of told?.legs ?? []) if (!call.legs.some(({ id }) => id === leg.id)) events.push(legEvent(leg, false));
  if (
    told?.state !== call.state ||
    told.turn?.userId !== call.turn?.userId ||
    answeredLegOf(told)?.id !== answered?.id
  ) {
    events.push({ ...stateForCaller(call), progress: progressOf(call), legId: answered?.id });
  }
  for (const leg of call.legs) {
    const toldLeg = told?.legs.find(({ id }) => id === leg.id);
    if (leg.resumptions > (toldLeg?.resumptions ?? 0)) events.push({ ...legEvent(leg, true), restart: true });
    else if (!toldLeg) events.push(legEvent(leg, true));
  }
  return [...events, ...peerEvents(call, answeredLegOf(told), answered)];
}

function legEvents(told: Call | undefined, toldLeg: Leg | undefined, call: Call, leg: Leg, { now, ice }: Telling) {
  const { turn } = call;
  const { id: legId, preview } = leg;
  const isNew = toldLeg?.id !== legId;
  const events: ServerEvent[] = [];
  if (turn && isNew) {
    const remainingMs = Math.max(0, turn.endsAt - now);
    events.push({ type: "call.ring", ...headingOf(call), legId, remainingMs, preview, ...ice });
  } else if (!turn && (isNew || told?.state !== call.state || toldLeg.resumptions !== leg.resumptions)) {
    events.push({ ...stateForRecipients(call), legId, ...(isNew && ice) });
  }
  return [...events, ...peerEvents(call, toldLeg && told?.callerEnd, call.callerEnd)];
}

/**
 * What takes one socket from the version of a call that it was last told to a later one. Since events are worked out
 * from two states, versions may be skipped, and a socket that was told nothing gets the whole picture.
 */
export function eventsFor(socketId: string, told: Call | undefined, call: Call, telling: Telling): ServerEvent[] {
  if (call.callerEnd.socketId === socketId) {
    return callerEvents(told?.callerEnd.socketId === socketId ? told : undefined, call, telling);
  }
  if (told?.callerEnd.socketId === socketId) return [{ type: "call.moved", callId: call.id }];
  const [toldLeg, leg] = [told, call].map((version) => version?.legs.find((each) => each.socketId === socketId));
  if (leg) return legEvents(told, toldLeg, call, leg, telling);

  const userId = told && toldLeg && recipientOf(told);
  // The end of a conversation goes to all the unit's recipients as one `call.state`.
  const hungUp = told?.state === "answered" && call.state === "ended";
  return userId && !hungUp ? [cancellationFor(call, userId)] : [];
}
