import { Camera } from "expo-camera";
import { Platform } from "react-native";
import * as Native from "react-native-webrtc";
import type { Rtc } from "@shared/calls/rtc";

async function mayUseCamera() {
  const { granted } = await Camera.getCameraPermissionsAsync();
  return granted || (await Camera.requestCameraPermissionsAsync()).granted;
}

const liveStreams = new Set<Native.MediaStream>();

function counted(stream: Native.MediaStream) {
  liveStreams.add(stream);
  return stream;
}

const nativeRtc = {
  createConnection: (configuration: ConstructorParameters<typeof Native.RTCPeerConnection>[0]) =>
    new Native.RTCPeerConnection(configuration),
  createStream: (tracks: Native.MediaStreamTrack[]) => counted(new Native.MediaStream(tracks)),
  /** react-native-webrtc asks for the microphone by itself. With nothing left to open, it rejects. */
  getUserMedia: async ({ audio, video }: Parameters<typeof Native.mediaDevices.getUserMedia>[0]) =>
    counted(await Native.mediaDevices.getUserMedia({ audio, video: video && (await mayUseCamera()) && video })),
  releaseTrack(track: Native.MediaStreamTrack) {
    // Android crashes on freeing a stream that still holds a freed track.
    liveStreams.forEach((stream) => stream.removeTrack(track));
    // `stop` alone only disables it, and would leave the camera open.
    track.stop();
    track.release();
  },
  releaseStream(stream: Native.MediaStream) {
    liveStreams.delete(stream);
    stream.release(false);
  },
  soundOpensMicrophone: Platform.OS === "ios",
};

/** The library mirrors the browser's classes under types of its own. */
export const rtc = nativeRtc as unknown as Rtc;
