import type { MicrophoneFault } from "./call-view";
import type { Rtc, TrackKind } from "./rtc";

const constraints = {
  audio: true,
  video: { facingMode: "user", width: 640, height: 480 },
};

const faults: Record<string, MicrophoneFault> = {
  NotFoundError: "missing",
  NotReadableError: "busy",
  AbortError: "busy",
  NotSupportedError: "unsupported",
};

/** The microphone and the camera of one call. Whatever opens after it was closed is closed again at once. */
export function createDevices(rtc: Rtc, onLost: (kind: TrackKind) => void) {
  const tracks: Partial<Record<TrackKind, MediaStreamTrack>> = {};
  const wanted = new Set<TrackKind>();

  function close(...kinds: TrackKind[]) {
    for (const kind of kinds) {
      const track = tracks[kind];
      wanted.delete(kind);
      delete tracks[kind];
      if (!track) continue;
      track.onended = null;
      rtc.releaseTrack(track);
    }
  }

  function keep(kind: TrackKind, track: MediaStreamTrack) {
    tracks[kind] = track;
    track.onended = () => {
      close(kind);
      onLost(kind);
    };
  }

  return {
    tracks,
    close,

    /** Asks once for all these kinds. `tracks` tells which opened; the result tells why any did not. */
    async open(...kinds: TrackKind[]): Promise<MicrophoneFault> {
      for (const kind of kinds) wanted.add(kind);
      try {
        const stream = await rtc.getUserMedia(Object.fromEntries(kinds.map((kind) => [kind, constraints[kind]])));
        for (const track of stream.getTracks()) {
          const kind = track.kind as TrackKind;
          if (wanted.has(kind) && !tracks[kind]) keep(kind, track);
          else rtc.releaseTrack(track);
        }
        rtc.releaseStream?.(stream);
        return "refused";
      } catch (error) {
        return faults[(error as Error).name] ?? "refused";
      }
    },
  };
}
