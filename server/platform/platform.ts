import { randomBytes } from "node:crypto";
import { Registry } from "prom-client";
import { createLocalBus } from "./bus/local";
import { systemClock, type Clock } from "./clock";
import { openDatabase } from "./database/open";
import type { Database } from "./database/types";
import { createLog, type Log } from "./log";
import { createMailer } from "./mail";
import { createPushService, type PushService } from "./push";
import { createLimiters } from "./rate-limits";
import { loadSigningSecret } from "./secrets";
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
  const signingSecret = loadSigningSecret(settings);
  const database = parts.database ?? (await openDatabase(settings));
  const tasks = createTasks(clock, log);
  const networkTasks = createTasks(networkClock, log);
  const bus = createLocalBus(serverId, tasks);

  return {
    settings,
    publicUrl,
    serverId,
    signingSecret,
    clock,
    log,
    db: database.db,
    tasks,
    networkTasks,
    bus,
    sockets: createSocketDirectory(bus),
    limiter: createLimiters(settings),
    mail: createMailer(settings, publicUrl, tasks),
    push: parts.push ?? createPushService(settings, signingSecret, clock, log),
    metrics: new Registry(),
    async close() {
      await Promise.all([networkTasks.stop(), tasks.stop()]);
      await bus.close();
      if (!parts.database) await database.close();
    },
  };
}

export type Platform = Awaited<ReturnType<typeof openPlatform>>;
