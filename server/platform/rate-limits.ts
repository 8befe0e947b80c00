import type { Redis } from "ioredis";
import { RateLimiterMemory, RateLimiterRedis } from "rate-limiter-flexible";
import { Refusal } from "./errors";
import type { Settings } from "./settings";

interface RateLimit {
  name: string;
  times: number;
  seconds: number;
  /** Names the limit to whoever meets it. */
  message: string;
}

interface Limiter {
  /** Counts one use, or several, and refuses what goes past the limit. */
  take(key: string, uses?: number): Promise<void>;
  /** Runs an attempt, which counts as a use only if it is turned down. */
  takeIfRefused<Result>(key: string, attempt: () => Promise<Result>): Promise<Result>;
}

// Neither an outage nor another limit is a wrong guess.
const isFailure = (error: unknown) => error instanceof Refusal && error.code !== "rate_limited";

/** With Redis the counts are those of all servers; while it is away, each server counts for itself. */
export const createLimiters =
  ({ rateLimitFactor }: Settings, redis?: Redis) =>
  ({ name, times, seconds, message }: RateLimit): Limiter => {
    const points = Math.ceil(times * rateLimitFactor);
    const options = { keyPrefix: `intercom:${name}`, points, duration: seconds };
    const ownCounter = new RateLimiterMemory(options);
    const counter = redis
      ? new RateLimiterRedis({ ...options, storeClient: redis, insuranceLimiter: ownCounter })
      : ownCounter;
    const underWay = new Map<string, Set<Promise<unknown>>>();
    const fits = async (key: string, uses = 1) => (await counter.penalty(key, uses)).consumedPoints <= points;

    async function settle<Result>(key: string, attempt: () => Promise<Result>) {
      let failed = false;
      try {
        return await attempt();
      } catch (error) {
        failed = isFailure(error);
        throw error;
      } finally {
        if (!failed) await counter.reward(key);
      }
    }

    return {
      async take(key, uses) {
        if (!(await fits(key, uses))) throw new Refusal("rate_limited", message);
      },

      // An attempt counts while it runs, so a burst cannot slip past. Others wait to see whether it fails.
      async takeIfRefused(key, attempt) {
        while (!(await fits(key))) {
          const running = underWay.get(key);
          await Promise.allSettled([counter.reward(key), ...(running ?? [])]);
          if (!running) throw new Refusal("rate_limited", message);
        }
        const outcome = settle(key, attempt);
        const running = underWay.get(key) ?? new Set();
        underWay.set(key, running.add(outcome));
        return outcome.finally(() => {
          running.delete(outcome);
          if (running.size === 0) underWay.delete(key);
        });
      },
    };
  };
