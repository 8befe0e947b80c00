import { localPush } from "./local-push";
import type { NotificationCentre } from "./notifications";

const supported = typeof Notification !== "undefined" && isSecureContext;
const permissions = { granted: "granted", default: "askable", denied: "refused" } as const;
const showing = new Map<string, { notification: Notification; rings: boolean }>();

export const notifications: NotificationCentre = {
  permission: async () => (supported ? permissions[Notification.permission] : "unsupported"),

  ask: async () => (supported ? permissions[await Notification.requestPermission()] : "unsupported"),

  async show(message) {
    if (!supported || Notification.permission !== "granted") return;
    const { id, title, body } = message;
    const rings = message.kind === "call.ring";
    try {
      const notification = new Notification(title, { body, tag: id, requireInteraction: rings });
      showing.set(id, { notification, rings });
      notification.onclose = () => showing.get(id)?.notification === notification && showing.delete(id);
      notification.onclick = () => {
        window.focus();
        notification.close();
        localPush.open(message);
      };
    } catch {
      // Chrome on Android lets only a service worker raise one. The tab still sounds.
    }
  },

  async clearRing(callId) {
    const shown = showing.get(callId);
    if (shown?.rings) shown.notification.close();
  },

  clearAll: async () => showing.forEach(({ notification }) => notification.close()),
};
