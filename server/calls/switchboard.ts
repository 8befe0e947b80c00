import { SECOND } from "@shared/durations";
import type { FrameOf } from "@shared/socket/frames";
import { channel } from "../platform/bus/bus";
import type { Platform } from "../platform/platform";
import { createLimiters } from "../platform/rate-limits";
import type { Client } from "../platform/sockets/client";
import { iceSettingsFor } from "./ice";
import { answeredLegOf, endsOf, hasSocket, isOver, type Call } from "./routing/call";
import { eventsFor } from "./routing/views";
import { pathOf } from "./signals";
import { serversOf } from "./store";

const callChanged = channel<Call>("calls.changed");

/** Long enough for an older version, sent by another server, to arrive and be known as old. */
const REMEMBERED_MS = 10 * SECOND;
const MAX_HELD_PER_LEG = 200;

interface HeldSignal {
  signal: FrameOf<"call.signal">;
  fromCaller: boolean;
}

interface Entry {
  call: Call;
  toldAt: number;
  /** What would connect a leg that must wait for Answer. */
  held: HeldSignal[];
}

/** The version of each call that this server's sockets were last told. It also steers signals, with no database. */
export function createSwitchboard({ bus, serverId, sockets, settings, clock }: Platform) {
  const entries = new Map<string, Entry>();
  // Without it a caller could send more than a slow phone reads, and have that phone's socket dropped.
  const signalBytes = createLimiters(settings)({
    name: "signals",
    times: 512 * 1024,
    seconds: 10,
    message: "A call may send one device at most 512 KB of signals in 10 seconds",
  });
  // Apart from the entries, most of which are over, since every socket that closes looks through these.
  const ownCalls = new Map<string, Call>();

  function tellSocket(client: Client, told: Call | undefined, call: Call) {
    const telling = { now: clock.now().getTime(), ice: iceSettingsFor(settings, call) };
    for (const event of eventsFor(client.id, told, call, telling)) client.tell(event);
  }

  /** Brings this server's sockets up to the given version, unless they have heard a later one. */
  function tellOwnSockets(call: Call) {
    const { call: told, held = [] } = entries.get(call.id) ?? {};
    if (told && told.version >= call.version) return;
    const waiting = held.filter(({ signal }) => call.legs.some(({ id }) => id === signal.legId));
    entries.set(call.id, { call, toldAt: clock.now().getTime(), held: call.turn ? waiting : [] });
    if (!isOver(call) && serversOf(call).includes(serverId)) ownCalls.set(call.id, call);
    else ownCalls.delete(call.id);

    const ends = [...(told?.legs ?? []), ...endsOf(call), ...(told ? [told.callerEnd] : [])];
    for (const socketId of new Set(ends.map((end) => end.socketId))) {
      const client = sockets.local.get(socketId);
      if (client) tellSocket(client, told, call);
    }
    const answered = answeredLegOf(call);
    if (!answered) return;
    for (const { signal, fromCaller } of waiting) {
      sockets.tellSocket((fromCaller ? answered : call.callerEnd).socketId, signal);
    }
  }

  bus.subscribe(callChanged, tellOwnSockets);

  return {
    tellOwnSockets,
    /** Devices' servers come before the caller's, so that a ring is never overtaken by the caller's offer. */
    publish(before: Call, call: Call) {
      for (const server of serversOf(call, before)) if (server !== serverId) bus.publish(callChanged, call, server);
      tellOwnSockets(call);
    },
    /** Tells a socket the whole of a call again. */
    retell: (client: Client, call: Call) => tellSocket(client, undefined, entries.get(call.id)?.call ?? call),

    async relay(client: Client, signal: FrameOf<"call.signal">) {
      const addressee = pathOf(entries.get(signal.callId)?.call, client.id, signal)?.socketId;
      if (!addressee) return;
      await signalBytes.take(`${signal.callId} ${addressee}`, JSON.stringify(signal).length);

      // Looked up again: had the call been answered meanwhile, a signal that is held now would never leave.
      const entry = entries.get(signal.callId);
      const path = pathOf(entry?.call, client.id, signal);
      if (!entry || !path) return;
      if (!path.afterAnswer) return sockets.tellSocket(path.socketId, signal);
      const heldForLeg = entry.held.filter((each) => each.signal.legId === signal.legId);
      if (heldForLeg.length < MAX_HELD_PER_LEG) entry.held.push({ signal, fromCaller: path.fromCaller });
    },

    /** The calls under way in which this server's sockets take part. */
    ownCalls: () => [...ownCalls.values()],
    callsOf: (socketId: string) => [...ownCalls.values()].filter((call) => hasSocket(call, socketId)),
    known: (callId: string) => entries.get(callId)?.call,
    forgetOld() {
      const before = clock.now().getTime() - REMEMBERED_MS;
      for (const [id, { toldAt }] of entries) if (toldAt <= before && !ownCalls.has(id)) entries.delete(id);
    },
    size: () => entries.size,
  };
}
