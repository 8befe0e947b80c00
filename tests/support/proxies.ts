import { createSocket } from "node:dgram";
import { once } from "node:events";
import { connect, createServer } from "node:net";

const LOOPBACK = "127.0.0.1";

// Timers of one length fire in the order they were set, so nothing is reordered.
const delayed = (delayMs, work) => (delayMs > 0 ? setTimeout(work, delayMs) : work());

/** Stands in front of a local server, and adds a delay each way. `cut` drops and refuses connections until `mend`. */
export async function startTcpProxy(targetUrl, delayMs = 0) {
  const open = new Set();
  let isCut = false;

  function forward(from, to) {
    open.add(from);
    from.on("data", (chunk) => delayed(delayMs, () => to.write(chunk)));
    from.on("close", () => open.delete(from) && delayed(delayMs, () => to.end()));
    from.on("error", () => {});
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (isCut) return void client.destroy();
    const upstream = connect({ host: LOOPBACK, port: Number(new URL(targetUrl).port), noDelay: true });
    forward(client, upstream);
    forward(upstream, client);
  }).listen(0, LOOPBACK);
  await once(server, "listening");

  function cut() {
    isCut = true;
    for (const socket of open) socket.destroy();
  }

  return {
    url: `http://${LOOPBACK}:${server.address().port}`,
    cut,
    mend: () => void (isCut = false),
    stop() {
      cut();
      server.close();
    },
  };
}

/** The same for UDP. Each client gets a port of its own towards the server, as behind a NAT. */
export async function startUdpProxy(targetPort, delayMs = 0) {
  const front = createSocket("udp4").bind(0, LOOPBACK);
  const backs = new Map();
  const blocked = new Set();
  let hasNetwork = true;
  let stopped = false;
  const send = (socket, packet, port, address) => delayed(delayMs, () => stopped || socket.send(packet, port, address));

  front.on("message", (packet, { address, port }) => {
    const client = `${address}:${port}`;
    if (!hasNetwork || blocked.has(client)) return;
    if (!backs.has(client)) {
      const back = createSocket("udp4").bind(0, LOOPBACK);
      back.on("message", (reply) => blocked.has(client) || send(front, reply, port, address));
      backs.set(client, back);
    }
    send(backs.get(client), packet, targetPort, LOOPBACK);
  });
  await once(front, "listening");

  return {
    port: front.address().port,
    /** Every present path goes dead for good, as when a phone changes network. New ones work after `between`. */
    async changeNetwork(between) {
      backs.forEach((_back, client) => blocked.add(client));
      hasNetwork = false;
      await between();
      hasNetwork = true;
    },
    stop() {
      stopped = true;
      for (const socket of [front, ...backs.values()]) socket.close();
    },
  };
}
