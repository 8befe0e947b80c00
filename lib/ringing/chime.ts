import { createAudioPlayer } from "expo-audio";
import type { Cancel } from "@shared/timers";
import chime from "@/assets/sounds/ring.wav";

/** Plays the bundled chime until cancelled, for an iPhone, which lets no app play its own tones. */
export function loopChime(volume = 1): Cancel {
  // By default a pause gives up the audio session a moment later, which would silence the call just answered.
  const player = createAudioPlayer(chime, { keepAudioSessionActive: true });
  player.loop = true;
  player.volume = volume;
  player.play();
  return () => {
    player.pause();
    // A player that was sounding when the app left the screen is resumed on its return, paused or not.
    player.remove();
    player.release();
  };
}
