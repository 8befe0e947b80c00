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

async function fetchChime() {
  const response = await fetch(Asset.fromModule(chimeFile).uri);
  return context.decodeAudioData(await response.arrayBuffer());
}

// Fetched ahead of the first ring, and again at each ring for as long as that fails.
let chime = fetchChime().catch(() => undefined);
let playing: AudioBufferSourceNode | undefined;

async function play(source: AudioBufferSourceNode) {
  chime = chime.then((buffer) => buffer ?? fetchChime()).catch(() => undefined);
  const buffer = await chime;
  if (!buffer || playing !== source) return;
  source.buffer = buffer;
  source.connect(context.destination);
  source.start();
}

export const ringtone: Ringer = {
  start() {
    if (playing) return;
    playing = new AudioBufferSourceNode(context, { loop: true });
    void play(playing);
    if (context.state === "running") navigator.vibrate?.(VIBRATION_PATTERN.slice(1));
  },
  stop() {
    // One that has no buffer yet has not been started.
    if (playing?.buffer) playing.stop();
    playing = undefined;
    if (context.state === "running") navigator.vibrate?.(0);
  },
};
