import { spawn } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";

const children = new Set();
const folders = new Set();

process.on("exit", () => {
  for (const child of children) child.kill("SIGKILL");
  for (const folder of folders) removeFolder(folder);
});

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), "intercom-"));
  folders.add(folder);
  return folder;
}

export function removeFolder(folder) {
  folders.delete(folder);
  rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
}

const PORTS_EACH = 2000;
const firstPort = 11_000 + Number(process.env.VITEST_POOL_ID ?? 0) * PORTS_EACH;
let portsTried = randomInt(PORTS_EACH);

/** Each worker has its own, below those that the system hands out, so none is taken while its program restarts. */
export async function freePort() {
  const port = firstPort + ((portsTried += 1) % PORTS_EACH);
  const probe = createServer().listen(port, "127.0.0.1");
  try {
    await once(probe, "listening");
  } catch (error) {
    if (error.code === "EADDRINUSE") return freePort();
    throw error;
  }
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

/** A child process that keeps what it prints, on either stream. */
export function launch(program, args, options = {}) {
  const child = spawn(program, args, { stdio: ["ignore", "pipe", "pipe"], ...options });
  children.add(child);
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (chunk) => {
      output += chunk;
      child.emit("output");
    });
  }
  const exited = once(child, "close").then(([code]) => {
    children.delete(child);
    return { code, output };
  });

  return {
    pid: child.pid,
    output: () => output,
    /** Resolves to `{code, output}`. */
    exited,
    /** Resolves to the match once the output holds one. */
    printed: (pattern) =>
      new Promise((resolve, reject) => {
        function look() {
          const match = pattern.exec(output);
          if (!match) return;
          child.off("output", look);
          resolve(match);
        }
        child.on("output", look);
        look();
        exited.then(() => reject(new Error(`${program} ended before it printed ${pattern}:\n${output}`)), reject);
      }),
    end(signal = "SIGTERM") {
      child.kill(signal);
      return exited;
    },
  };
}
