import type { Problem } from "../api/errors";
import type { Media } from "../sites/types";
import type { CallProgress, CancelReason } from "../socket/events";

/**
 * `starting`: an outgoing call waits for the microphone, then for the server.
 * `connecting`: answered, with no sound from the other side yet.
 */
export type CallPhase = "starting" | "ringing" | "connecting" | "connected" | "ended";

export type Ending =
  | CancelReason
  /** This side hung up. */
  | "hung_up"
  | "no_answer"
  /** The call goes on in a copy of this tab. */
  | "moved"
  /** 30 seconds passed, and sound never came. */
  | "media_failed"
  /** The sound stopped for 30 seconds. */
  | "cut_off"
  /** The server was out of reach for too long. */
  | "offline"
  /** The server would not place the call: see `problem`. */
  | "refused"
  /** The call was never placed: see `microphoneFault`. */
  | "no_microphone";

export type MicrophoneFault = "refused" | "missing" | "busy" | "unsupported";

/** All that a screen shows of a call. */
export interface CallView {
  phase: CallPhase;
  media: Media;
  callId?: string;
  /** Of an outgoing call, from when it has the microphone until it is answered. */
  progress?: CallProgress;
  /** When sound first arrived, in milliseconds since the epoch. */
  connectedAt?: number;

  ending?: Ending;
  problem?: Problem;
  /** With `answered_elsewhere`: a user's id, which may be one's own, and their name. */
  answeredBy?: string;
  answeredByName?: string;

  /** A base64 JPEG of the caller, to show while the picture is not live. */
  still?: string;
  remoteVideo?: MediaStream;
  /** Whether frames are arriving on `remoteVideo`. */
  pictureLive: boolean;
  /** A browser must play it; a phone does so by itself. */
  remoteAudio?: MediaStream;
  localVideo?: MediaStream;

  muted: boolean;
  /** The switch. The camera itself is open only while there is a `localVideo`. */
  cameraOn: boolean;
  /** The camera is missing or was refused, so the call goes on with sound alone. */
  cameraFailed: boolean;
  microphoneFault?: MicrophoneFault;

  /** A socket at either end is away, or the sound has stopped. */
  reconnecting: boolean;
  /** Answered a while ago, and sound has never arrived. */
  mediaFailed: boolean;
  /** This side's picture is held back, to keep the sound. */
  weakLink: boolean;
  gateOpened: boolean;
}
