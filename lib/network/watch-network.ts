import NetInfo from "@react-native-community/netinfo";
import { useConnectivity } from "./online";

// By default netinfo probes a Google address. Our own socket says better whether the server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Going from Wi-Fi to mobile data is a change too: it leaves a dead socket, with no moment offline in between. */
export function watchNetwork(onChange: () => void) {
  let last: string | undefined;
  NetInfo.addEventListener(({ isConnected, type }) => {
    const hasNetwork = isConnected !== false;
    useConnectivity.setState({ hasNetwork });
    const network = hasNetwork ? type : "none";
    if (network !== last) onChange();
    last = network;
  });
}
