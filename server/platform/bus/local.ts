import { EventEmitter } from "node:events";
import type { Tasks } from "../tasks";
import type { Bus } from "./bus";

export function createLocalBus(ownServerId: string, tasks: Tasks): Bus {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    publish({ name }, message, serverId = ownServerId) {
      if (serverId === ownServerId) emitter.emit(name, message);
    },
    subscribe({ name }, listener) {
      emitter.on(name, (message: Parameters<typeof listener>[0]) => void tasks.run(() => listener(message)));
    },
    close: async () => void emitter.removeAllListeners(),
  };
}
