import { once } from "node:events";
import { createServer, type RequestListener, type ServerResponse } from "node:http";
import type { AddressInfo, Socket } from "node:net";
import { SECOND } from "@shared/durations";
import { OperatorError, reasonOf } from "../errors";
import type { UpgradeHandler } from "../feature";
import type { Settings } from "../settings";

const DRAIN_DEADLINE_MS = 8 * SECOND;
// Longer than proxies keep an idle connection, or one could send a request just as it closes.
const KEEP_ALIVE_MS = 130 * SECOND;
// After a restart, every phone dials at once.
const BACKLOG = 4096;

const turnAway = (connection: Socket) => connection.destroy();

/** Takes the port at once, since links are made from it, and turns connections away until `serve`. */
export async function openListener({ port, host }: Settings) {
  const http = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }).on("connection", turnAway);
  try {
    await once(http.listen({ port, host, backlog: BACKLOG }), "listening");
  } catch (error) {
    const cause = (error as NodeJS.ErrnoException).code === "EADDRINUSE" ? "the port is in use" : reasonOf(error);
    throw new OperatorError(`Cannot listen on ${host}:${port}: ${cause}. Set PORT or HOST to another`);
  }

  const unanswered = new Set<ServerResponse>();
  function forget(this: ServerResponse) {
    unanswered.delete(this);
  }

  return {
    port: (http.address() as AddressInfo).port,

    serve(onRequest: RequestListener, onUpgrade: UpgradeHandler) {
      http.off("connection", turnAway).on("upgrade", onUpgrade);
      http.on("request", (request, response) => {
        unanswered.add(response.on("close", forget));
        onRequest(request, response);
      });
    },

    /** Takes no more requests, and lets those under way finish. WebSockets are left to their owners. */
    async drain() {
      http.close();
      const signal = AbortSignal.timeout(DRAIN_DEADLINE_MS);
      for (const response of unanswered) if (!response.headersSent) response.setHeader("connection", "close");
      for (const response of unanswered) await once(response, "close", { signal }).catch(() => {});
      http.closeAllConnections();
    },
  };
}
