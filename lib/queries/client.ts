import { onlineManager, QueryClient, type Query } from "@tanstack/react-query";
import { DAY, MINUTE } from "@shared/durations";
import type { Topic } from "@shared/socket/events";
import { failedWith } from "../api/errors";
import { isOnline, useConnectivity } from "../network/online";

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The server announces changes, so age alone is a weak reason to ask again.
      staleTime: MINUTE,
      gcTime: 7 * DAY,
      retry: (failures, error) => failures < 2 && failedWith(error, "offline"),
    },
    // By default a write would wait for the network; ours fail at once.
    mutations: { networkMode: "always" },
  },
});

onlineManager.setEventListener((setOnline) => {
  setOnline(isOnline());
  return useConnectivity.subscribe(() => setOnline(isOnline()));
});

async function reload(matches: (query: Query) => boolean) {
  // Invalidating does not restart a first load, whose reply may date from before the change.
  await queryClient.cancelQueries({
    type: "active",
    fetchStatus: "fetching",
    predicate: (query) => matches(query) && query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ predicate: matches });
}

/** Resolves once what is on screen of these topics has been loaded again. */
export const refreshTopics = (...topics: Topic[]) =>
  reload(({ queryKey }) => topics.some((topic) => topic === queryKey[0]));

export const refreshEverything = () => reload(() => true);
