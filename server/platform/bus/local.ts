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
      const guarded = (message: Parameters<typeof listener>[0]) => void tasks.run(() => listener(message));
      emitter.on(name, guarded);
      return () => void emitter.off(name, guarded);
    },
    close: async () => void emitter.removeAllListeners(),
  };
}
