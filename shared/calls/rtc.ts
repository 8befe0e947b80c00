import type { SocketClient } from "../socket/client";
import type { Timers } from "../timers";

/** WebRTC as a platform provides it. Only what browsers and react-native-webrtc both have is used on what it returns. */
export interface Rtc {
  createConnection(configuration: RTCConfiguration): RTCPeerConnection;
  createStream(tracks: MediaStreamTrack[]): MediaStream;
  /** May resolve with fewer tracks than were asked for. */
  getUserMedia(constraints: MediaStreamConstraints): Promise<MediaStream>;
  /** Closes the microphone or the camera behind a track. */
  releaseTrack(track: MediaStreamTrack): void;
  /** Frees a stream, and leaves its tracks alone. */
  releaseStream?(stream: MediaStream): void;
  /** A small base64 JPEG of what the camera sees. */
  takeStill?(camera: MediaStream): Promise<string | undefined>;
  /** True on an iPhone, where merely agreeing to receive sound opens the microphone. */
  soundOpensMicrophone?: boolean;
}

/** What a call runs on. */
export interface CallPlatform {
  socket: SocketClient;
  rtc: Rtc;
  timers?: Timers;
}

export type TrackKind = "audio" | "video";
