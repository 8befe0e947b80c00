import { findProgram } from "../../scripts/find-program.mjs";
import { freePort, launch } from "./processes";

/** A Redis server of its own on a free port, which keeps nothing across a restart. */
export async function startRedis() {
  const port = await freePort();
  let child;
  async function start() {
    child = launch(findProgram("redis-server"), ["--port", String(port), "--bind", "127.0.0.1", "--save", ""]);
    await child.printed(/Ready to accept connections/);
  }
  await start();
  return { url: `redis://127.0.0.1:${port}`, start, stop: () => child.end("SIGKILL") };
}
