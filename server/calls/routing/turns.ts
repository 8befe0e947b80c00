import type { EndReason, RingResult, SkipReason } from "@shared/calls/api";
import { HOLD_MS, ringOf, ringsOf, type Call } from "./call";
import { matchLegsTo } from "./legs";
import { lineStateOf, skipReasonOf, type Candidate, type Situation } from "./situation";

export function endTurn(call: Call, result: RingResult, now: number) {
  const ring = call.turn && ringOf(call, call.turn.userId);
  if (ring) Object.assign(ring, { result, until: now });
  call.turn = null;
  call.legs = [];
}

function endHold(call: Call, now: number) {
  for (const step of call.timeline) if (step.kind === "held") step.until ??= now;
  call.hold = null;
}

function allDeclined(call: Call) {
  const rings = ringsOf(call);
  return rings.length > 0 && rings.every(({ result }) => result === "declined");
}

export function finish(call: Call, reason: EndReason, now: number) {
  endTurn(call, "callEnded", now);
  endHold(call, now);
  if (call.state === "answered") call.state = "ended";
  else call.state = allDeclined(call) ? "declined" : "missed";
  call.endedAt = now;
  call.endReason = reason;
}

function noteSkip({ timeline }: Call, userId: string, reason: SkipReason, at: number) {
  const noted = timeline.some((step) => step.kind === "skipped" && step.userId === userId && step.reason === reason);
  if (!noted) timeline.push({ kind: "skipped", userId, at, reason });
}

function ring(call: Call, { userId, displayName, hasPushToken, devices }: Candidate, situation: Situation) {
  const { now, ringMs } = situation;
  endHold(call, now);
  call.turn = { userId, displayName, hasPushToken, endsAt: now + ringMs };
  call.timeline.push({ kind: "rung", userId, at: now, until: null, result: "ringing" });
  matchLegsTo(call, devices, situation);
}

function holdFor(call: Call, userIds: string[], now: number) {
  if (!call.hold) call.timeline.push({ kind: "held", at: now, until: null });
  call.hold = { userIds, endsAt: call.hold?.endsAt ?? now + HOLD_MS };
  if (now >= call.hold.endsAt) finish(call, "holdExpired", now);
}

/** Rings the first recipient who is available and has not been rung. With none, the caller holds or is missed. */
export function startNextTurn(call: Call, situation: Situation) {
  const { roster, now } = situation;
  const busyUserIds: string[] = [];
  for (const candidate of roster) {
    const { userId } = candidate;
    if (ringOf(call, userId)) continue;
    const reason = userId === call.origin.userId ? "caller" : skipReasonOf(candidate, lineStateOf(candidate));
    if (!reason) return ring(call, candidate, situation);
    noteSkip(call, userId, reason, now);
    if (reason === "busy") busyUserIds.push(userId);
  }
  if (ringsOf(call).length > 0) finish(call, allDeclined(call) ? "declined" : "noAnswer", now);
  else if (busyUserIds.length > 0) holdFor(call, busyUserIds, now);
  else finish(call, "nobodyAvailable", now);
}

/** Brings the present turn into line with the roster and with the person's sockets. */
export function reviewTurn(call: Call, situation: Situation) {
  const { roster, now } = situation;
  call.recipientIds = roster.map(({ userId }) => userId);
  if (!call.turn) return;
  const ringing = roster.find(({ userId }) => userId === call.turn?.userId);
  // A device that merely drops stays reachable for a while. To lose both at once is to have signed out.
  const signedOut = call.legs.length > 0 && !ringing?.reachable;
  if (ringing?.available && !signedOut) matchLegsTo(call, ringing.devices, situation);
  else endTurn(call, "removed", now);
}
