import InCallManager from "react-native-incall-manager";
import type { Media } from "@shared/sites/types";

export interface AudioRoute {
  /** Whether there is an earpiece to choose over the loudspeaker. */
  canChooseSpeaker: boolean;
  start(media: Media): void;
  play(sound: MediaStream | undefined): void;
  chooseSpeaker(on: boolean): void;
  stop(): void;
}

/** A video call starts on the loudspeaker and an audio call at the ear; a headset takes either. */
export const audioRoute: AudioRoute = {
  canChooseSpeaker: true,
  start: (media) => InCallManager.start({ media }),
  // A phone plays what it receives unasked.
  play() {},
  chooseSpeaker: (on) => InCallManager.setForceSpeakerphoneOn(on),
  stop: () => InCallManager.stop(),
};
