import { existsSync, readdirSync } from "node:fs";
import { delimiter, join } from "node:path";

/** What the tests start, beside Node. */
export const testPrograms = {
  chromium: { debianPackage: "chromium", otherNames: ["chromium-browser", "google-chrome"], setting: "CHROMIUM_PATH" },
  turnserver: { debianPackage: "coturn" },
  postgres: { debianPackage: "postgresql" },
  "redis-server": { debianPackage: "redis-server" },
  caddy: { debianPackage: "caddy" },
};

// Debian keeps PostgreSQL's programs off the PATH, in a folder for each version.
const POSTGRES_HOME = "/usr/lib/postgresql";

/** The program's full path, if it is installed. */
export function findProgram(name) {
  const { otherNames = [], setting } = testPrograms[name] ?? {};
  if (setting && process.env[setting]) return process.env[setting];
  const versions = existsSync(POSTGRES_HOME) ? readdirSync(POSTGRES_HOME).sort((a, b) => b - a) : [];
  const folders = [
    ...process.env.PATH.split(delimiter),
    ...versions.map((version) => join(POSTGRES_HOME, version, "bin")),
  ];
  return [name, ...otherNames].flatMap((file) => folders.map((folder) => join(folder, file))).find(existsSync);
}
