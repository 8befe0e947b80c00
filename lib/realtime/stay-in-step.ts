import { focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { watchNetwork } from "../network/watch-network";
import { refreshEverything, refreshTopics } from "../queries/client";
import { restoreSession, useSession } from "../session/store";
import { onServerEvent, openSocket, reconnectNow } from "./socket";

/** Ties the session, the network, the socket and the cache together, for as long as the app runs. */
export function stayInStep() {
  let closeSocket: (() => void) | undefined;
  useSession.subscribe(({ session }, before) => {
    if (session?.userId === before.session?.userId) return;
    closeSocket?.();
    closeSocket = session && openSocket();
  });

  // Out of sight, lists wait: all of a site's phones would otherwise ask at once, after a change or a restart.
  let isBehind = false;
  function refreshIfSeen(refresh: () => Promise<void>) {
    if (focusManager.isFocused()) void refresh();
    else isBehind = true;
  }

  onServerEvent("changed", ({ topics }) => refreshIfSeen(() => refreshTopics(...topics)));
  // Whatever changed while there was no socket was announced to nobody.
  onServerEvent("ready", () => refreshIfSeen(refreshEverything));

  watchNetwork(reconnectNow);
  AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state !== "active") return;
    reconnectNow();
    if (isBehind) void refreshEverything();
    isBehind = false;
    // The secure store cannot be read between a restart and the first unlock.
    if (!useSession.getState().session) void restoreSession();
  });

  void restoreSession();
}
