import type { Redis } from "ioredis";
import { RateLimiterMemory, RateLimiterRedis } from "rate-limiter-flexible";
import { Refusal } from "./errors";
import type { Settings } from "./settings";

export interface RateLimit {
  name: string;
  times: number;
  seconds: number;
  /** Names the limit to whoever meets it. */
  message: string;
}

export interface Limiter {
  /** Counts one use, and refuses the one past the limit. */
  take(key: string): Promise<void>;
  /** Uncounts a use. Limits on failures take first and give back on success, so a burst cannot slip past them. */
  giveBack(key: string): Promise<void>;
}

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
    return {
      async take(key) {
        const { consumedPoints } = await counter.penalty(key);
        if (consumedPoints > points) throw new Refusal("rate_limited", message);
      },
      giveBack: async (key) => void (await counter.reward(key)),
    };
  };

/** Runs an attempt, and counts it against each limit only if it throws. */
export async function countingFailures<Result>(counts: [Limiter, string][], attempt: () => Promise<Result>) {
  for (const [limiter, key] of counts) await limiter.take(key);
  const result = await attempt();
  for (const [limiter, key] of counts) await limiter.giveBack(key);
  return result;
}
