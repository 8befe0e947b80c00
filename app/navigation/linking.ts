import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import * as Linking from "expo-linking";
import { holdClaim } from "@/lib/accounts/held-claim";
import { serverUrl } from "@/lib/session/server-address";
import { currentSession } from "@/lib/session/store";
import { signedOutScreens } from "../accounts/screens";
import { signedInScreens, type Routes } from "./routes";
import { tabs } from "./tabs";

// The server keeps the web build under this path. A link may leave it out.
const BASE = "app";

const pathsOf = (screens: Record<string, { path: string }>) =>
  Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));

const signedIn = {
  path: BASE,
  initialRouteName: "Tabs" as const,
  screens: {
    Tabs: { screens: pathsOf(tabs) },
    ...pathsOf({ ...signedInScreens, ...signedOutScreens }),
    Claim: "c/:code",
  },
};

const signedOut = { path: BASE, initialRouteName: "SignIn" as const, screens: pathsOf(signedOutScreens) };

function stateOf(address: string) {
  const path = address.replace(/^\/?(app(\/|$))?/, "/");
  if (/^\/[iv]\/[\w-]+$/.test(path)) {
    // Invitations and QR codes belong to the visitor page, which needs no account.
    void Linking.openURL(serverUrl() + path);
    return undefined;
  }
  if (currentSession()) return getStateFromPath<Routes>(`/${BASE}${path}`, signedIn);

  const code = /^\/(?:c\/|register\?claim=)([\w-]+)/.exec(path)?.[1];
  if (code) holdClaim(code);
  return getStateFromPath<Routes>(`/${BASE}${code ? `/register?claim=${code}` : path}`, signedOut);
}

export const linking: LinkingOptions<Routes> = {
  prefixes: [Linking.createURL("/"), "https://*", "http://*"],
  config: signedIn,
  getStateFromPath: stateOf,
};
