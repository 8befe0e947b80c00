import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { PushMessage } from "@shared/push/message";
import { i18n } from "../i18n";
import { isInView } from "../ringing/attention";
import { backgroundService } from "../ringing/background-service";
import type { NotificationPermission } from "../ringing/obstacles";
import { messageOf } from "./notification-content";

export interface NotificationCentre {
  permission(): Promise<NotificationPermission>;
  ask(): Promise<NotificationPermission>;
  /** Replaces whatever is showing for the same call or alert. */
  show(message: PushMessage): Promise<void>;
  clearRing(callId: string): Promise<void>;
  clearAll(): Promise<void>;
}

// A push gateway names these too.
const RING_CHANNEL = "calls";
const NOTICE_CHANNEL = "notices";
const RING_SOUND = "ring.wav";
// For a ring that the app raises itself, over the ringtone. Android takes a notification's sound from its channel.
const QUIET_RING_CHANNEL = "calls-with-ringtone";
const ANDROID_15 = 35;

// On screen, the app shows rings, missed calls and alerts by itself. This is also asked while it is leaving the screen.
Notifications.setNotificationHandler({
  handleNotification: async () => {
    const needed = !isInView();
    return { shouldShowBanner: needed, shouldShowList: needed, shouldPlaySound: needed, shouldSetBadge: false };
  },
});

/** Android needs its channels before it will ask, and before the first push. */
async function createChannels() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(RING_CHANNEL, {
    name: i18n.t("ringing:channels.rings"),
    importance: Notifications.AndroidImportance.MAX,
    sound: RING_SOUND,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.NOTIFICATION_RINGTONE },
    enableVibrate: true,
  });
  await Notifications.setNotificationChannelAsync(QUIET_RING_CHANNEL, {
    name: i18n.t("ringing:channels.quietRings"),
    importance: Notifications.AndroidImportance.MAX,
    sound: null,
  });
  await Notifications.setNotificationChannelAsync(NOTICE_CHANNEL, {
    name: i18n.t("ringing:channels.notices"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** From Android 15 the ringtone is mute off screen unless a foreground service runs, and the chime must stand in. */
function ringChannel() {
  const ringtoneSounds = Number(Platform.Version) < ANDROID_15 || backgroundService?.isRunning();
  return ringtoneSounds ? QUIET_RING_CHANNEL : RING_CHANNEL;
}

const permissionOf = ({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus) =>
  granted ? "granted" : canAskAgain ? "askable" : "refused";

export const notifications: NotificationCentre = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async ask() {
    await createChannels();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  async show(message) {
    const rings = message.kind === "call.ring";
    await Notifications.scheduleNotificationAsync({
      identifier: message.id,
      content: {
        title: message.title,
        body: message.body,
        data: message,
        // Without a sound here, Android would not bring it up over other apps.
        sound: rings ? RING_SOUND : true,
        interruptionLevel: rings ? "timeSensitive" : "active",
      },
      trigger: Platform.OS === "android" ? { channelId: rings ? ringChannel() : NOTICE_CHANNEL } : null,
    });
  },

  async clearRing(callId) {
    for (const notification of await Notifications.getPresentedNotificationsAsync()) {
      const message = messageOf(notification);
      if (message?.id === callId && (message.kind === "call.ring" || message.kind === "call.cancelled")) {
        await Notifications.dismissNotificationAsync(notification.request.identifier);
      }
    }
  },

  clearAll: () => Notifications.dismissAllNotificationsAsync(),
};
