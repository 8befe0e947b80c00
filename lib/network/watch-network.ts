import NetInfo from "@react-native-community/netinfo";
import { useConnectivity } from "./online";

// By default netinfo probes a Google address. Our own socket says better whether the server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork = () =>
  NetInfo.addEventListener(({ isConnected }) => useConnectivity.setState({ hasNetwork: isConnected !== false }));
