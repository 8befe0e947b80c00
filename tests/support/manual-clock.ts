/** The instant `ms` after the clock's present, as a request writes it. */
export const instantIn = (clock, ms) => new Date(clock.now().getTime() + ms).toISOString();

/** A clock that stands still until a test moves it. */
export function manualClock(start = "2027-03-03T12:00:00Z") {
  let now = new Date(start).getTime();
  const timers = new Set();

  async function fireDue() {
    for (;;) {
      const [next] = [...timers].filter(({ at }) => at <= now).sort((a, b) => a.at - b.at);
      if (!next) return;
      timers.delete(next);
      await next.callback();
    }
  }

  return {
    now: () => new Date(now),
    after(delayMs, callback) {
      const timer = { at: now + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Jumps ahead, then runs each timer that came due, in order and to its end. */
    advance(ms) {
      now += ms;
      return fireDue();
    },
    set(instant) {
      now = new Date(instant).getTime();
      return fireDue();
    },
  };
}
