import { Image, StyleSheet } from "react-native";
import { RTCView, type MediaStream as NativeStream } from "react-native-webrtc";

export interface VideoViewProps {
  stream?: MediaStream;
  /** An image's address, shown in place of a stream that has no frames yet. */
  still?: string;
  fit: "cover" | "contain";
  /** One's own camera: mirrored, and above the other picture. */
  own?: boolean;
}

export function VideoView({ stream, still, fit, own }: VideoViewProps) {
  return (
    <>
      {stream && (
        <RTCView
          testID={own ? "own-video" : "remote-video"}
          streamURL={(stream as unknown as NativeStream).toURL()}
          objectFit={fit}
          mirror={own}
          zOrder={own ? 1 : 0}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!!still && (
        <Image
          testID="call-still"
          source={{ uri: still }}
          resizeMode={fit}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
