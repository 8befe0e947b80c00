import { useCallback } from "react";
import type { VideoViewProps } from "./video-view";

export function VideoView({ stream, still, fit, own }: VideoViewProps) {
  const attach = useCallback(
    (video: HTMLVideoElement | null) => {
      if (video) video.srcObject = stream ?? null;
    },
    [stream],
  );
  const style = { position: "absolute", width: "100%", height: "100%", objectFit: fit } as const;
  return (
    <>
      {/* A video is transparent until its first frame, so the still beneath gives way at that very moment. */}
      {!!still && <img data-testid="call-still" alt="" src={still} decoding="sync" style={style} />}
      {stream && (
        <video
          data-testid={own ? "own-video" : "remote-video"}
          ref={attach}
          autoPlay
          muted
          playsInline
          style={{ ...style, transform: own ? "scaleX(-1)" : undefined }}
        />
      )}
    </>
  );
}
