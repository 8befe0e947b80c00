import { create } from "zustand";
import type { IncomingCall } from "@shared/calls/incoming-call";
import type { OutgoingCall } from "@shared/calls/outgoing-call";
import type { Caller } from "@shared/socket/events";

export interface Party {
  name: string;
  /** What a visitor typed. Nothing vouches for it. */
  claimedName?: string;
  place: string;
}

export interface DialledUnit {
  id: string;
  label: string;
}

/** `key` is an incoming call's id, or an outgoing one's request id. */
export type ActiveCall = { key: string; party: Party; siteId: string } & (
  | { direction: "incoming"; line: IncomingCall; callerKind: Caller["kind"]; turnEndsAt?: number }
  | { direction: "outgoing"; line: OutgoingCall; unit: DialledUnit }
);

interface CallStore {
  /** It stays a moment beyond its end, to say why it ended. */
  call?: ActiveCall;
  /** The key of the latest call, which outlasts its screen. */
  lastKey?: string;
  /** The key of the call that the app found under way when it started, and muted. */
  takenUpKey?: string;
  /** The call has the microphone and the speaker. */
  talking: boolean;
  speakerOn: boolean;
  /** The call whose ring stopped here, and that went on to nobody else. */
  missedCallId?: string;
}

export const useCallStore = create<CallStore>(() => ({ talking: false, speakerOn: false }));

export const closeCallScreen = () => useCallStore.setState({ call: undefined });

export function isInCall() {
  const { call } = useCallStore.getState();
  return call !== undefined && call.line.view.getState().phase !== "ended";
}
