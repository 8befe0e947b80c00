import { Asset } from "expo-asset";
import chimeFile from "@/assets/sounds/ring.wav";
import { useRingObstacles } from "./obstacles";
import { VIBRATION_PATTERN, type Ringer } from "./ringer";

// An audio context, unlike an audio element, says beforehand whether the browser would let it sound.
const context = new AudioContext();
const noteWhetherBlocked = () => useRingObstacles.setState({ soundBlocked: context.state !== "running" });
context.onstatechange = noteWhetherBlocked;
noteWhetherBlocked();

for (const gesture of ["click", "keydown"]) {
  document.addEventListener(gesture, () => context.state === "running" || void context.resume(), { capture: true });
}

let chime: Promise<AudioBuffer> | undefined;
let playing: AudioBufferSourceNode | undefined;

async function loadChime() {
  const response = await fetch(Asset.fromModule(chimeFile).uri);
  return context.decodeAudioData(await response.arrayBuffer());
}

export const ringtone: Ringer = {
  start() {
    if (playing) return;
    const source = (playing = new AudioBufferSourceNode(context, { loop: true }));
    source.connect(context.destination);
    source.start();
    (chime ??= loadChime()).then(
      (buffer) => (source.buffer = buffer),
      () => (chime = undefined),
    );
    if (context.state === "running") navigator.vibrate?.(VIBRATION_PATTERN.slice(1));
  },
  stop() {
    if (!playing) return;
    playing.stop();
    playing.disconnect();
    playing = undefined;
    if (context.state === "running") navigator.vibrate?.(0);
  },
};
