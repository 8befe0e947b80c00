import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

export const root = fileURLToPath(new URL("..", import.meta.url));

/** Keeps Expo's command line off the network, and from asking questions. */
export const quietExpo = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" };

/** Runs a program in the project's folder, and ends this script if it fails. */
export function run(program, args, env = {}) {
  // Progress goes to standard error, since `npm pack` prints its result on standard output.
  const { status, error } = spawnSync(program, args, {
    cwd: root,
    stdio: ["inherit", 2, 2],
    env: { ...process.env, ...env },
  });
  if (status === 0) return;
  console.error(`Failed: ${[program, ...args].join(" ")}${error ? ` (${error.message})` : ""}`);
  process.exit(status ?? 1);
}
