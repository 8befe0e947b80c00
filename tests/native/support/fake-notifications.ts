// expo-notifications, with the system's tray as a map.
import { AppState, Platform } from "react-native";

let handler;
const arrivals = new Set();
const openings = new Set();

const subscribeTo = (listeners) => (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

const pushed = (data) => ({ request: { identifier: data.id, content: { data }, trigger: { type: "push" } } });

export const system = {
  tray: new Map(),
  channels: new Map(),
  permission: { granted: true, canAskAgain: true },
  deliver(message) {
    system.tray.set(message.id, pushed(message));
    arrivals.forEach((listener) => listener(pushed(message)));
  },
  open: (message) => openings.forEach((listener) => listener({ notification: pushed(message) })),
};

export const AndroidImportance = {};
export const AndroidAudioUsage = {};
export const setNotificationHandler = (chosen) => void (handler = chosen);
export const setNotificationChannelAsync = async (id, channel) => void system.channels.set(id, channel);
export const getPermissionsAsync = async () => system.permission;
export const requestPermissionsAsync = async () => system.permission;
export const getDevicePushTokenAsync = async () => ({ type: Platform.OS, data: "device" });
export const addNotificationReceivedListener = subscribeTo(arrivals);
export const addNotificationResponseReceivedListener = subscribeTo(openings);
export const getLastNotificationResponse = () => null;
export const clearLastNotificationResponse = () => {};
export async function scheduleNotificationAsync(request) {
  const { shouldShowList } = await handler.handleNotification({ request });
  if (shouldShowList || AppState.currentState === "background") system.tray.set(request.identifier, { request });
}
export const getPresentedNotificationsAsync = async () => [...system.tray.values()];
export const dismissNotificationAsync = async (identifier) => system.tray.delete(identifier);
export const dismissAllNotificationsAsync = async () => system.tray.clear();
