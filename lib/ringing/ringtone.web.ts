import { Asset } from "expo-asset";
import chimeFile from "@/assets/sounds/ring.wav";
import { onEveryGesture } from "./gestures.web";
import { useRingObstacles } from "./obstacles";
import { VIBRATION_PATTERN, type Ringtone } from "./ringer";

// An audio context, unlike an audio element, says beforehand whether the browser would let it sound.
const context = new AudioContext();
const noteWhetherBlocked = () => useRingObstacles.setState({ soundBlocked: context.state !== "running" });
context.onstatechange = noteWhetherBlocked;
noteWhetherBlocked();

onEveryGesture(() => context.state === "running" || void context.resume());

async function fetchChime() {
  const response = await fetch(Asset.fromModule(chimeFile).uri);
  return context.decodeAudioData(await response.arrayBuffer());
}

// Fetched ahead of the first ring, and again at each ring for as long as that fails.
let chime = fetchChime().catch(() => undefined);

function vibrate(pattern: number[]) {
  if (context.state === "running") navigator.vibrate?.(pattern);
}

export const playRingtone: Ringtone = () => {
  let source: AudioBufferSourceNode | undefined;
  let stopped = false;
  chime = chime.then((buffer) => buffer ?? fetchChime()).catch(() => undefined);
  void chime.then((buffer) => {
    if (!buffer || stopped) return;
    source = new AudioBufferSourceNode(context, { buffer, loop: true });
    source.connect(context.destination);
    source.start();
  });
  vibrate(VIBRATION_PATTERN.slice(1));

  return () => {
    stopped = true;
    source?.stop();
    vibrate([]);
  };
};
