export type Cancel = () => void;

/** The passing of time on a client, handed in so that tests can move it. */
export interface Timers {
  after(delayMs: number, callback: () => unknown): Cancel;
}

export const systemTimers: Timers = {
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
