import { limits } from "../limits";
import type { Rtc } from "./rtc";

const STILL_LONG_SIDE = 240;
const STILL_QUALITY = 0.6;

async function takeStill(camera: MediaStream) {
  const video = Object.assign(document.createElement("video"), { muted: true, playsInline: true });
  video.srcObject = camera;
  try {
    await video.play();
    const scale = STILL_LONG_SIDE / Math.max(video.videoWidth, video.videoHeight);
    const size = { width: video.videoWidth * scale, height: video.videoHeight * scale };
    const canvas = Object.assign(document.createElement("canvas"), size);
    canvas.getContext("2d", { willReadFrequently: true })?.drawImage(video, 0, 0, size.width, size.height);
    const jpeg = canvas.toDataURL("image/jpeg", STILL_QUALITY).split("image/jpeg;base64,")[1];
    return jpeg && (jpeg.length * 3) / 4 <= limits.stillBytes ? jpeg : undefined;
  } finally {
    video.srcObject = null;
  }
}

/** For the visitor page and the app's web build. */
export const browserRtc: Rtc = {
  createConnection: (configuration) => new RTCPeerConnection(configuration),
  createStream: (tracks) => new MediaStream(tracks),
  async getUserMedia(constraints) {
    // Browsers hide it from a page that is not on HTTPS.
    if (!navigator.mediaDevices) throw new DOMException("Capture is not offered here", "NotSupportedError");
    return navigator.mediaDevices.getUserMedia(constraints);
  },
  releaseTrack: (track) => track.stop(),
  takeStill,
};
