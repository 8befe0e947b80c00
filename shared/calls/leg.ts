import type { FrameOf } from "../socket/frames";
import type { CallPlatform, TrackKind } from "./rtc";

export type Signal = Omit<FrameOf<"call.signal">, "type" | "callId" | "legId">;
export type Tracks = Partial<Record<TrackKind, MediaStreamTrack>>;

export interface LegOptions extends CallPlatform {
  callId: string;
  legId: string;
  configuration: RTCConfiguration;
  /** What may be sent on this leg at this moment. */
  outgoing(): Tracks;
  /** A description was applied, or the connection's state changed. */
  onChange(): void;
}

const MAX_EARLY_CANDIDATES = 100;

// The order in which congestion control feeds the two, and a ceiling that leaves room for the sound.
const encodings: Record<TrackKind, RTCRtpEncodingParameters> = {
  audio: { priority: "high", networkPriority: "high" },
  video: { priority: "very-low", maxBitrate: 900_000 },
};

/** What both ends of a leg do alike: one peer connection, whose steps run one at a time until it closes. */
export function openLeg({ socket, rtc, callId, legId, configuration, outgoing, onChange }: LegOptions) {
  const connection = rtc.createConnection({ ...configuration, bundlePolicy: "max-bundle" });
  const ranked = new Set<RTCRtpSender>();
  let earlyCandidates: RTCIceCandidateInit[] = [];
  let lastStep: Promise<unknown> = Promise.resolve();
  let closed = false;

  /** A step that fails is dropped. If the call needed it, no sound will flow, and that is reported. */
  function inTurn(step: () => unknown) {
    lastStep = lastStep.then(() => closed || step()).catch(() => {});
  }

  function signal(content: Signal) {
    if (!closed) socket.send({ type: "call.signal", callId, legId, ...content });
  }

  const transceiverOf = (kind: TrackKind) =>
    connection.getTransceivers().find(({ receiver }) => receiver.track?.kind === kind);

  async function rank(kind: TrackKind, sender: RTCRtpSender) {
    const parameters = sender.getParameters();
    if (!parameters.encodings[0]) return;
    ranked.add(sender);
    Object.assign(parameters.encodings[0], encodings[kind]);
    await sender.setParameters(parameters);
  }

  /** Brings what is sent into line with `outgoing`, which needs no negotiation. */
  function sendTracks() {
    for (const kind of ["audio", "video"] as const) {
      inTurn(async () => {
        const sender = transceiverOf(kind)?.sender;
        const track = outgoing()[kind] ?? null;
        if (sender && sender.track !== track) await sender.replaceTrack(track);
        if (sender && !ranked.has(sender)) await rank(kind, sender);
      });
    }
  }

  function addCandidate(candidate: RTCIceCandidateInit) {
    inTurn(() => {
      if (connection.remoteDescription) return connection.addIceCandidate(candidate);
      if (earlyCandidates.length < MAX_EARLY_CANDIDATES) earlyCandidates.push(candidate);
    });
  }

  connection.onicecandidate = ({ candidate }) => candidate && signal({ candidate: candidate.toJSON() });
  connection.onconnectionstatechange = onChange;

  return {
    id: legId,
    connection,
    inTurn,
    signal,
    sendTracks,
    addCandidate,
    transceiverOf,

    async applyRemote(description: RTCSessionDescriptionInit) {
      await connection.setRemoteDescription(description);
      earlyCandidates.forEach(addCandidate);
      earlyCandidates = [];
      if (!closed) onChange();
    },

    sendDescription() {
      const local = connection.localDescription;
      if (local) signal({ description: { type: local.type as "offer" | "answer", sdp: local.sdp } });
    },

    close() {
      closed = true;
      connection.onicecandidate = connection.onconnectionstatechange = null;
      connection.close();
    },
  };
}

export type Leg = ReturnType<typeof openLeg>;
