import { AppState, PermissionsAndroid } from "react-native";
import notifyKit, { AndroidForegroundServiceType, AndroidImportance } from "react-native-notify-kit";
import { i18n } from "../i18n";
import type { BackgroundNeeds, BackgroundService } from "./background-service";

const { FOREGROUND_SERVICE_TYPE_MICROPHONE, FOREGROUND_SERVICE_TYPE_SPECIAL_USE } = AndroidForegroundServiceType;

// React Native runs timers off screen only while a task is under way, and the socket's heartbeat needs them.
let finishTask: (() => void) | undefined;
notifyKit.registerForegroundService(() => new Promise<void>((resolve) => (finishTask = resolve)));
notifyKit.onBackgroundEvent(async () => {});

let running: "ready" | "talking" | undefined;

/** Android kills an app that starts the service, or gives it the microphone, while off screen or without leave. */
async function allowedMode({ stayReady, talking }: BackgroundNeeds) {
  if (talking && running === "talking") return "talking";
  const mayRecord = talking && (await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO));
  const onScreen = AppState.currentState === "active";
  if (mayRecord && onScreen) return "talking";
  return stayReady && (onScreen || running) ? "ready" : undefined;
}

async function apply(needs: BackgroundNeeds) {
  const mode = await allowedMode(needs);
  if (mode === running) return;
  if (!mode) {
    running = undefined;
    await notifyKit.stopForegroundService();
    return finishTask?.();
  }
  const channelId = await notifyKit.createChannel({
    id: "ready",
    name: i18n.t("ringing:channels.ready"),
    importance: AndroidImportance.LOW,
  });
  // Shown again under the same id, it changes the running service's type in place.
  await notifyKit.displayNotification({
    id: "ready",
    title: i18n.t(`ringing:service.${mode}`),
    android: {
      channelId,
      asForegroundService: true,
      // Android 15 stops a `dataSync` service after six hours a day; `specialUse` has no limit.
      foregroundServiceTypes: [
        mode === "talking" ? FOREGROUND_SERVICE_TYPE_MICROPHONE : FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
      ],
      pressAction: { id: "default" },
    },
  });
  running = mode;
}

let latest: Promise<unknown> = Promise.resolve();

export const backgroundService: BackgroundService = {
  provide(needs) {
    const applied = latest.then(() => apply(needs));
    latest = applied.catch(() => {});
    return applied;
  },
  isRunning: () => running !== undefined,
  isBatteryRestricted: () => notifyKit.isBatteryOptimizationEnabled(),
  openBatterySettings: () => notifyKit.openBatteryOptimizationSettings(),
};
