import InCallManager from "react-native-incall-manager";
import { SECOND } from "@shared/durations";
import { VIBRATION_PATTERN, type Ringtone } from "./ringer";

const ROUND = VIBRATION_PATTERN.slice(1);
const ROUND_MS = ROUND.reduce((sum, ms) => sum + ms);

/** The library plays a pattern once. */
const vibrationLasting = (ms: number) => [0, ...Array.from({ length: Math.ceil(ms / ROUND_MS) }, () => ROUND).flat()];

/** The phone's own ringtone, at its ring volume, which also obeys its silent and vibrate modes. */
export const playRingtone: Ringtone = (longestMs) => {
  // Off screen the app's timers may stand still, so a ring that loses its socket is ended by the phone's own.
  const seconds = Math.max(1, Math.ceil(longestMs / SECOND));
  InCallManager.startRingtone("_DEFAULT_", vibrationLasting(longestMs), "default", seconds);
  return () => InCallManager.stopRingtone();
};
