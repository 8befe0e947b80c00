import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  removeOldestQuery,
  type PersistedClient,
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { isWithdrawn } from "../api/errors";
import { reportError } from "../crash-reports";
import { queryClient } from "./client";

// Android cannot read back a stored value of more than 2 MB, so a long list keeps only its beginning.
const KEPT_PAGES = 4;

const serialize = (client: PersistedClient) =>
  JSON.stringify(client, (key, value: unknown) =>
    (key === "pages" || key === "pageParams") && Array.isArray(value) ? value.slice(0, KEPT_PAGES) : value,
  );

let close: (() => Promise<void>) | undefined;

/** Loads what this person last saw, and keeps it stored for reading offline. */
export async function openCache(userId: string) {
  const key = `cache:${userId}`;
  let open = true;
  const persister = createAsyncStoragePersister({
    key,
    serialize,
    retry: removeOldestQuery,
    storage: {
      getItem: (name) => AsyncStorage.getItem(name),
      removeItem: (name) => AsyncStorage.removeItem(name),
      // Writes are throttled, so one can fall due after sign-out.
      setItem: async (name, value) => open && AsyncStorage.setItem(name, value),
    },
  });
  const options = { queryClient, persister, buster: Constants.expoConfig?.version };
  queryClient.clear();
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(reportError);
  const stopStoring = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => !!state.data && !isWithdrawn(state.error) && !meta?.transient,
      shouldDehydrateMutation: () => false,
    },
  });
  close = async () => {
    open = false;
    stopStoring();
    queryClient.clear();
    await AsyncStorage.removeItem(key);
  };
}

export const closeCache = async () => close?.();
