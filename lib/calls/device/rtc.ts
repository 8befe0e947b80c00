import { Camera } from "expo-camera";
import { Platform } from "react-native";
import * as Native from "react-native-webrtc";
import type { Rtc } from "@shared/calls/rtc";

async function mayUseCamera() {
  const { granted } = await Camera.getCameraPermissionsAsync();
  return granted || (await Camera.requestCameraPermissionsAsync()).granted;
}

const nativeRtc = {
  createConnection: (configuration: ConstructorParameters<typeof Native.RTCPeerConnection>[0]) =>
    new Native.RTCPeerConnection(configuration),
  createStream: (tracks: Native.MediaStreamTrack[]) => new Native.MediaStream(tracks),
  /** react-native-webrtc asks for the microphone by itself. With nothing left to open, it rejects. */
  getUserMedia: async ({ audio, video }: Parameters<typeof Native.mediaDevices.getUserMedia>[0]) =>
    Native.mediaDevices.getUserMedia({ audio, video: video && (await mayUseCamera()) && video }),
  releaseTrack(track: Native.MediaStreamTrack) {
    // `stop` alone only disables it, and would leave the camera open.
    track.stop();
    track.release();
  },
  releaseStream: (stream: Native.MediaStream) => stream.release(false),
  soundOpensMicrophone: Platform.OS === "ios",
};

/** The library mirrors the browser's classes under types of its own. */
export const rtc = nativeRtc as unknown as Rtc;
