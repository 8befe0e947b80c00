import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { SECOND } from "@shared/durations";
import { useCallStore } from "../calls/active-call";
import { useRingPreferences } from "./preferences";

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

// A browser may have no wake lock, or refuse it on a low battery.
const ignore = () => {};

/** Keeps the screen on during a call, and always if the person chose that. */
export function useScreenAwake() {
  const always = useRingPreferences((preferences) => preferences.keepAwake);
  const inCall = useCallStore((store) => store.call !== undefined);
  const talking = useCallStore((store) => store.talking);
  const onScreen = useSyncExternalStore(watchAppState, () => AppState.currentState === "active");
  const wanted = onScreen && (always || inCall);

  // A browser drops the lock with a hidden tab, and incall-manager just after each call; so it is then taken anew.
  useEffect(() => {
    if (!wanted) return;
    const timer = setTimeout(() => activateKeepAwakeAsync().catch(ignore), SECOND);
    return () => {
      clearTimeout(timer);
      deactivateKeepAwake().catch(ignore);
    };
  }, [wanted, talking]);
}
