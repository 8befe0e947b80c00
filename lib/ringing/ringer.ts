export interface Ringer {
  /** `longestMs` is for a platform on which `stop` might never come. */
  start(longestMs: number): void;
  stop(): void;
}

/** Milliseconds of rest and of buzzing, in turn. */
export const VIBRATION_PATTERN = [0, 600, 300, 600, 1500];
