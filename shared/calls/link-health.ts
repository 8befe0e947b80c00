import { SECOND } from "../durations";
import type { MediaSample } from "./media-watch";

const STALLED_MS = 2 * SECOND;
const FAILED_MS = 10 * SECOND;
const GIVE_UP_MS = 30 * SECOND;
const RESTART_EVERY_MS = 4 * SECOND;
const HEAVY_LOSS = 0.12;
const RECOVERY_MS = 8 * SECOND;

/** Judges a call's media from its samples. Silence counts only once the call is answered. */
export function createLinkHealth() {
  let silentMs = 0;
  let frozenMs = Infinity;
  let clearMs = Infinity;

  return ({ sound, picture, soundLoss, elapsedMs }: MediaSample, answered: boolean) => {
    const restartsBefore = Math.floor(silentMs / RESTART_EVERY_MS);
    silentMs = sound || !answered ? 0 : silentMs + elapsedMs;
    frozenMs = picture ? 0 : frozenMs + elapsedMs;
    clearMs = soundLoss >= HEAVY_LOSS ? 0 : clearMs + elapsedMs;
    return {
      pictureLive: frozenMs < STALLED_MS,
      weakLink: clearMs < RECOVERY_MS,
      stalled: silentMs >= STALLED_MS,
      needsRestart: Math.floor(silentMs / RESTART_EVERY_MS) > restartsBefore,
      failed: silentMs >= FAILED_MS,
      hopeless: silentMs >= GIVE_UP_MS,
    };
  };
}
