// Installs and builds what is missing or out of date. It runs before anything is installed, so it needs only Node.
// `npm run setup -- server visitor` builds only the parts named.
import { existsSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { root, run } from "./run.mjs";

const read = (path) => (existsSync(join(root, path)) ? readFileSync(join(root, path), "utf8") : undefined);

const { packageManager, engines } = JSON.parse(read("package.json"));

const oldestNode = engines.node.replace(">=", "");
if (process.versions.node.localeCompare(oldestNode, "en", { numeric: true }) < 0) {
  console.error(`This needs Node ${oldestNode} or later, and this is ${process.versions.node}`);
  process.exit(1);
}

// pnpm keeps a copy of the lock file that it last installed.
if (read("node_modules/.pnpm/lock.yaml") !== read("pnpm-lock.yaml")) {
  console.error("Installing the libraries…");
  // What npm installed does not follow the lock file.
  if (read("node_modules/.package-lock.json")) rmSync(join(root, "node_modules"), { recursive: true });
  // The builds need the development libraries, even under NODE_ENV=production.
  const install = ["install", "--frozen-lockfile", "--ignore-scripts", "--prod=false"];
  run("npx", ["--yes", packageManager, ...install], { CI: "1" });
}

const { buildParts } = await import("./build.mjs");
await buildParts(process.argv.slice(2));
