import { once } from "node:events";
import { WebSocket } from "ws";

const EVENT_DEADLINE_MS = 30_000;

/** A real socket to `/ws` that keeps what it receives. */
export async function openSocket(baseUrl, options = {}) {
  const socket = new WebSocket(`${baseUrl.replace("http", "ws")}/ws`, options);
  const received = [];
  const unread = [];
  const waiters = new Set();
  const closed = new Promise((resolve) => socket.on("close", resolve));

  socket.on("message", (data) => {
    const event = JSON.parse(data.toString());
    received.push(event);
    const waiter = [...waiters].find(({ matches }) => matches(event));
    if (waiter) waiter.resolve(event);
    else unread.push(event);
  });
  await once(socket, "open");
  socket.on("error", () => {});

  const send = (frame) => socket.send(JSON.stringify(frame));

  /** The oldest event of this type, with these fields, that no earlier `next` took. A list need only hold the value. */
  function next(type, fields = {}) {
    const matches = (event) =>
      Object.entries({ type, ...fields }).every(([name, value]) => [event[name]].flat().includes(value));
    const index = unread.findIndex(matches);
    if (index >= 0) return Promise.resolve(unread.splice(index, 1)[0]);
    const missing = new Error(`No ${type} ${JSON.stringify(fields)} came`);
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        missing.message += `; unread: ${JSON.stringify(unread).slice(0, 1500)}`;
        reject(missing);
      }, EVENT_DEADLINE_MS);
      const waiter = {
        matches,
        resolve(event) {
          clearTimeout(timer);
          waiters.delete(waiter);
          resolve(event);
        },
      };
      waiters.add(waiter);
    });
  }

  return {
    raw: socket,
    send,
    next,
    /** Resolves to the close code. */
    closed,
    all: (type) => received.filter((event) => event.type === type),
    /** Drops what it has kept, which a long run must. */
    forget() {
      received.length = unread.length = 0;
    },
    /** Resolves once the server has handled all that this socket sent, and all that it sent before has arrived. */
    async flush() {
      send({ type: "ping" });
      await next("pong");
    },
    async close() {
      socket.close();
      await closed;
    },
  };
}

export async function connect(baseUrl, auth, options?) {
  const socket = await openSocket(baseUrl, options);
  socket.send({ type: "auth", ...auth });
  await socket.next("ready");
  return socket;
}
