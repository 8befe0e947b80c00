import { Vibration } from "react-native";
import { loopChime } from "./chime";
import { VIBRATION_PATTERN, type Ringtone } from "./ringer";

export const playRingtone: Ringtone = () => {
  const stopChime = loopChime();
  Vibration.vibrate(VIBRATION_PATTERN, true);
  return () => {
    Vibration.cancel();
    stopChime();
  };
};
