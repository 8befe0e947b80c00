import type { Cancel } from "@shared/timers";

/** Draws the eye to a browser tab until cancelled. A phone has none. */
export const flashTitle =
  (_text: string): Cancel =>
  () => {};
