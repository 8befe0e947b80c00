import { browserRingback } from "@shared/calls/browser-ringback";
import type { AudioRoute } from "./audio-route";

const speaker = Object.assign(document.createElement("audio"), { autoplay: true });
document.body.append(speaker);

/** A browser plays through whatever the system has chosen. */
export const audioRoute: AudioRoute = {
  canChooseSpeaker: false,
  start() {},
  play: (sound) => void (speaker.srcObject = sound ?? null),
  ringBack: browserRingback,
  chooseSpeaker() {},
  stop() {},
};
