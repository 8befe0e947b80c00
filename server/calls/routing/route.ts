import { isDeepStrictEqual } from "node:util";
import { LONGEST_CALL_MS } from "@shared/calls/length";
import { abandonedAt, answeredLegOf, endsOf, isOver, type Call, type Device } from "./call";
import { effectsBetween, type Effect } from "./effects";
import { rebindCaller, rebindLeg, renewLeg } from "./legs";
import type { Situation } from "./situation";
import { endTurn, finish, reviewTurn, startNextTurn } from "./turns";

export type CallEvent =
  /** Time has passed, or the roster or someone's line may have changed. A late or repeated one does nothing. */
  | { type: "review" }
  | { type: "answer"; userId: string; device: Device }
  | { type: "decline"; userId: string; forEveryone: boolean }
  | { type: "hangUp"; userId: string | null; device: Device }
  | { type: "resume"; userId: string; device: Device; legId: string; fresh: boolean }
  | { type: "callerBack"; device: Device; fresh: boolean }
  | { type: "sockets"; gone: string[]; back: string[] }
  | { type: "refuse"; reason: "blocked" | "qrCallsPaused" | "accessEnded" };

type EventOf<Type> = Extract<CallEvent, { type: Type }>;

/** A copy of every part that a step changes in place. */
const draftOf = (call: Call): Call => ({
  ...call,
  callerEnd: { ...call.callerEnd },
  legs: call.legs.map((leg) => ({ ...leg })),
  timeline: call.timeline.map((step) => ({ ...step })),
});

const legAnsweredBy = (call: Call, userId: string | null) =>
  call.answeredBy === userId ? answeredLegOf(call) : undefined;

function answer(call: Call, { userId, device }: EventOf<"answer">, now: number) {
  const answered = legAnsweredBy(call, userId);
  // The reply to their first answer was lost along with their socket.
  if (answered && answered.goneAt !== null && answered.sessionId === device.sessionId) rebindLeg(answered, device);

  const { turn } = call;
  const leg = call.legs.find(({ socketId }) => socketId === device.socketId);
  if (turn?.userId !== userId || !leg) return;
  endTurn(call, "answered", now);
  call.state = "answered";
  call.legs = [leg];
  call.answeredBy = userId;
  call.answeredByName = turn.displayName;
  call.answeredAt = now;
}

function decline(call: Call, userId: string | null, forEveryone: boolean, now: number) {
  if (call.turn?.userId !== userId) return;
  endTurn(call, "declined", now);
  if (forEveryone) finish(call, "declinedForEveryone", now);
}

function hangUp(call: Call, { userId, device }: EventOf<"hangUp">, now: number) {
  // Many visitors share a link, so a visitor is known by their socket alone.
  const isCaller = userId === null ? device.socketId === call.callerEnd.socketId : userId === call.origin.userId;
  if (isCaller) finish(call, "callerHungUp", now);
  else if (legAnsweredBy(call, userId)?.sessionId === device.sessionId) finish(call, "recipientHungUp", now);
  else decline(call, userId, false, now);
}

function resume(call: Call, { userId, device, legId, fresh }: EventOf<"resume">, situation: Situation) {
  const leg = legAnsweredBy(call, userId);
  if (!leg || ![leg.id, ...leg.formerIds].includes(legId)) return;
  // A new peer connection would let another of the person's devices take the conversation over.
  if (fresh && leg.sessionId !== device.sessionId) return;
  rebindLeg(leg, device);
  if (fresh) renewLeg(leg, situation);
}

function noteSockets(call: Call, { gone, back }: EventOf<"sockets">, now: number) {
  for (const end of endsOf(call)) {
    if (gone.includes(end.socketId)) end.goneAt = now;
    if (back.includes(end.socketId)) end.goneAt = null;
  }
}

function apply(call: Call, event: CallEvent, situation: Situation) {
  const { now } = situation;
  switch (event.type) {
    case "answer":
      return answer(call, event, now);
    case "decline":
      return decline(call, event.userId, event.forEveryone, now);
    case "hangUp":
      return hangUp(call, event, now);
    case "resume":
      return resume(call, event, situation);
    case "callerBack":
      return rebindCaller(call, event.device, event.fresh, situation);
    case "sockets":
      return noteSockets(call, event, now);
    case "refuse":
      return finish(call, event.reason, now);
  }
}

function followTheClock(call: Call, situation: Situation) {
  const { now } = situation;
  if (now >= call.startedAt + LONGEST_CALL_MS) return finish(call, "timeLimit", now);
  if (now >= abandonedAt(call)) return finish(call, "connectionLost", now);
  if (call.turn && now >= call.turn.endsAt) endTurn(call, "timeout", now);
  if (call.state === "ringing" && !call.turn) startNextTurn(call, situation);
}

/**
 * The whole of routing: a call and an event in, the next call and its effects out, with no clock, socket or database.
 * When nothing changes, the very same call comes back.
 */
export function route(before: Call, event: CallEvent, situation: Situation): { call: Call; effects: Effect[] } {
  const call = draftOf(before);
  if (call.state === "ringing") reviewTurn(call, situation);
  if (!isOver(call)) apply(call, event, situation);
  if (!isOver(call)) followTheClock(call, situation);
  if (isDeepStrictEqual(call, before)) return { call: before, effects: [] };
  call.version += 1;
  return { call, effects: effectsBetween(before, call) };
}
