import type { Platform } from "../platform/platform";
import type { Client } from "../platform/sockets/client";
import { deviceOf, userIdOf } from "./callers";
import { REVIEW, type Engine } from "./engine";
import { hasLostAccess } from "./entitlement";
import { iceSettingsFor } from "./ice";
import { answeredLegOf, hasSocket, type Call } from "./routing/call";
import type { CallEvent } from "./routing/route";
import { headingOf, stateForRecipients } from "./routing/views";

/** The event, unless a party has lost the right to the call, which then ends. */
export const unlessRevoked =
  (platform: Platform, event: CallEvent) =>
  async (call: Call): Promise<CallEvent> =>
    (await hasLostAccess(platform, call)) ? { type: "refuse", reason: "accessEnded" } : event;

/** A device that connects during its owner's turn joins the ring; one whose owner is in a call learns of it. */
export async function tellPresentCall(platform: Platform, engine: Engine, client: Client) {
  const userId = userIdOf(client);
  const found = userId && (await engine.store.loadFor(userId));
  const call = found && found.turn?.userId === userId ? await engine.advance(found.id, REVIEW) : found;
  if (!call || hasSocket(call, client.id)) return;

  const { sessionId } = deviceOf(client);
  const current = { type: "call.current", ...headingOf(call) } as const;
  if (call.callerEnd.sessionId === sessionId) return client.tell({ ...current, requestId: call.requestId });

  const leg = answeredLegOf(call);
  if (!leg || call.answeredBy !== userId) return;
  const answeredHere = leg.sessionId === sessionId;
  // The caller may have reloaded while this device was away.
  const ice = answeredHere && leg.formerIds.length > 0 && iceSettingsFor(platform.settings, call);
  client.tell({ ...stateForRecipients(call), legId: leg.id, ...ice });
  if (answeredHere) client.tell({ ...current, legId: leg.id });
}

/** A sign-out and a revoked link both show as a socket that closes. */
export async function leaveCalls(platform: Platform, engine: Engine, { id }: Client) {
  for (const call of engine.switchboard.callsOf(id)) {
    await engine.advance(call.id, unlessRevoked(platform, { type: "sockets", gone: [id], back: [] }));
  }
}
