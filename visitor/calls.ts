import { browserRtc } from "@shared/calls/browser-rtc";
import { LONGEST_CALL_MS } from "@shared/calls/length";
import { placeCall, type CallRequest, type OutgoingCall } from "@shared/calls/outgoing-call";
import type { SocketClient } from "@shared/socket/client";
import { linkToken, type Unit } from "./link";

export type VisitorCall = OutgoingCall & { unit: Unit };

/** What a reload needs in order to carry on with the same call. */
interface KeptCall extends Pick<CallRequest, "requestId" | "callerName" | "cameraOn"> {
  unit: Unit;
  muted?: boolean;
  keptAt?: number;
}

const storageKey = `call:${linkToken}`;

/** Storage throws where the visitor has blocked it, and then a reload merely loses the call. */
function withStorage<Result>(work: (storage: Storage) => Result) {
  try {
    return work(sessionStorage);
  } catch {
    return undefined;
  }
}

function place(socket: SocketClient, kept: KeptCall, fresh?: boolean): VisitorCall {
  const { unit, requestId, callerName } = kept;
  const request = { unitId: unit.id, media: unit.media, requestId, callerName, cameraOn: kept.cameraOn, fresh };
  const call = placeCall({ socket, rtc: browserRtc }, request);
  call.setMuted(kept.muted ?? false);
  call.view.subscribe(({ callId, phase, muted, cameraOn }) =>
    withStorage((storage) => {
      if (phase === "ended") storage.removeItem(storageKey);
      // Kept only once the server knows the call, so that loading the page can never start one.
      else if (callId) storage.setItem(storageKey, JSON.stringify({ ...kept, muted, cameraOn, keptAt: Date.now() }));
    }),
  );
  return { ...call, unit };
}

export const startCall = (socket: SocketClient, unit: Unit, name: string) =>
  place(socket, { unit, requestId: crypto.randomUUID(), callerName: name.trim() || undefined });

export function resumeCall(socket: SocketClient) {
  const kept = withStorage((storage) => JSON.parse(storage.getItem(storageKey) ?? "null") as KeptCall | null);
  return kept?.keptAt && Date.now() - kept.keptAt < LONGEST_CALL_MS ? place(socket, kept, true) : undefined;
}
