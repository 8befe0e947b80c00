import { MINUTE, SECOND } from "../durations";

export const LONGEST_CALL_MS = 30 * MINUTE;

export const minutesAndSeconds = (ms: number) => ({
  minutes: Math.floor(ms / MINUTE),
  seconds: Math.floor((ms % MINUTE) / SECOND),
});

/** "1:05" */
export function timerText(ms: number) {
  const { minutes, seconds } = minutesAndSeconds(Math.max(ms, 0));
  return `${minutes}:${String(seconds).padStart(2, "0")}`;
}
