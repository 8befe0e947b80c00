import { randomBytes } from "node:crypto";
import { Registry } from "prom-client";
import { createLocalBus } from "./bus/local";
import { createRedisBus } from "./bus/redis";
import { systemClock, type Clock } from "./clock";
import { migrate } from "./database/migrations";
import { openDatabase } from "./database/open";
import type { Database } from "./database/types";
import { createLog, type Log } from "./log";
import { createMailer } from "./mail";
import { createPushService, type PushService } from "./push";
import { createLimiters } from "./rate-limits";
import { closeRedis, connectRedis } from "./redis";
import { loadSecrets } from "./secrets";
import type { Settings } from "./settings";
import { createSocketDirectory } from "./sockets/directory";
import { createTasks } from "./tasks";

/** The parts that a test may hand in. */
export interface PlatformParts {
  clock?: Clock;
  /** Times pings and other waits on the network, which takes real time even when the calendar is moved. */
  networkClock?: Clock;
  database?: Database;
  log?: Log;
  push?: PushService;
}

export async function openPlatform(settings: Settings, publicUrl: string, parts: PlatformParts = {}) {
  const { clock = systemClock, networkClock = systemClock, log = createLog(settings.logLevel) } = parts;
  const serverId = randomBytes(6).toString("hex");
  const tasks = createTasks(clock, log);
  const networkTasks = createTasks(networkClock, log);
  const mail = createMailer(settings, publicUrl, tasks);
  const closers: (() => Promise<void>)[] = [];

  async function close() {
    mail.close();
    await Promise.all([networkTasks.stop(), tasks.stop()]);
    for (const closeOne of closers.splice(0).reverse()) await closeOne();
  }

  async function openOwnDatabase() {
    const database = await openDatabase(settings, log);
    closers.push(database.close);
    await migrate(database.db);
    return database;
  }

  async function openRedis(url: string) {
    const connection = await connectRedis(url, networkTasks);
    closers.push(() => closeRedis(connection));
    return connection;
  }

  try {
    const { db, copyTo, diskIsFull = () => false } = parts.database ?? (await openOwnDatabase());
    const { signingSecret, gatewaySecret } = loadSecrets(settings);
    const { redisUrl } = settings;
    const redis = redisUrl ? { sender: await openRedis(redisUrl), receiver: await openRedis(redisUrl) } : undefined;
    const bus = redis
      ? await createRedisBus({ ...redis, serverId, tasks, networkTasks, log })
      : createLocalBus(serverId, tasks);
    closers.push(bus.close);

    return {
      settings,
      publicUrl,
      serverId,
      signingSecret,
      clock,
      log,
      db,
      copyDatabaseTo: copyTo,
      diskIsFull,
      tasks,
      networkTasks,
      bus,
      sockets: createSocketDirectory(bus),
      limiter: createLimiters(settings, redis?.sender),
      mail,
      push: parts.push ?? createPushService(settings, gatewaySecret, clock, log),
      metrics: new Registry(),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}

export type Platform = Awaited<ReturnType<typeof openPlatform>>;
