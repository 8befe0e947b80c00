import { deadlineOf, endsOf, isOver, linesOf, newCall } from "@/server/calls/routing/call";
import { route } from "@/server/calls/routing/route";
import { eventsFor } from "@/server/calls/routing/views";

export const RING_MS = 25_000;
const REVIEW = { type: "review" };
const NO_TURN = { iceServers: [], iceTransportPolicy: "all" };

/** Six people, three units that share them, and the parts of a server that the routing function leaves out. */
export function createWorld(observer) {
  let sequence = 0;
  const newId = () => String((sequence += 1)).padStart(6, "0");
  const newDevice = (isLocal = true) => ({ socketId: newId(), sessionId: newId(), isLocal });
  const people = ["a", "b", "c", "d", "e", "f"].map((userId, index) => ({
    userId,
    devices: [newDevice()],
    lastSeenAt: 0,
    hasPushToken: index % 3 === 0,
  }));
  const entryFor = (person) => ({ person, available: true, inQuietHours: false });
  const units = [people.slice(0, 3), people.slice(2, 6), people.slice(5)].map((members) => members.map(entryFor));
  const calls = new Map();
  const world = { now: 0, people, units, calls, newDevice, entryFor, live, apply, start, reviewAll, passTime };

  function live() {
    return [...calls.values()].filter((call) => !isOver(call));
  }

  function rosterOf(call) {
    const others = live().filter(({ id }) => id !== call.id);
    return units[call.unit.id].map(({ person, ...entry }) => ({
      ...entry,
      ...person,
      displayName: `Name of ${person.userId}`,
      reachable: person.devices.length > 0 || person.hasPushToken || world.now - person.lastSeenAt < 30_000,
      busy: others.some(
        (other) =>
          linesOf(other).includes(person.userId) || (other.id < call.id && other.hold?.userIds.includes(person.userId)),
      ),
    }));
  }

  function apply(callId, event) {
    const before = calls.get(callId);
    const situation = { now: world.now, ringMs: RING_MS, relayed: false, roster: rosterOf(before), newId };
    const { call, effects } = route(before, event, situation);
    // What is stored is JSON, and must come back as it went in.
    calls.set(callId, call === before ? call : JSON.parse(JSON.stringify(call)));
    observer.onStep({ before, call, event, effects, situation });
    if (call === before) return;

    const told = before.version > 0 ? before : undefined;
    for (const socketId of new Set([...before.legs, ...endsOf(call), before.callerEnd].map((end) => end.socketId))) {
      const events = eventsFor(socketId, told, call, { now: world.now, ice: NO_TURN });
      for (const each of events) observer.onEvent(socketId, each, call);
    }
    for (const userId of effects.find(({ type }) => type === "offer")?.userIds ?? []) {
      const oldest = live().find(({ hold }) => hold?.userIds.includes(userId));
      if (oldest) apply(oldest.id, REVIEW);
    }
  }

  function start(unitIndex, member, isLocal) {
    const isFree = member && !live().some((call) => linesOf(call).includes(member.userId));
    const opening = {
      id: newId(),
      requestId: newId(),
      media: "video",
      site: { id: "site", name: "Site" },
      unit: { id: unitIndex, label: "Unit" },
      caller: { kind: "visitorWeb", label: "Visitor" },
      origin: { userId: isFree ? member.userId : null, linkToken: null, blockKey: "key" },
    };
    calls.set(opening.id, newCall(opening, newDevice(isLocal), world.now));
    apply(opening.id, REVIEW);
  }

  function reviewAll() {
    for (const { id } of live()) apply(id, REVIEW);
  }

  /** Fires each deadline at its moment, and nothing else. */
  function passTime(ms) {
    const until = world.now + ms;
    for (let fired = 0; ; fired += 1) {
      if (fired > 1000) throw new Error("A deadline keeps firing");
      const [next] = live().sort((a, b) => deadlineOf(a) - deadlineOf(b));
      if (!next || deadlineOf(next) > until) break;
      world.now = Math.max(world.now, deadlineOf(next));
      apply(next.id, REVIEW);
    }
    world.now = until;
  }

  return world;
}
