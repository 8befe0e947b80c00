import { setImmediate as nextTick } from "node:timers/promises";
import { connectSocket } from "@shared/socket/client";
import { manualClock } from "./manual-clock";

/** Time that moves in small steps, with whatever each step set off run to its end. */
export function steppedTimers() {
  const clock = manualClock();
  const pending = new Set();
  return {
    pending,
    after(delayMs, callback) {
      const cancel = clock.after(delayMs, () => pending.delete(cancel) && callback());
      pending.add(cancel);
      return () => void (pending.delete(cancel) && cancel());
    },
    async pass(ms) {
      for (let left = ms; left > 0; left -= 100) {
        await clock.advance(Math.min(left, 100));
        await nextTick();
      }
    },
  };
}

/** The real socket client, with the test in the server's place. */
export async function scriptedSocket(timers, options = {}) {
  const wires = [];
  const server = { wires, frames: [], answersPings: true };
  const deliver = (event) => wires.at(-1).onmessage?.({ data: JSON.stringify(event) });

  function openSocket() {
    const wire = {
      closed: false,
      close: () => (wire.closed = true),
      send(json) {
        const frame = JSON.parse(json);
        if (frame.type === "ping" && server.answersPings) queueMicrotask(() => deliver({ type: "pong" }));
        else server.frames.push(frame);
      },
    };
    wires.push(wire);
    return wire;
  }

  const credentials = async () => ({ token: "token" });
  const socket = connectSocket({ url: "ws://test", credentials, backOff: () => 1000, timers, openSocket, ...options });
  await nextTick();

  Object.assign(server, {
    sent: (type) => server.frames.filter((frame) => frame.type === type),
    async tell(...events) {
      events.forEach(deliver);
      await nextTick();
    },
    admit() {
      wires.at(-1).onopen();
      return server.tell({ type: "ready" });
    },
    drop: () => wires.at(-1).onclose(),
    async reconnect() {
      await timers.pass(1000);
      await server.admit();
    },
  });
  return { socket, server };
}

export const sdpOf = (version, ...kinds) =>
  [`o=- 1 ${version}`, ...kinds.map((kind) => `m=${kind} 9`), "a=setup:actpass"].join("\r\n");

class FakeConnection {
  connectionState = "new";
  localDescription = null;
  remoteDescription = null;
  transceivers = [];
  channels = [];
  candidates = [];
  offers = [];
  /** What the other end is sending, and the share of our sound that it loses. */
  arriving = { sound: false, picture: false, loss: 0 };
  counts = { version: 0, packetsReceived: 0, framesDecoded: 0 };

  constructor(readonly configuration) {}

  addTransceiver(kind, { direction }) {
    const parameters = { encodings: [{}] };
    const sender = {
      track: null,
      replaceTrack: async (track) => void (sender.track = track),
      getParameters: () => parameters,
      setParameters: async () => {},
    };
    this.transceivers.push({ direction, sender, receiver: { track: { kind, enabled: true } } });
  }
  getTransceivers = () => this.transceivers;
  kinds = () => this.transceivers.map(({ receiver }) => receiver.track.kind);
  sending = () => this.transceivers.flatMap(({ sender }) => sender.track?.kind ?? []).sort();
  createDataChannel = () => this.channels.push("application");
  describe = (type) => ({ type, sdp: sdpOf((this.counts.version += 1), ...this.channels, ...this.kinds()) });
  createOffer = async (options) => this.offers.push(options) && this.describe("offer");
  createAnswer = async () => this.describe("answer");
  setLocalDescription = async (description) => void (this.localDescription = description);
  async setRemoteDescription(description) {
    this.remoteDescription = description;
    for (const [, kind] of description.sdp.matchAll(/m=(audio|video)/g)) {
      if (!this.kinds().includes(kind)) this.addTransceiver(kind, { direction: "recvonly" });
    }
  }
  addIceCandidate = async (candidate) => void this.candidates.push(candidate);
  async getStats() {
    const { arriving, counts } = this;
    return [
      { type: "inbound-rtp", kind: "audio", packetsReceived: (counts.packetsReceived += Number(arriving.sound)) },
      { type: "inbound-rtp", kind: "video", framesDecoded: (counts.framesDecoded += Number(arriving.picture)) },
      { type: "remote-inbound-rtp", kind: "audio", fractionLost: arriving.loss },
    ];
  }
  become(state) {
    this.connectionState = state;
    this.onconnectionstatechange?.();
  }
  close = () => void (this.connectionState = "closed");
}

/** WebRTC with no media in it. `faults` maps a kind of device to the name of the error that asking for it gives. */
function fakeRtc({ faults = {}, ...traits } = {}) {
  const rtc = {
    faults,
    connections: [],
    requests: [],
    openTracks: new Set(),
    openStreams: new Set(),
    openDevices: () => [...rtc.openTracks].map(({ kind }) => kind).sort(),
    createConnection: (configuration) => rtc.connections[rtc.connections.push(new FakeConnection(configuration)) - 1],
    createStream(tracks) {
      const stream = { getTracks: () => tracks };
      rtc.openStreams.add(stream);
      return stream;
    },
    async getUserMedia(constraints) {
      const kinds = Object.keys(constraints);
      rtc.requests.push(...kinds);
      await rtc.prompt;
      const fault = kinds.map((kind) => faults[kind]).find(Boolean);
      if (fault) throw new DOMException("Not given", fault);
      const tracks = kinds.map((kind) => ({ kind, enabled: true }));
      for (const track of tracks) rtc.openTracks.add(track);
      return rtc.createStream(tracks);
    },
    releaseTrack: (track) => rtc.openTracks.delete(track),
    releaseStream: (stream) => rtc.openStreams.delete(stream),
    takeStill: async () => "/9j/still",
    ...traits,
  };
  return rtc;
}

/** An online socket, fake WebRTC and stepped time. `leftovers` counts all that a call might leave behind. */
export async function fakeCallPlatform(rtcOptions?) {
  const timers = steppedTimers();
  const rtc = fakeRtc(rtcOptions);
  const { socket, server } = await scriptedSocket(timers);
  await server.admit();

  let listeners = 0;
  const counted = (subscribe) => (listener) => {
    const unsubscribe = subscribe(listener);
    listeners += 1;
    return () => void ((listeners -= 1), unsubscribe());
  };
  socket.listen = counted(socket.listen);
  socket.status.subscribe = counted(socket.status.subscribe);

  const leftovers = () => ({
    listeners,
    // One is the socket's heartbeat.
    timers: timers.pending.size - 1,
    tracks: rtc.openTracks.size,
    streams: rtc.openStreams.size,
    connections: rtc.connections.filter(({ connectionState }) => connectionState !== "closed").length,
  });
  return { platform: { socket, rtc, timers }, server, rtc, timers, leftovers };
}

export const NOTHING = { listeners: 0, timers: 0, tracks: 0, streams: 0, connections: 0 };
