import { SECOND } from "../durations";
import type { Cancel, Timers } from "../timers";

export interface MediaSample {
  /** Whether any arrived since the last sample. */
  sound: boolean;
  picture: boolean;
  /** The share of this side's sound that the other side reports lost. */
  soundLoss: number;
  /** How long since the last sample. */
  elapsedMs: number;
}

const EAGER_INTERVAL_MS = 100;
const EAGER_SAMPLES = 30;

async function count(connection: RTCPeerConnection | undefined) {
  const counts = { connection, packets: 0, frames: 0, soundLoss: 0 };
  const report = await connection?.getStats().catch(() => undefined);
  report?.forEach(({ type, kind, packetsReceived = 0, framesDecoded = 0, fractionLost = 0 }) => {
    if (type === "inbound-rtp" && kind === "audio") counts.packets += packetsReceived;
    if (type === "inbound-rtp" && kind === "video") counts.frames += framesDecoded;
    if (type === "remote-inbound-rtp" && kind === "audio") counts.soundLoss = fractionLost;
  });
  return counts;
}

/**
 * Reads from the statistics what really arrives: a connection can be "connected" and carry nothing.
 * It looks once a second, and more often for a short while after `expect`, until `onSample` returns true.
 */
export function watchMedia(
  timers: Timers,
  current: () => RTCPeerConnection | undefined,
  onSample: (sample: MediaSample) => boolean,
) {
  let last: Awaited<ReturnType<typeof count>> | undefined;
  let cancel: Cancel | undefined;
  let eagerSamples = 0;
  let stopped = false;

  function schedule() {
    const elapsedMs = eagerSamples-- > 0 ? EAGER_INTERVAL_MS : SECOND;
    cancel?.();
    if (stopped) return;
    cancel = timers.after(elapsedMs, async () => {
      const now = await count(current());
      if (stopped) return;
      const before = last?.connection === now.connection ? last : undefined;
      last = now;
      const sound = now.packets > (before?.packets ?? 0);
      const picture = now.frames > (before?.frames ?? 0);
      if (onSample({ sound, picture, soundLoss: now.soundLoss, elapsedMs })) eagerSamples = 0;
      schedule();
    });
  }

  return {
    expect() {
      eagerSamples = EAGER_SAMPLES;
      schedule();
    },
    stop() {
      stopped = true;
      cancel?.();
    },
  };
}
