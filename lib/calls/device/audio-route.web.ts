import { browserRingback } from "@shared/calls/browser-ringback";
import type { AudioRoute } from "./audio-route";

const speaker = Object.assign(document.createElement("audio"), { autoplay: true });
document.body.append(speaker);

// The sound is attached while it rings. In a tab that nobody has used yet, autoplay is refused, and never tried again.
function resume() {
  if (speaker.srcObject && speaker.paused) speaker.play().catch(() => {});
}
for (const gesture of ["click", "keydown"]) addEventListener(gesture, resume, { capture: true });

/** A browser plays through whatever the system has chosen. */
export const audioRoute: AudioRoute = {
  canChooseSpeaker: false,
  start() {},
  play: (sound) => void (speaker.srcObject = sound ?? null),
  ringBack: browserRingback,
  chooseSpeaker() {},
  stop() {},
};
