import type { Cancel } from "@shared/timers";

/** Sounds and vibrates until cancelled. `longestMs` is for a platform on which that might never come. */
export type Ringtone = (longestMs: number) => Cancel;

/** Milliseconds of rest and of buzzing, in turn. */
export const VIBRATION_PATTERN = [0, 600, 300, 600, 1500];
