import * as SecureStore from "expo-secure-store";
import { serverUrl } from "./server-address";
import type { Vault } from "./types";

// The iOS keychain outlives a reinstall and the chosen server does not, so tokens are filed under their server.
const key = () => `session.${serverUrl().replace(/[^\w.-]/g, "_")}`;

// A call can arrive while the phone is locked, when the default setting would make every read throw.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: Vault = {
  read: () => SecureStore.getItemAsync(key(), options),
  write: (value) => SecureStore.setItemAsync(key(), value, options),
  clear: () => SecureStore.deleteItemAsync(key(), options),
};
