import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useWideLayout } from "@/hooks/use-wide-layout";
import { tabsFor, type TabName } from "@/lib/home/tabs";
import { useActiveStanding, useKeepStandingCurrent, useMe } from "@/lib/session/me";
import { alertsTab } from "../alerts/screens";
import { callsTab } from "../calls/screens";
import { Home } from "../home/home";
import { Settings } from "../settings/settings";
import { roomsTab, servicesTab } from "../stays/screens";
import { unitsTab } from "../units/screens";
import type { TabRoutes } from "./routes";
import { SiteScope } from "./site-scope";
import { TabBar } from "./tab-bar";
import type { PlacedTab } from "./types";

export const tabs: Record<TabName, PlacedTab> = {
  Home: { component: Home, icon: "home", path: "", siteless: true },
  Calls: { ...callsTab, icon: "call", path: "calls" },
  Units: { ...unitsTab, icon: "apartment", path: "directory" },
  Rooms: { ...roomsTab, icon: "hotel", path: "rooms" },
  Services: { ...servicesTab, icon: "room-service", path: "services" },
  Alerts: { ...alertsTab, icon: "notifications", path: "alerts" },
  Settings: { component: Settings, icon: "settings", path: "settings", siteless: true },
};

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  const wide = useWideLayout();
  const standing = useActiveStanding();
  useKeepStandingCurrent();
  // Which tabs exist depends on the account, and a link to one of them must find it there.
  if (!useMe()) return <SiteScope>{null}</SiteScope>;
  return (
    <Navigator
      tabBar={({ state, navigation }) =>
        !wide && (
          <TabBar tabs={tabs} selected={state.routes[state.index]?.name} onOpen={(name) => navigation.navigate(name)} />
        )
      }
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <SiteScope siteless={tabs[route.name].siteless}>{children}</SiteScope>}
    >
      {tabsFor(standing).map((name) => (
        <Screen key={name} name={name} component={tabs[name].component} />
      ))}
    </Navigator>
  );
}
