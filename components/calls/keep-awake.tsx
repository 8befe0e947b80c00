import { useKeepAwake } from "expo-keep-awake";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

function WakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on while mounted. A browser drops the lock when its tab is hidden, so each return takes a new one. */
export function KeepAwake() {
  const onScreen = useSyncExternalStore(watchAppState, () => AppState.currentState === "active");
  return onScreen ? <WakeLock /> : null;
}
