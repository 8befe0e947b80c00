import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { Settings } from "./settings";
import { newToken } from "./tokens";

/** JWT_SECRET, or else the one made at first start, which only its owner can read. */
export function loadSigningSecret({ jwtSecret, dataDir }: Settings): string {
  if (jwtSecret) return jwtSecret;
  const file = join(dataDir, "jwt-secret");
  if (!existsSync(file)) {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    writeFileSync(`${file}.new`, newToken() + newToken(), { mode: 0o600, flush: true });
    renameSync(`${file}.new`, file);
  }
  return readFileSync(file, "utf8");
}
