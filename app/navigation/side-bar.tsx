import { getFocusedRouteNameFromRoute, type Route } from "@react-navigation/native";
import { navigationRef } from "@/lib/navigation";
import { useMe } from "@/lib/session/me";
import { TabBar } from "./tab-bar";
import { tabs } from "./tabs";

/** A wide screen's tabs. They stand beside the whole stack, so that they stay in view when a screen is pushed. */
export function SideBar({ tabsRoute }: { tabsRoute: Route<string> }) {
  if (!useMe()) return null;
  return (
    <TabBar
      wide
      tabs={tabs}
      selected={getFocusedRouteNameFromRoute(tabsRoute)}
      onOpen={(screen) => navigationRef.navigate("Tabs", { screen }, { pop: true })}
    />
  );
}
