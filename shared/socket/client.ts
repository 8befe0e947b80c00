import { createStore } from "zustand/vanilla";
import { SECOND } from "../durations";
import { systemTimers, type Cancel, type Timers } from "../timers";
import { jitteredBackOff, type BackOff } from "./back-off";
import type { ServerEvent } from "./events";
import type { ClientFrame } from "./frames";

/** `connecting` lasts until the first success or failure; `offline` keeps trying; `stopped` is final. */
type SocketStatus = "connecting" | "online" | "offline" | "stopped";

type Credentials = { token: string } | { linkToken: string };

interface SocketOptions {
  url: string;
  /**
   * Asked before each connection; `refused` says that the server turned the last answer down.
   * Answering `undefined` stops the client, and throwing counts as a failure to connect.
   */
  credentials(attempt: { refused: boolean }): Promise<Credentials | undefined>;
  backOff?: BackOff;
  timers?: Timers;
  openSocket?(url: string): WebSocket;
}

const CONNECT_DEADLINE_MS = 10 * SECOND;
const QUIET_MS = 10 * SECOND;
const PONG_DEADLINE_MS = 4 * SECOND;

/** The socket at `/ws`, kept connected from now until `stop`. Every `ready` event is a new connection. */
export function connectSocket({
  url,
  credentials,
  backOff = jitteredBackOff(),
  timers = systemTimers,
  openSocket = (address) => new WebSocket(address),
}: SocketOptions) {
  const status = createStore<SocketStatus>(() => "connecting");
  const listeners = new Set<(event: ServerEvent) => void>();
  let socket: WebSocket | undefined;
  let attempt: symbol | undefined;
  let cancelTimer: Cancel | undefined;
  let failures = 0;
  let refused = false;

  /** One timer is enough: at any moment the client waits for one thing. */
  function wait(delayMs: number, then: () => unknown) {
    cancelTimer?.();
    cancelTimer = timers.after(delayMs, then);
  }

  function letGo() {
    cancelTimer?.();
    attempt = undefined;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function stop() {
    letGo();
    status.setState("stopped");
  }

  function retry() {
    letGo();
    failures += 1;
    wait(backOff(failures), connect);
    status.setState("offline");
  }

  /** Whether the frame left. Nothing is queued: a late "open the gate" is worse than none. */
  function send(frame: ClientFrame) {
    if (status.getState() !== "online" || !socket) return false;
    socket.send(JSON.stringify(frame));
    return true;
  }

  function probe() {
    send({ type: "ping" });
    wait(PONG_DEADLINE_MS, retry);
  }

  function receive(event: ServerEvent) {
    if (event.type === "ready") {
      failures = 0;
      refused = false;
      status.setState("online");
    }
    if (status.getState() === "online") wait(QUIET_MS, probe);
    if (event.type === "error" && event.code === "unauthenticated") refused = true;
    if (event.type === "error" && event.code === "link_invalid") stop();
    for (const listener of [...listeners]) listener(event);
  }

  async function connect() {
    letGo();
    const mine = (attempt = Symbol());
    wait(CONNECT_DEADLINE_MS, retry);
    try {
      const proof = await credentials({ refused });
      if (attempt !== mine) return;
      if (!proof) return stop();
      refused = false;
      const opened = (socket = openSocket(url));
      opened.onopen = () => opened.send(JSON.stringify({ type: "auth", ...proof }));
      opened.onmessage = ({ data }) => receive(JSON.parse(data as string) as ServerEvent);
      opened.onclose = retry;
    } catch {
      if (attempt === mine) retry();
    }
  }

  void connect();

  return {
    status,
    send,
    stop,
    /** Hears every event until the returned function is called. */
    listen(listener: (event: ServerEvent) => void): Cancel {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** For a return to the foreground or a new network: skips the back-off, or tests a socket that looks open. */
    reconnectNow() {
      if (status.getState() === "online") probe();
      else if (status.getState() === "offline") void connect();
    },
  };
}

export type SocketClient = ReturnType<typeof connectSocket>;
