import type { Cancel, Clock } from "./clock";
import type { Log } from "./log";

type Task = () => unknown;

/** Work that no request waits for. Its failures are logged, and stopping cancels what is due and awaits what runs. */
export function createTasks(clock: Clock, log: Log) {
  const running = new Set<Promise<void>>();
  const timers = new Set<Cancel>();
  let stopped = false;

  function run(task: Task): Promise<void> {
    const done = (async () => void (await task()))()
      .catch((error: unknown) => log.error({ err: error }, "background task failed"))
      .finally(() => running.delete(done));
    running.add(done);
    return done;
  }

  function after(delayMs: number, task: Task): Cancel {
    if (stopped) return () => {};
    const cancelTimer = clock.after(delayMs, () => {
      timers.delete(cancelTimer);
      return run(task);
    });
    timers.add(cancelTimer);
    return () => {
      timers.delete(cancelTimer);
      cancelTimer();
    };
  }

  /** The next round is timed from the end of the last, so rounds never overlap. */
  function every(intervalMs: number, task: Task) {
    after(intervalMs, async () => {
      await run(task);
      every(intervalMs, task);
    });
  }

  async function settled() {
    while (running.size > 0) await Promise.all(running);
  }

  async function stop() {
    stopped = true;
    for (const cancel of timers) cancel();
    timers.clear();
    await settled();
  }

  return { run, after, every, settled, stop, timerCount: () => timers.size };
}

export type Tasks = ReturnType<typeof createTasks>;
