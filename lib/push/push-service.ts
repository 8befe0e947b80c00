import type { PushMessage } from "@shared/push/message";
import type { Cancel } from "@shared/timers";

export type PushHandler = (message: PushMessage) => void;

/** How word of a call or an alert reaches this device apart from the socket. */
export interface PushService {
  /** This device's token, or null where there is none to be had. */
  register(): Promise<string | null>;
  /** A message arrived while the app was running. */
  onMessage(handler: PushHandler): Cancel;
  /** The user opened a notification, perhaps starting the app with it. */
  onOpen(handler: PushHandler): Cancel;
}

export function pushHandlers() {
  const handlers = new Set<PushHandler>();
  return {
    add(handler: PushHandler): Cancel {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    tell: (message: PushMessage) => handlers.forEach((handler) => handler(message)),
  };
}
