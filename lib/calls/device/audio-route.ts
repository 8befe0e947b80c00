import { Platform } from "react-native";
import InCallManager from "react-native-incall-manager";
import type { Media } from "@shared/sites/types";
import type { Cancel } from "@shared/timers";
import { loopChime } from "../../ringing/chime";

export interface AudioRoute {
  /** Whether there is an earpiece to choose over the loudspeaker. */
  canChooseSpeaker: boolean;
  start(media: Media): void;
  play(sound: MediaStream | undefined): void;
  /** Lets a caller hear that it rings. */
  ringBack(): Cancel;
  chooseSpeaker(on: boolean): void;
  stop(): void;
}

const RINGBACK_VOLUME = 0.3;

/** A video call starts on the loudspeaker and an audio call at the ear; a headset takes either. */
export const audioRoute: AudioRoute = {
  canChooseSpeaker: true,
  start: (media) => InCallManager.start({ media }),
  // A phone plays what it receives unasked.
  play() {},
  ringBack() {
    // On iOS the library would play one of Apple's own sound files, which the App Store may refuse.
    if (Platform.OS === "ios") return loopChime(RINGBACK_VOLUME);
    InCallManager.startRingback("_DTMF_");
    return () => InCallManager.stopRingback();
  },
  chooseSpeaker: (on) => InCallManager.setForceSpeakerphoneOn(on),
  stop: () => InCallManager.stop(),
};
