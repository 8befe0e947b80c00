import { browserRingback } from "@shared/calls/browser-ringback";
import { onEveryGesture } from "../../ringing/gestures.web";
import type { AudioRoute } from "./audio-route";

const speaker = Object.assign(document.createElement("audio"), { autoplay: true });
document.body.append(speaker);

// The sound is attached while it rings. In a tab that nobody has used yet, autoplay is refused, and never tried again.
onEveryGesture(() => {
  if (speaker.srcObject && speaker.paused) speaker.play().catch(() => {});
});

/** A browser plays through whatever the system has chosen. */
export const audioRoute: AudioRoute = {
  canChooseSpeaker: false,
  start() {},
  play: (sound) => void (speaker.srcObject = sound ?? null),
  ringBack: browserRingback,
  chooseSpeaker() {},
  stop() {},
};
