import { SECOND } from "../durations";
import type { Cancel } from "../timers";

const PITCH_HZ = 425;
const VOLUME = 0.15;
const FIRST_AFTER_MS = SECOND;
const EVERY_MS = 4 * SECOND;

/** The tone that tells a caller, who may not be looking, that it rings. It leaves the first second to the picture. */
export function browserRingback(): Cancel {
  let context: AudioContext | undefined;
  let timer = setTimeout(function beep() {
    context ??= new AudioContext();
    const tone = new OscillatorNode(context, { frequency: PITCH_HZ });
    tone.connect(new GainNode(context, { gain: VOLUME })).connect(context.destination);
    tone.start();
    tone.stop(context.currentTime + 1);
    timer = setTimeout(beep, EVERY_MS);
  }, FIRST_AFTER_MS);

  return () => {
    clearTimeout(timer);
    void context?.close();
  };
}
