import { Redis } from "ioredis";
import { SECOND } from "@shared/durations";
import { OperatorError, reasonOf } from "./errors";
import type { Tasks } from "./tasks";

const PING_INTERVAL_MS = 5 * SECOND;

/** Breaks a connection that looks open and does not work, so that it is made anew. */
export function dropIfOpen(redis: Redis) {
  if (redis.status === "ready") redis.stream.destroy();
}

/** A connection that comes back by itself. While it is away commands fail at once, and none is kept for later. */
export async function connectRedis(url: string, networkTasks: Tasks) {
  const redis = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    autoResendUnfulfilledCommands: false,
    autoResubscribe: false,
    maxRetriesPerRequest: 0,
    commandTimeout: 2 * SECOND,
    connectTimeout: 5 * SECOND,
    retryStrategy: (attempt) => Math.min(attempt * 100, SECOND),
  });
  let lastFailure: unknown;
  redis.on("error", (error) => (lastFailure = error));
  try {
    await redis.connect();
  } catch (error) {
    redis.disconnect();
    throw new OperatorError(`Cannot connect to REDIS_URL: ${reasonOf(lastFailure ?? error)}`);
  }

  // A link that died without a word would otherwise look open for minutes.
  networkTasks.every(PING_INTERVAL_MS, async () => {
    if (redis.status === "ready") await redis.ping().catch(() => dropIfOpen(redis));
  });
  return redis;
}

/** Lets what was already sent arrive first. */
export async function closeRedis(redis: Redis) {
  await redis.quit().catch(() => {});
  redis.disconnect();
}
