import type { PushService } from "./push-service";

/** Web push always passes through a browser vendor's service, so a tab has only its socket. */
export const devicePush: PushService = {
  register: async () => null,
  onMessage: () => () => {},
  onOpen: () => () => {},
};
