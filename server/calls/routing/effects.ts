import { isOver, linesOf, type Call } from "./call";

/** What a step does beyond the call's own sockets, which `eventsFor` serves. */
export type Effect =
  | { type: "pushRing"; userId: string; endsAt: number }
  | { type: "pushCancel"; userId: string }
  | { type: "tellState"; userIds: string[] }
  | { type: "notifyMissed"; userIds: string[] }
  | { type: "block" }
  /** This call no longer rings, talks to or waits for them, so another that holds for them may go on. */
  | { type: "offer"; userIds: string[] };

/** Those who are told of a call that nobody answered. A call that the unit chose to keep out disturbs no one. */
export function missedBy(call: Call) {
  const keptOut = call.endReason === "blocked" || call.endReason === "qrCallsPaused";
  if (!isOver(call) || call.state === "ended" || keptOut) return [];
  return call.recipientIds.filter((userId) => userId !== call.origin.userId);
}

/** The device that answered hears of it with its leg, and its owner's other devices get a cancellation. */
function onlookersOf(call: Call) {
  if (call.answeredBy === null) return missedBy(call);
  const others = call.recipientIds.filter((userId) => userId !== call.origin.userId && userId !== call.answeredBy);
  return isOver(call) ? [...others, call.answeredBy] : others;
}

const claimsOf = (call: Call) => [...linesOf(call), ...(call.hold?.userIds ?? [])];

export function effectsBetween(before: Call, call: Call): Effect[] {
  const effects: Effect[] = [];
  const add = (type: "tellState" | "notifyMissed" | "offer", userIds: string[]) => {
    if (userIds.length > 0) effects.push({ type, userIds });
  };

  if (before.turn?.userId !== call.turn?.userId) {
    if (before.turn?.hasPushToken) effects.push({ type: "pushCancel", userId: before.turn.userId });
    if (call.turn?.hasPushToken) effects.push({ type: "pushRing", userId: call.turn.userId, endsAt: call.turn.endsAt });
  }
  if (before.state !== call.state) {
    if (call.endReason === "declinedForEveryone") effects.push({ type: "block" });
    add("tellState", onlookersOf(call));
    add("notifyMissed", missedBy(call));
  }
  const claims = claimsOf(call);
  const released = claimsOf(before).filter((userId) => !claims.includes(userId));
  add("offer", released);
  return effects;
}
