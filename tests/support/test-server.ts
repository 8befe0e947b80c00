import { setImmediate as nextTurn } from "node:timers/promises";
import { afterAll, beforeAll } from "vitest";
import { readSettings } from "@/server/platform/settings";
import { startServer } from "@/server/start-server";
import { manualClock } from "./manual-clock";
import { anonymous, register } from "./rest-client";
import { openTestDatabase } from "./test-database";
import { connect } from "./test-socket";

/**
 * The real server, in this process, on a free port. Its clock stands still unless `clock` is given; `env` holds
 * settings, and the rest goes to the platform.
 */
export async function startTestServer({ env = {}, clock = manualClock(), ...parts } = {}) {
  const database = parts.database ?? (await openTestDatabase());
  const start = (port) =>
    startServer(
      readSettings({
        PORT: String(port),
        JWT_SECRET: "a secret that only these tests use",
        RATE_LIMIT_FACTOR: "1000",
        LOG_LEVEL: "error",
        ...env,
      }),
      { ...parts, clock, database },
    );
  let running = await start(0);
  const { port } = running;
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    clock,
    database,
    platform: () => running.platform,
    ...anonymous(url),
    register: (displayName?, email?) => register(url, displayName, email),
    visit: (linkToken, options?) => connect(url, { linkToken }, options),
    /** Resolves once the server has no background work under way, that of sockets which have just closed included. */
    async settled() {
      const { sockets, tasks } = running.platform;
      // A client can see its socket closed before the server does.
      const closing = [...sockets.local.values()].filter((socket) => socket.readyState === socket.CLOSING);
      await Promise.all(closing.map((socket) => new Promise((resolve) => socket.once("close", resolve))));
      await tasks.settled();
    },
    async restart(whileDown = async () => {}) {
      await running.stop();
      // `fetch` shares this process, and would reuse its closed connections until the event loop has polled them.
      await nextTurn().then(nextTurn);
      await whileDown();
      running = await start(port);
    },
    async stop() {
      await running.stop();
      if (!parts.database) await database.close();
    },
  };
}

/** One server for the tests of a file, which keep apart by making their own people and sites. */
export function sharedServer(options?) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.stop());
  return server;
}
