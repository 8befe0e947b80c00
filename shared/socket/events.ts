import type { Alert } from "../alerts/api";
import type { Problem } from "../api/errors";
import type { callerKinds, callStates } from "../calls/api";
import type { gateResults } from "../gates/api";
import type { Media } from "../sites/types";
import type { ClientFrame, FrameOf } from "./frames";

interface IceServer {
  urls: string | string[];
  username?: string;
  credential?: string;
}

export interface IceSettings {
  iceServers: IceServer[];
  iceTransportPolicy: "all" | "relay";
}

export type CallState = (typeof callStates)[number];
export type CallProgress = "calling" | "next" | "holding";
export type CancelReason = "answered_elsewhere" | "timeout" | "declined" | "ended" | "removed";
export type GateResult = (typeof gateResults)[number];

export interface Caller {
  kind: (typeof callerKinds)[number];
  /** What the server vouches for: a unit, a room and its guest, an invitation's name, or "Visitor". */
  label: string;
  /** What a visitor typed. Nothing vouches for it. */
  claimedName?: string;
}

/** A kind of record that the app keeps. It is the first part of the key of every query for it. */
export type Topic =
  | "me"
  | "sites"
  | "units"
  | "people"
  | "recipients"
  | "qr-codes"
  | "calls"
  | "access-points"
  | "permissions"
  | "invitations"
  | "stays"
  | "alerts"
  | "subscriptions";

/** Who calls, and which unit of which site. */
interface CallHeading {
  callId: string;
  caller: Caller;
  media: Media;
  site: { id: string; name: string };
  unit: { id: string; label: string };
}

/** What the server sends on `/ws`. */
export type ServerEvent =
  | { type: "ready" }
  | { type: "pong" }
  | { type: "changed"; topics: Topic[] }
  | ({
      type: "call.ring";
      /** Sent again for the same call with another `legId`, it replaces the leg and is not a second ring. */
      legId: string;
      remainingMs: number;
      /** Whether this leg may connect before Answer. If not, the recipient holds its description until then. */
      preview: boolean;
    } & CallHeading &
      IceSettings)
  /** To a new socket of the sign-in that placed (`requestId`) or answered (`legId`) a call under way. */
  | ({ type: "call.current" } & CallHeading & ({ requestId: string } | { legId: string }))
  | {
      type: "call.leg";
      callId: string;
      legId: string;
      open: boolean;
      iceServers: IceServer[];
      /** Whether this leg may connect before Answer. */
      preview?: boolean;
      /** The recipient is back on a new socket, and the caller restarts ICE. */
      restart?: boolean;
    }
  | {
      type: "call.cancelled";
      callId: string;
      reason: CancelReason;
      /** With `answered_elsewhere`. */
      answeredBy?: string;
      answeredByName?: string;
    }
  | ({
      type: "call.state";
      callId: string;
      state: CallState;
      media: Media;
      /** To the caller alone. */
      requestId?: string;
      progress?: CallProgress;
      /** The answered leg. A new one, with ICE settings, follows either side's reload. */
      legId?: string;
      /** To recipients alone. */
      answeredBy?: string;
      answeredByName?: string;
    } & Partial<IceSettings>)
  | FrameOf<"call.signal">
  /** The other party's socket went away, or came back. */
  | { type: "call.peer"; callId: string; connected: boolean }
  /** To a caller's socket: another has sent the same `call.start`, and has the call now. */
  | { type: "call.moved"; callId: string }
  /** To the caller: the person who answered opened a gate. */
  | { type: "call.gateOpened"; callId: string }
  | { type: "gate.result"; accessPointId: string; result: GateResult }
  | { type: "alert"; alert: Alert }
  | ({
      type: "error";
      /** The refused frame's type, and the ids that it carried. */
      frame?: ClientFrame["type"];
      requestId?: string;
      callId?: string;
      accessPointId?: string;
    } & Problem);

export type EventOf<Type extends ServerEvent["type"]> = Extract<ServerEvent, { type: Type }>;
