import { Linking, Platform } from "react-native";
import { useMe } from "../session/me";
import { backgroundService } from "./background-service";
import { useRingObstacles } from "./obstacles";
import { useRingPreferences } from "./preferences";
import { askForNotifications, checkNotifications } from "./stay-reachable";

const remedies = {
  // The press itself is what the browser was waiting for.
  soundBlocked: () => {},
  notificationsAskable: askForNotifications,
  notificationsRefused: () => void Linking.openSettings(),
  notificationsRefusedInBrowser: checkNotifications,
  notStayingReady: () => useRingPreferences.setState({ stayReady: true }),
};

type Cause = keyof typeof remedies;

/** Every reason why this connected device might not ring, the gravest first, each with what puts it right. */
export function useRingWarnings() {
  const { notifications, soundBlocked } = useRingObstacles();
  const stayReady = useRingPreferences((preferences) => preferences.stayReady);
  const pushGateway = useMe()?.server.pushGateway;
  const inBrowser = Platform.OS === "web";
  const applies: Record<Cause, boolean> = {
    soundBlocked,
    notificationsAskable: notifications === "askable",
    notificationsRefused: notifications === "refused" && !inBrowser,
    notificationsRefusedInBrowser: notifications === "refused" && inBrowser,
    notStayingReady: backgroundService !== undefined && !stayReady && pushGateway === false,
  };
  return (Object.keys(applies) as Cause[])
    .filter((cause) => applies[cause])
    .map((cause) => ({ cause, remedy: remedies[cause] }));
}
