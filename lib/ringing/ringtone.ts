import { createAudioPlayer, type AudioPlayer } from "expo-audio";
import { Vibration } from "react-native";
import chime from "@/assets/sounds/ring.wav";
import { VIBRATION_PATTERN, type Ringer } from "./ringer";

let player: AudioPlayer | undefined;

/** iOS lets no app play the phone's own ringtone, so it plays the bundled chime. */
export const ringtone: Ringer = {
  start() {
    // By default a pause gives up the audio session a moment later, which would silence the call just answered.
    player ??= createAudioPlayer(chime, { keepAudioSessionActive: true });
    player.loop = true;
    player.play();
    Vibration.vibrate(VIBRATION_PATTERN, true);
  },
  stop() {
    Vibration.cancel();
    player?.pause();
    // A player that was sounding when the app left the screen is resumed on its return, paused or not.
    player?.remove();
    player?.release();
    player = undefined;
  },
};
