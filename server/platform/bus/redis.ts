import type { Redis } from "ioredis";
import type { Log } from "../log";
import { dropIfOpen } from "../redis";
import type { Tasks } from "../tasks";
import { busRestored, channel, type Bus } from "./bus";
import { createLocalBus } from "./local";

interface Envelope {
  from: string;
  name: string;
  message: unknown;
}

interface RedisBusParts {
  serverId: string;
  sender: Redis;
  /** A connection that has subscribed can do nothing else. */
  receiver: Redis;
  tasks: Tasks;
  networkTasks: Tasks;
  log: Log;
}

const linkRestored = channel<null>("bus.linkRestored");
const CATCH_UP_DELAY_MS = 500;

/** Reaches other servers through Redis. What is for this server never leaves it, and so arrives without Redis too. */
export async function createRedisBus({ serverId, sender, receiver, tasks, networkTasks, log }: RedisBusParts) {
  const local = createLocalBus(serverId, tasks);
  // Redis shares its topics among its numbered databases, which may belong to different deployments.
  const topicOf = (addressee = "all") => `intercom:${sender.options.db}:${addressee}`;
  const listen = () => receiver.subscribe(topicOf(), topicOf(serverId));

  const bus: Bus = {
    ...local,
    publish(target, message, addressee) {
      if (addressee !== serverId) {
        const envelope: Envelope = { from: serverId, name: target.name, message };
        // A failure breaks the connection, whose return has every server catch up.
        sender.publish(topicOf(addressee), JSON.stringify(envelope)).catch(() => dropIfOpen(sender));
      }
      local.publish(target, message, addressee);
    },
  };

  receiver.on("message", (_topic, json) =>
    tasks.run(() => {
      const { from, name, message } = JSON.parse(json) as Envelope;
      if (from !== serverId) local.publish(channel(name), message);
    }),
  );
  await listen();

  // The others may have missed what this server sent, so all of them catch up. After a restart of Redis every server
  // says so within a moment, and one round serves for all.
  let catchUpDue = false;
  local.subscribe(linkRestored, () => {
    if (catchUpDue) return;
    catchUpDue = true;
    networkTasks.after(CATCH_UP_DELAY_MS, () => {
      catchUpDue = false;
      local.publish(busRestored, null);
    });
  });

  async function onReady() {
    if (sender.status !== "ready" || receiver.status !== "ready") return;
    await listen();
    log.info("Redis is back");
    bus.publish(linkRestored, null);
  }

  for (const connection of [sender, receiver]) {
    connection.on("ready", () => onReady().catch(() => dropIfOpen(receiver)));
  }
  const warnOfGap = () =>
    receiver.once("reconnecting", () => log.warn("Redis is away: other servers are out of reach"));
  warnOfGap().on("ready", warnOfGap);

  return bus;
}
