import { randomUUID } from "node:crypto";
import { pushToUsers } from "../accounts";
import type { Cancel } from "../platform/clock";
import { problemOfDatabaseError } from "../platform/database/errors";
import { Refusal } from "../platform/errors";
import type { Platform } from "../platform/platform";
import { createAnnouncer } from "./announcer";
import { blockCaller } from "./blocks";
import { isRelayed } from "./ice";
import { createCandidateReader } from "./lines";
import { createCallMetrics } from "./metrics";
import { cancelMessage, missedMessage, ringMessage } from "./pushes";
import { deadlineOf, isOver, type Call } from "./routing/call";
import type { Effect } from "./routing/effects";
import { route, type CallEvent } from "./routing/route";
import { stateForRecipients } from "./routing/views";
import { createCallStore, type Provenance } from "./store";
import { createSwitchboard } from "./switchboard";

export const REVIEW: CallEvent = { type: "review" };

// A lost race means that another step was stored, so this many in a row do not happen by chance.
const MAX_ATTEMPTS = 30;

/**
 * What happens between a step's reading and its commit finds no turn or hold to act on: a device connects, a recipient
 * is removed, a line comes free. A second look this soon after each new turn or hold catches it.
 */
const SECOND_LOOK_MS = 250;

const LOST = Symbol("lost a race");

/** Runs the attempt again, on the new state, for as long as it loses a race. */
export async function untilStored<Result>(attempt: () => Promise<Result | typeof LOST>): Promise<Result> {
  for (let attempts = 0; attempts < MAX_ATTEMPTS; attempts += 1) {
    try {
      const result = await attempt();
      if (result !== LOST) return result;
    } catch (error) {
      if (problemOfDatabaseError(error)?.code !== "conflict") throw error;
    }
  }
  throw new Refusal("unavailable", "The line is too busy. Please try again");
}

/** Takes each call from step to step: read, route, store with a version check, and only then act. */
export function createEngine(platform: Platform) {
  const { db, clock, settings, sockets, tasks, networkTasks } = platform;
  const store = createCallStore(db);
  const switchboard = createSwitchboard(platform);
  const announcer = createAnnouncer(platform);
  const metrics = createCallMetrics(platform.metrics, switchboard.size);
  const readCandidates = createCandidateReader(platform);
  const queues = new Map<string, Promise<unknown>>();
  const timers = new Map<string, Cancel[]>();

  async function decide(call: Call, event: CallEvent) {
    const roster = call.state === "ringing" ? await readCandidates(call) : [];
    const now = clock.now().getTime();
    return route(call, event, {
      now,
      roster,
      ringMs: settings.ringMs,
      relayed: isRelayed(settings),
      newId: randomUUID,
    });
  }

  function clearTimers(callId: string) {
    timers.get(callId)?.forEach((cancel) => cancel());
    timers.delete(callId);
  }

  function setTimers(before: Call, call: Call) {
    clearTimers(call.id);
    if (isOver(call)) return;
    const review = () => advance(call.id, REVIEW);
    const cancels = [tasks.after(Math.max(1, deadlineOf(call) - clock.now().getTime()), review)];
    const begins = call.turn ? call.turn.userId !== before.turn?.userId : call.hold && !before.hold;
    if (begins) cancels.push(networkTasks.after(SECOND_LOOK_MS, review));
    timers.set(call.id, cancels);
  }

  async function offer(userId: string) {
    const callId = await store.oldestHoldingFor(userId);
    if (callId) await advance(callId, REVIEW);
  }

  function perform(effect: Effect, call: Call) {
    const now = clock.now().getTime();
    switch (effect.type) {
      case "pushRing":
        return pushToUsers(platform, [effect.userId], ringMessage(call, effect.endsAt));
      case "pushCancel":
        return pushToUsers(platform, [effect.userId], cancelMessage(call, now));
      case "notifyMissed":
        return pushToUsers(platform, effect.userIds, missedMessage(call, now));
      case "tellState":
        return sockets.tellUsers(effect.userIds, stateForRecipients(call));
      case "offer":
        return effect.userIds.forEach((userId) => void tasks.run(() => offer(userId)));
    }
  }

  async function act(before: Call, call: Call, effects: Effect[]) {
    // Before the caller hears of the end, and can call again.
    if (effects.some(({ type }) => type === "block")) await tasks.run(() => blockCaller(platform, call));
    setTimers(before, call);
    switchboard.publish(before, call);
    for (const effect of effects) perform(effect, call);
    announcer.callChanged(before, call);
    metrics.observe(before, call);
  }

  async function step(callId: string, eventFor: (call: Call) => CallEvent | Promise<CallEvent>) {
    const before = await store.load(callId);
    if (!before) return void clearTimers(callId);
    const { call, effects } = await decide(before, await eventFor(before));
    if (call === before) {
      setTimers(call, call);
      switchboard.tellOwnSockets(call);
    } else if (await store.replace(before, call)) await act(before, call, effects);
    else return LOST;
    return call;
  }

  /** On one server a call's steps take turns, so that they are acted on in the order in which they were stored. */
  function inTurn<Result>(callId: string, run: () => Promise<Result>) {
    const done = queues.get(callId)?.then(run, run) ?? run();
    const leave = () => queues.get(callId) === done && queues.delete(callId);
    queues.set(callId, done);
    done.then(leave, leave);
    return done;
  }

  /** Gives the call as the event leaves it, or undefined if it was over. */
  function advance(callId: string, event: CallEvent | Parameters<typeof step>[1]): Promise<Call | undefined> {
    return inTurn(callId, () => untilStored(() => step(callId, typeof event === "function" ? event : () => event)));
  }

  /** Stores a new call along with its first step. It throws if it loses a race: see `untilStored`. */
  function open(unrouted: Call, event: CallEvent, provenance: Provenance) {
    return inTurn(unrouted.id, async () => {
      const { call, effects } = await decide(unrouted, event);
      await store.insert(call, provenance);
      await act(unrouted, call, effects);
      return call;
    });
  }

  /** Drops the timers of calls that another server has finished or taken on. */
  function clearStaleTimers() {
    for (const callId of timers.keys()) if (!switchboard.known(callId)) clearTimers(callId);
  }

  return { open, advance, clearStaleTimers, store, switchboard, announcer, metrics };
}

export type Engine = ReturnType<typeof createEngine>;
