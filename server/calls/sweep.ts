import { SECOND } from "@shared/durations";
import type { Platform } from "../platform/platform";
import { serverOfSocket } from "../platform/sockets/client";
import { tellPresentCall } from "./connections";
import { REVIEW, type Engine } from "./engine";
import type { Presence } from "./presence";
import { endsOf, type Call } from "./routing/call";
import { stateForRecipients } from "./routing/views";

export const SWEEP_MS = 2 * SECOND;

/** Makes up for whatever was lost: a dead server's timers, messages on the bus, steps that met a database outage. */
export function createSweep(platform: Platform, engine: Engine, presence: Presence) {
  const { clock, serverId, sockets, tasks } = platform;
  const { store, switchboard } = engine;

  /** One call's failure is logged, and does not keep the others waiting. */
  async function forEach<Item>(items: Item[], work: (item: Item) => Promise<unknown>) {
    for (const item of items) await tasks.run(() => work(item));
  }

  async function catchUp(callId: string) {
    const live = await store.load(callId);
    if (live) return switchboard.tellOwnSockets(live);
    const record = await store.loadRecord(callId);
    const told = switchboard.known(callId);
    if (!told || told.endedAt !== null) return;

    const { state, timeline, answeredBy, answeredByName } = record ?? { ...told, state: "ended" as const };
    const outcome = { state, timeline, answeredBy, answeredByName, endedAt: clock.now().getTime() };
    const call = { ...told, ...outcome, version: Number.MAX_SAFE_INTEGER, turn: null, hold: null, legs: [] };
    switchboard.tellOwnSockets(call);
    for (const { socketId } of told.legs) sockets.local.get(socketId)?.tell(stateForRecipients(call));
  }

  async function catchUpOwnCalls() {
    const told = switchboard.ownCalls();
    const stored = await store.onServers([serverId]);
    const storedIds = new Set(stored.map(({ id }) => id));
    const behind = stored.filter(({ id, version }) => version > (switchboard.known(id)?.version ?? 0));
    await forEach([...behind, ...told.filter(({ id }) => !storedIds.has(id))], ({ id }) => catchUp(id));
  }

  /** Where the call is wrong about which of this server's sockets are open. */
  function socketNews(call: Call) {
    const ours = endsOf(call).filter(({ socketId }) => serverOfSocket(socketId) === serverId);
    const wrong = ours.filter(({ socketId, goneAt }) => sockets.local.has(socketId) !== (goneAt === null));
    const idsWhere = (open: boolean) =>
      wrong.map(({ socketId }) => socketId).filter((id) => sockets.local.has(id) === open);
    return { type: "sockets" as const, gone: idsWhere(false), back: idsWhere(true) };
  }

  const isMistaken = (call: Call) => {
    const { gone, back } = socketNews(call);
    return gone.length + back.length > 0;
  };

  return async function sweep() {
    await tasks.run(() => presence.repair((client) => tellPresentCall(platform, engine, client)));
    await catchUpOwnCalls();
    await forEach(switchboard.ownCalls().filter(isMistaken), ({ id }) => engine.advance(id, socketNews));
    await forEach(await store.dueOrHolding(clock.now()), ({ id }) => engine.advance(id, REVIEW));
    await presence.forgetUnreachable();
    switchboard.forgetOld();
    engine.clearStaleTimers();
  };
}
