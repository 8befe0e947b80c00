export type Cancel = () => void;

export interface Clock {
  now(): Date;
  after(delayMs: number, callback: () => unknown): Cancel;
}

export const systemClock: Clock = {
  now: () => new Date(),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
