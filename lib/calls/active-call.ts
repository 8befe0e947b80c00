import { create } from "zustand";
import type { Standing } from "@shared/access/standing";
import type { IncomingCall } from "@shared/calls/incoming-call";
import type { OutgoingCall } from "@shared/calls/outgoing-call";

export interface Party {
  name: string;
  /** What a visitor typed. Nothing vouches for it. */
  claimedName?: string;
  place: string;
}

export interface Dialled {
  standing: Standing;
  unit: { id: string; label: string };
}

export type ActiveCall = { key: string; party: Party; siteId: string } & (
  | { direction: "incoming"; line: IncomingCall; turnEndsAt: number }
  | { direction: "outgoing"; line: OutgoingCall; dialled: Dialled }
);

interface CallStore {
  /** It stays a moment beyond its end, to say why it ended. */
  call?: ActiveCall;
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
