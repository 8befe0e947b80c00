import { ok, deepStrictEqual as same } from "node:assert";
import { RING_MS } from "./world";

const OVER = ["missed", "declined", "ended"];

/** Watches a world from outside, by its events and effects, and throws at the first broken promise. */
export function createObserver() {
  const records = new Map();
  const occupiedBy = new Map();
  const ringingSockets = new Map();
  const ringingPushes = new Set();

  function recordOf({ id }) {
    if (!records.has(id)) records.set(id, { rung: [], notified: [], openLegs: new Set(), finals: [] });
    return records.get(id);
  }

  const isWilling = (call, { userId, available, inQuietHours }) =>
    available && !inQuietHours && userId !== call.origin.userId && !recordOf(call).rung.includes(userId);
  const firstAvailable = (call, roster) =>
    roster.find((entry) => isWilling(call, entry) && !entry.busy && entry.reachable);

  function checkTurns({ before, call, event, situation: { roster, now } }) {
    const record = recordOf(call);
    const [was, is] = [before.turn?.userId, call.turn?.userId];
    if (was && was !== is && call.state === "ringing") {
      const entry = roster.find(({ userId }) => userId === was);
      const gaveUp = event.userId === was && ["decline", "hangUp"].includes(event.type);
      ok(gaveUp || now >= before.turn.endsAt || !entry?.available, "a turn was cut short");
    }
    if (is && is !== was) {
      ok(!record.rung.includes(is), "someone was rung twice");
      same(is, firstAvailable(call, roster)?.userId, "the order was not kept");
      same(call.turn.endsAt, now + RING_MS);
      record.rung.push(is);
    }
    const ranOut = ["noAnswer", "declined", "nobodyAvailable", "holdExpired"].includes(call.endReason);
    if (call.hold || (ranOut && !OVER.includes(before.state)))
      ok(!firstAvailable(call, roster), "someone was passed over");
    if (call.hold) ok(record.rung.length === 0 && roster.some((entry) => isWilling(call, entry) && entry.busy));
  }

  function checkLines({ call }) {
    for (const [userId, callId] of occupiedBy) if (callId === call.id) occupiedBy.delete(userId);
    if (OVER.includes(call.state)) return;
    for (const userId of [call.origin.userId, call.turn?.userId, call.answeredBy].filter(Boolean)) {
      ok(!occupiedBy.has(userId), "someone is in two calls at once");
      occupiedBy.set(userId, call.id);
    }
  }

  function checkAnswer({ before, call, event }) {
    if (before.answeredBy) same(call.answeredBy, before.answeredBy, "a call was answered twice");
    else if (call.answeredBy) same([event.type, event.userId], ["answer", before.turn?.userId], "answered out of turn");
    if (call.state === "answered") same(call.legs.length, 1, "two devices answered");
    const previews = call.state === "ringing" ? call.legs.filter(({ preview }) => preview) : [];
    ok(
      previews.length <= 3 && previews.every((leg) => leg.isLocal && call.callerEnd.isLocal),
      "a preview shows an address",
    );
  }

  function noteEffects({ before, call, effects, situation }) {
    for (const { type, userId, userIds } of effects) {
      if (type === "pushRing") ringingPushes.add(`${call.id} ${userId}`);
      if (type === "pushCancel") ok(ringingPushes.delete(`${call.id} ${userId}`));
      if (type === "notifyMissed") recordOf(call).notified.push(...userIds);
    }
    if (before.state === "ringing" && OVER.includes(call.state)) {
      recordOf(call).toNotify = situation.roster.map(({ userId }) => userId).filter((id) => id !== call.origin.userId);
    }
  }

  function onCallerEvent(event, record) {
    ok(!/declined|Name of|answeredBy/.test(JSON.stringify(event)), "the caller was told too much");
    if (event.type === "call.leg") record.openLegs[event.open ? "add" : "delete"](event.legId);
    if (event.type === "call.state" && OVER.includes(event.state)) record.finals.push(event.state);
  }

  return {
    onStep(step) {
      if (OVER.includes(step.before.state)) ok(step.call === step.before, "a call changed after it was over");
      for (const check of [checkTurns, checkLines, checkAnswer, noteEffects]) check(step);
      if (step.call.callerEnd.socketId !== step.before.callerEnd.socketId) recordOf(step.call).openLegs.clear();
    },

    onEvent(socketId, event, call) {
      if (socketId === call.callerEnd.socketId) return onCallerEvent(event, recordOf(call));
      if (event.type === "call.ring") {
        same(ringingSockets.get(socketId) ?? call.id, call.id, "a device rings for two calls");
        ringingSockets.set(socketId, call.id);
      } else if (event.type !== "call.peer" && ringingSockets.get(socketId) === call.id)
        ringingSockets.delete(socketId);
    },

    atTheEnd(calls) {
      same([...ringingSockets.keys(), ...ringingPushes], [], "a ring was never stopped");
      same(occupiedBy.size, 0, "someone stays busy");
      for (const call of calls) {
        const { notified, toNotify = [], openLegs, finals } = recordOf(call);
        const results = call.timeline.filter(({ kind }) => kind === "rung").map(({ result }) => result);
        ok(OVER.includes(call.state), "a call never ended");
        same(finals, [call.answeredBy ? "ended" : "missed"], "the caller was not told the end exactly once");
        same(openLegs.size, 0, "a leg was left open");
        same(notified, toNotify, "a missed call was not notified exactly once");
        same(call.state === "declined", results.length > 0 && results.every((result) => result === "declined"));
      }
    },
  };
}
