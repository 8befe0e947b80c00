import { AppState } from "react-native";

/** Whether the person can see the app. When not, it takes a notification to reach them. */
export const isInView = () => AppState.currentState === "active";

/** Only a browser can ask. */
export function askBeforeClosing(_matters: () => boolean) {}
