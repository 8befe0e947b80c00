import { create } from "zustand";
import { connectSocket, type SocketClient } from "@shared/socket/client";
import type { EventOf, ServerEvent } from "@shared/socket/events";
import type { ClientFrame } from "@shared/socket/frames";
import { replaceAccessToken, sessionDueForRenewal } from "../api/refresh";
import { useConnectivity } from "../network/online";
import { serverUrl } from "../session/server-address";
import { currentSession } from "../session/store";
import type { Session } from "../session/types";

/** The app's one socket. It exists while someone is signed in, in the background too. */
export const useSocket = create<{ socket?: SocketClient }>(() => ({}));

const listeners = new Set<(event: ServerEvent) => void>();

/** Hears one type of event, across sign-ins, until the returned function is called. */
export function onServerEvent<Type extends ServerEvent["type"]>(type: Type, handle: (event: EventOf<Type>) => void) {
  const listener = (event: ServerEvent) => event.type === type && handle(event as EventOf<Type>);
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Whether the frame left. Nothing is queued. */
export const sendFrame = (frame: ClientFrame) => useSocket.getState().socket?.send(frame) ?? false;

/** Skips the back-off, or tests a socket that looks open. */
export const reconnectNow = () => useSocket.getState().socket?.reconnectNow();

/** Connects as the person who is signed in, and gives the function that disconnects. */
export function openSocket() {
  let presented: Session | undefined;
  const socket = connectSocket({
    url: `${serverUrl().replace(/^http/, "ws")}/ws`,
    async credentials({ refused }) {
      const stale = refused ? presented : sessionDueForRenewal();
      if (stale) await replaceAccessToken(stale);
      presented = currentSession();
      return presented && { token: presented.accessToken };
    },
  });

  socket.listen((event) => [...listeners].forEach((listener) => listener(event)));
  socket.status.subscribe((status) => useConnectivity.setState({ serverLost: status === "offline" }));
  useSocket.setState({ socket });
  return () => {
    socket.stop();
    useSocket.setState({ socket: undefined });
  };
}
