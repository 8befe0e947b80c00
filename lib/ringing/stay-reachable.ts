import { AppState } from "react-native";
import { accountsApi } from "@shared/accounts/api";
import { request } from "../api/request";
import { useCallStore } from "../calls/active-call";
import { reportError } from "../crash-reports";
import { devicePush } from "../push/device-push";
import { notifications } from "../push/notifications";
import { onServerEvent } from "../realtime/socket";
import { currentSession, useSession } from "../session/store";
import { backgroundService } from "./background-service";
import { useRingObstacles, type NotificationPermission } from "./obstacles";
import { useRingPreferences } from "./preferences";

const note = (answer: Promise<NotificationPermission>) =>
  void answer.then((permission) => useRingObstacles.setState({ notifications: permission }), reportError);

export const askForNotifications = () => note(notifications.ask());

export const checkNotifications = () => note(notifications.permission());

/** At each connection: the system may have changed the token, and a failure is then made good by the next one. */
async function storePushToken() {
  const token = await devicePush.register();
  if (token) await request(accountsApi.setPushToken, { body: { token } }).catch(() => {});
}

function tendBackgroundService() {
  const stayReady = currentSession() !== undefined && useRingPreferences.getState().stayReady;
  backgroundService?.provide({ stayReady, talking: useCallStore.getState().talking }).catch(reportError);
}

/** Keeps up whatever lets a ring reach this device while the app is out of sight. */
export function stayReachable() {
  useSession.subscribe(({ session }, before) => {
    if (session?.userId === before.session?.userId) return;
    tendBackgroundService();
    const justSignedIn = session && before.restored;
    if (justSignedIn) askForNotifications();
    else checkNotifications();
  });
  onServerEvent("ready", storePushToken);
  useRingPreferences.subscribe(tendBackgroundService);
  useCallStore.subscribe(tendBackgroundService);
  AppState.addEventListener("change", (state) => {
    if (state !== "active") return;
    tendBackgroundService();
    checkNotifications();
  });
}
