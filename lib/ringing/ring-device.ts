import { AppState } from "react-native";
import type { PushMessage } from "@shared/push/message";
import type { Cancel } from "@shared/timers";
import { reportError } from "../crash-reports";
import { notifications } from "../push/notifications";
import { isInView } from "./attention";
import { playRingtone } from "./ringtone";
import { flashTitle } from "./tab-title";

/** Gets the person's attention in every way that this device has, until cancelled. */
export function ringDevice(message: PushMessage, longestMs: number): Cancel {
  let shown: Promise<void> | undefined;
  function notifyIfOutOfSight() {
    if (!isInView()) shown ??= notifications.show(message).catch(reportError);
  }

  const stopRingtone = playRingtone(longestMs);
  notifyIfOutOfSight();
  const appState = AppState.addEventListener("change", notifyIfOutOfSight);
  const restoreTitle = flashTitle(message.title);

  return () => {
    stopRingtone();
    appState.remove();
    restoreTitle();
    // Even with none raised here, a push may have raised one.
    Promise.resolve(shown)
      .then(() => notifications.clearRing(message.id))
      .catch(reportError);
  };
}
