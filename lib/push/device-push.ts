import * as Notifications from "expo-notifications";
import { messageOf } from "./notification-content";
import type { PushService } from "./push-service";

/** Pushes that the operator's gateway sends straight through Apple's or Google's service. */
export const devicePush: PushService = {
  async register() {
    try {
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return `${type}:${data}`;
    } catch {
      // An Android build without Google's files has no token.
      return null;
    }
  },

  onMessage(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const { trigger } = notification.request;
      const message = messageOf(notification);
      // The notifications that the app raises itself are reported here too.
      if (message && trigger && "type" in trigger && trigger.type === "push") handler(message);
    });
    return () => subscription.remove();
  },

  onOpen(handler) {
    function open(response: Notifications.NotificationResponse | null) {
      const message = response && messageOf(response.notification);
      Notifications.clearLastNotificationResponse();
      if (message) handler(message);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
