// As much of react-native-webrtc as a call's screens touch. No media flows: real calls are tested in Chromium.

export const rig = {
  /** The microphones and cameras that have not been released. */
  openDevices: new Set(),
  /** Whether the statistics report sound arriving. */
  soundArrives: false,
};

function openDevice(kind) {
  const track = { kind, enabled: true, stop() {}, release: () => rig.openDevices.delete(track) };
  rig.openDevices.add(track);
  return track;
}

export class MediaStream {
  constructor(tracks) {
    this.tracks = new Set(tracks);
  }
  getTracks = () => [...this.tracks];
  removeTrack = (track) => this.tracks.delete(track);
  toURL = () => "stream";
  release() {
    // What Android's library does.
    if (this.getTracks().some((track) => !rig.openDevices.has(track))) throw new Error("The track has been disposed");
  }
}

export class RTCPeerConnection {
  packetsReceived = 0;
  getTransceivers = () => [];
  async getStats() {
    if (rig.soundArrives) this.packetsReceived += 50;
    return [{ type: "inbound-rtp", kind: "audio", packetsReceived: this.packetsReceived }];
  }
  close() {}
}

export const mediaDevices = {
  getUserMedia: jest.fn(
    async (wanted) => new MediaStream(["audio", "video"].filter((kind) => wanted[kind]).map(openDevice)),
  ),
};

export const RTCView = "RTCView";
