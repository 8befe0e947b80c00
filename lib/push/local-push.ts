import { pushHandlers, type PushHandler, type PushService } from "./push-service";

const arrivals = pushHandlers();
const openings = pushHandlers();

/** The version that involves no vendor: its messages come from the app itself, such as the test button's. */
export const localPush: PushService & { deliver: PushHandler; open: PushHandler } = {
  register: async () => null,
  onMessage: arrivals.add,
  onOpen: openings.add,
  deliver: arrivals.tell,
  open: openings.tell,
};
