import { spawn } from "node:child_process";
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

export async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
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
