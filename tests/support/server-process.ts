import { tmpdir } from "node:os";
import { packagePath } from "@/server/platform/package-root";
import { freePort, launch, removeFolder, temporaryFolder } from "./processes";
import { anonymous, register } from "./rest-client";
import { seedDataFolder } from "./test-database";
import { connect } from "./test-socket";

// Tests pass on their worker's flag (see vitest.config.ts). Benchmarks have none, and so run Node as it comes.
const thrift = process.execArgv.filter((flag) => flag === "--liftoff-only");
const BUILT_CLI = [process.execPath, ...thrift, packagePath("dist", "cli.js")];

/** The built command line, with no settings but those given. */
export const launchCli = (args, env = {}, [program, ...before] = BUILT_CLI) =>
  launch(program, [...before, ...args], { cwd: tmpdir(), env: { PATH: process.env.PATH, ...env } });

/** Resolves to `{code, output}`. */
export const runCli = (args, env?) => launchCli(args, env).exited;

/**
 * The built server as a child process, on a free port and the real clock. Unless `env` says otherwise its data is in a
 * new folder, which `stop` removes. `command` is another way to run it, such as an installed package.
 */
export async function startServerProcess({ env = {}, command = BUILT_CLI } = {}) {
  const ownFolder = env.DATA_DIR ? undefined : temporaryFolder();
  const settings = { PORT: String(await freePort()), DATA_DIR: ownFolder, RATE_LIMIT_FACTOR: "1000", ...env };
  if (ownFolder && !env.DATABASE_URL) await seedDataFolder(ownFolder);
  let child;

  /** On the same port and data as before. */
  async function start() {
    child = launchCli(["serve"], settings, command);
    await child.printed(/Ready at/);
  }
  await start();
  const url = `http://127.0.0.1:${settings.PORT}`;

  return {
    url,
    dataDir: settings.DATA_DIR,
    pid: () => child.pid,
    output: () => child.output(),
    printed: (pattern) => child.printed(pattern),
    ...anonymous(url),
    register: (displayName?, email?) => register(url, displayName, email),
    visit: (linkToken, options?) => connect(url, { linkToken }, options),
    /** Runs an operator's command with this server's settings. */
    cli: (...args) => launchCli(args, settings, command).exited,
    start,
    kill: (signal = "SIGKILL") => child.end(signal),
    async restart(signal = "SIGKILL") {
      await child.end(signal);
      await start();
    },
    async stop(signal = "SIGKILL") {
      await child.end(signal);
      if (ownFolder) removeFolder(ownFolder);
    },
  };
}
