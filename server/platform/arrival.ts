import type { Clock } from "./clock";

/** When a request or frame reached this server, before it waited for its turn or for the database. */
export interface Arrival {
  at: Date;
  /** On `performance.now()`, which orders events even while the clock is set back or stands still. */
  tick: number;
}

export const arrivalNow = (clock: Clock): Arrival => ({ at: clock.now(), tick: performance.now() });
