import { createSocket } from "node:dgram";
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { packagePath } from "@/server/platform/package-root";
import { freePort, launch, removeFolder, temporaryFolder } from "./processes";

const STUN_BINDING_REQUEST = Buffer.from("000100002112a442000000000000000000000001", "hex");

/** coturn prints nothing once it is ready, so it is asked until it answers. */
async function answersStun(port, child) {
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
 * coturn on loopback, by the script and the config that are shipped. `env` holds the server's settings for it. It checks
 * credentials against the real time, so give the server the system clock. Unless `loopbackPeers` is false it relays to
 * loopback, which the shipped config forbids.
 */
export async function startCoturn({ loopbackPeers = true, secret = "a TURN secret that only these tests use" } = {}) {
  const port = await freePort();
  const folder = temporaryFolder();
  writeFileSync(join(folder, "secret"), secret);
  const args = [
    ...["--listening-ip=127.0.0.1", "--relay-ip=127.0.0.1", `--listening-port=${port}`, "--relay-threads=1"],
    ...["--pidfile=pid", "--db=db"],
    ...(loopbackPeers ? ["--allow-loopback-peers", "--allowed-peer-ip=127.0.0.1"] : []),
  ];
  const env = { PATH: process.env.PATH, TMPDIR: folder, DOMAIN: "localhost", TURN_SECRET_FILE: "secret" };
  const child = launch("sh", [packagePath("infra", "start-coturn.sh"), ...args], { cwd: folder, env });
  await answersStun(port, child);
  return {
    port,
    env: { TURN_URLS: `turn:127.0.0.1:${port}`, TURN_SECRET: secret },
    async stop() {
      await child.end("SIGKILL");
      removeFolder(folder);
    },
  };
}
