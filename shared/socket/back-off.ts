import { SECOND } from "../durations";

/** How long to wait before connecting again, after this many failures in a row (1 or more). */
export type BackOff = (failures: number) => number;

/** Doubles up to a ceiling. The jitter keeps a restarted server from meeting all its clients at once. */
export const jitteredBackOff =
  ({ firstMs = SECOND / 2, longestMs = 10 * SECOND, random = Math.random } = {}): BackOff =>
  (failures) =>
    (Math.min(longestMs, firstMs * 2 ** (failures - 1)) * (1 + random())) / 2;
