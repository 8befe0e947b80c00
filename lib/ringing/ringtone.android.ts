import InCallManager from "react-native-incall-manager";
import { VIBRATION_PATTERN, type Ringer } from "./ringer";

const UNTIL_STOPPED = -1;

/** The phone's own ringtone, at its ring volume, which also obeys its silent and vibrate modes. */
export const ringtone: Ringer = {
  start: () => InCallManager.startRingtone("_DEFAULT_", VIBRATION_PATTERN, "default", UNTIL_STOPPED),
  stop: () => InCallManager.stopRingtone(),
};
