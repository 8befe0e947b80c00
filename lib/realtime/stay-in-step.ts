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

  onServerEvent("changed", ({ topics }) => void refreshTopics(...topics));
  // Whatever changed while there was no socket was announced to nobody.
  onServerEvent("ready", () => void refreshEverything());

  watchNetwork(reconnectNow);
  AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state !== "active") return;
    reconnectNow();
    // The secure store cannot be read between a restart and the first unlock.
    if (!useSession.getState().session) void restoreSession();
  });

  void restoreSession();
}
