import { createSocket } from "node:dgram";
import { once } from "node:events";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { findProgram } from "../../scripts/find-program.mjs";
import { freePort, launch, removeFolder, temporaryFolder } from "./processes";

const CONFIG = fileURLToPath(new URL("../../infra/turnserver.conf", import.meta.url));
const SECRET = "a TURN secret that only these tests use";
const STUN_BINDING_REQUEST = Buffer.from("000100002112a442000000000000000000000001", "hex");

/** coturn prints nothing once it is ready, so it is asked until it answers. */
export async function answersStun(port, child) {
  const probe = createSocket("udp4");
  const asking = setInterval(() => probe.send(STUN_BINDING_REQUEST, port, "127.0.0.1"), 25);
  const ended = child.exited.then(({ output }) => Promise.reject(new Error(`coturn ended:\n${output}`)));
  try {
    await Promise.race([once(probe, "message"), ended]);
  } finally {
    clearInterval(asking);
    probe.close();
  }
}

/**
 * coturn on loopback, with the config that is shipped. `env` holds the server's settings for it. It checks credentials
 * against the real time, so give the server the system clock. Unless `loopbackPeers` is false it relays to loopback,
 * which the shipped config forbids.
 */
export async function startCoturn({ loopbackPeers = true } = {}) {
  const port = await freePort();
  const folder = temporaryFolder();
  const child = launch(findProgram("turnserver"), [
    ...["-c", CONFIG, "--realm=intercom.test", `--static-auth-secret=${SECRET}`],
    ...["--listening-ip=127.0.0.1", "--relay-ip=127.0.0.1", `--listening-port=${port}`, "--relay-threads=1"],
    ...[`--pidfile=${join(folder, "pid")}`, `--db=${join(folder, "db")}`],
    ...(loopbackPeers ? ["--allow-loopback-peers", "--allowed-peer-ip=127.0.0.1"] : []),
  ]);
  await answersStun(port, child);
  return {
    port,
    env: { TURN_URLS: `turn:127.0.0.1:${port}`, TURN_SECRET: SECRET },
    output: child.output,
    async stop() {
      await child.end("SIGKILL");
      removeFolder(folder);
    },
  };
}
