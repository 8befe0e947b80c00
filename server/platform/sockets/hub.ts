import { WebSocketServer, type RawData, type WebSocket } from "ws";
import { SECOND } from "@shared/durations";
import { limits } from "@shared/limits";
import { clientAddress, comesFromLocalNetwork } from "../addresses";
import { arrivalNow } from "../arrival";
import { batchesOf } from "../batches";
import { busRestored } from "../bus/bus";
import { problemOf, Refusal } from "../errors";
import type { Feature, UpgradeHandler } from "../feature";
import type { Platform } from "../platform";
import { ClientSocket, WRITES_AT_ONCE } from "./client";
import { createFrameReceiver, type Doorkeeper } from "./frames";

const AUTH_DEADLINE_MS = 5 * SECOND;
const PING_INTERVAL_MS = 15 * SECOND;
const PING_SPREAD_MS = 5 * SECOND;
// A dismissed client that never answers the close must not keep its call.
const CLOSE_DEADLINE_MS = SECOND;
/** With this many frames waiting, a socket is not read, and what else it sends waits on its own side. */
const MAX_BACKLOG = 16;
const MAX_FRAMES_BETWEEN_PINGS = 3000;
const SERVICE_RESTART = 1012;

const ignore = () => {};

function pingEach(sockets: ClientSocket[]) {
  for (const socket of sockets) {
    if (socket.awaitsPong) socket.terminate();
    else socket.ping();
    socket.awaitsPong = true;
    socket.framesSincePing = 0;
  }
}

/** The sockets at `/ws`: their admission, the order of their frames, and their liveness. */
export function createSocketHub(platform: Platform, features: Feature[], doorkeeper: Doorkeeper) {
  const { settings, publicUrl, serverId, clock, tasks, networkTasks, sockets, bus, log } = platform;
  const options = { noServer: true, maxPayload: limits.socketFrameBytes, closeTimeout: CLOSE_DEADLINE_MS };
  const server = new WebSocketServer({ ...options, WebSocket: ClientSocket });
  const receive = createFrameReceiver(platform, features, doorkeeper);
  const frameLimit = Math.ceil(MAX_FRAMES_BETWEEN_PINGS * settings.rateLimitFactor);
  let opened = 0;

  /** One socket's events are handled one at a time, in the order they came. */
  function inTurn(socket: ClientSocket, work: () => Promise<void>) {
    const previous = socket.lastTurn;
    socket.backlog += 1;
    if (socket.backlog === MAX_BACKLOG) socket.pause();
    socket.lastTurn = tasks.run(async () => {
      await previous;
      try {
        await work();
      } finally {
        socket.backlog -= 1;
        if (socket.backlog === MAX_BACKLOG - 1) socket.resume();
        if (socket.backlog === 0) socket.lastTurn = undefined;
      }
    });
  }

  function onMessage(this: WebSocket, data: RawData) {
    const socket = this as ClientSocket;
    if (socket.readyState !== socket.OPEN) return;
    socket.framesSincePing += 1;
    if (socket.framesSincePing > frameLimit) {
      socket.dismiss({ code: "rate_limited", message: `A socket may send at most ${frameLimit} frames in 15 seconds` });
    } else {
      const arrival = arrivalNow(clock);
      inTurn(socket, () => receive(socket, data, arrival));
    }
  }

  // Each ping is answered by a pong, and those pile up like any other frame.
  function onPing(this: WebSocket) {
    (this as ClientSocket).dropIfNotReading();
  }

  function onPong(this: WebSocket) {
    (this as ClientSocket).awaitsPong = false;
  }

  function onClose(this: WebSocket) {
    const socket = this as ClientSocket;
    inTurn(socket, async () => {
      if (!socket.isAuthenticated()) return;
      sockets.remove(socket);
      for (const feature of features) await feature.onClosed?.(socket);
    });
  }

  const upgrade: UpgradeHandler = (request, stream, head) =>
    server.handleUpgrade(request, stream, head, (socket) => {
      socket.id = `${serverId}:${(opened += 1)}`;
      socket.address = clientAddress(request, settings.trustProxy);
      socket.isLocal = comesFromLocalNetwork(request, settings.trustProxy, publicUrl);
      socket.on("message", onMessage).on("ping", onPing).on("pong", onPong).on("close", onClose).on("error", ignore);
      networkTasks.after(AUTH_DEADLINE_MS, () => {
        if (socket.identity || socket.backlog > 0) return;
        socket.dismiss({ code: "unauthenticated", message: "Send auth within 5 seconds of connecting" });
      });
    });

  // Ten thousand pings at once would hold every call up for a third of a second.
  networkTasks.every(PING_INTERVAL_MS, () => {
    const [first = [], ...rest] = batchesOf([...server.clients], WRITES_AT_ONCE);
    pingEach(first);
    rest.forEach((batch, index) =>
      networkTasks.after((PING_SPREAD_MS * (index + 1)) / rest.length, () => pingEach(batch)),
    );
  });

  // A revocation or a call's event may have been lost in the gap.
  bus.subscribe(busRestored, async () => {
    for (const socket of [...server.clients]) {
      if (!socket.isAuthenticated()) continue;
      try {
        await doorkeeper.confirm(socket.identity);
        for (const feature of features) await feature.onReady?.(socket);
      } catch (error) {
        if (error instanceof Refusal) socket.dismiss(problemOf(error, log));
        else socket.close(SERVICE_RESTART);
      }
    }
  });

  async function close() {
    const closed = new Promise((resolve) => server.close(resolve));
    for (const socket of server.clients) {
      socket.close(SERVICE_RESTART);
      socket.terminate();
    }
    await closed;
  }

  return { upgrade, close };
}
