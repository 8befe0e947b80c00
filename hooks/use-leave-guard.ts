import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { Platform } from "react-native";

/** While `active`, the screen is left only if `mayLeave` agrees, and a browser asks before it reloads or closes. */
export function useLeaveGuard(active: boolean, mayLeave: () => Promise<boolean>) {
  const navigation = useNavigation();
  usePreventRemove(active, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!active || Platform.OS !== "web") return;
    const ask = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener("beforeunload", ask);
    return () => window.removeEventListener("beforeunload", ask);
  }, [active]);
}
