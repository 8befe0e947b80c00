import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { create } from "zustand";

const KEY = "server-address";

/** The web build talks to the server that served it; a phone can be pointed at any. */
export const serverIsChangeable = Platform.OS !== "web";

const builtIn: string = process.env.EXPO_PUBLIC_SERVER_URL ?? (serverIsChangeable ? "" : window.location.origin);

export const useServerAddress = create(() => ({ url: builtIn }));

export const serverUrl = () => useServerAddress.getState().url;

export async function restoreServerAddress() {
  const url = await AsyncStorage.getItem(KEY);
  if (url) useServerAddress.setState({ url });
}

export async function setServerAddress(url: string) {
  await AsyncStorage.setItem(KEY, url);
  useServerAddress.setState({ url });
}
