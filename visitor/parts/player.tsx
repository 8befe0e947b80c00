/** @jsxImportSource preact */
import { useLayoutEffect, useRef, useState } from "preact/hooks";
import { texts } from "../texts";

/** A browser may refuse to play until it is tapped, and pauses what it plays while the page is hidden. */
function usePlayback<Element extends HTMLMediaElement>(stream: MediaStream) {
  const ref = useRef<Element>(null);
  const [blocked, setBlocked] = useState(false);

  const play = () =>
    ref.current?.play().then(
      () => setBlocked(false),
      (error: Error) => setBlocked(error.name === "NotAllowedError"),
    );

  useLayoutEffect(() => {
    if (ref.current) ref.current.srcObject = stream;
    void play();
    document.addEventListener("visibilitychange", play);
    return () => document.removeEventListener("visibilitychange", play);
  }, [stream]);

  return { ref, blocked, play };
}

export function Picture({ stream, place }: { stream: MediaStream; place: "remote" | "self" }) {
  const { ref } = usePlayback<HTMLVideoElement>(stream);
  return <video ref={ref} class={place} autoplay muted playsinline aria-hidden="true" />;
}

export function Sound({ stream }: { stream: MediaStream }) {
  const { ref, blocked, play } = usePlayback<HTMLAudioElement>(stream);
  return (
    <>
      <audio ref={ref} autoplay />
      {blocked && (
        <button class="solid" onClick={play}>
          {texts.call.playSound}
        </button>
      )}
    </>
  );
}
