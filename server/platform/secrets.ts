import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { writePrivateFile } from "./data-folder";
import type { Settings } from "./settings";
import { newToken } from "./tokens";

function storedSecret(dataDir: string, name: string) {
  const file = join(dataDir, name);
  if (!existsSync(file)) writePrivateFile(dataDir, name, newToken() + newToken());
  return readFileSync(file, "utf8").trim();
}

/** Each secret as it is set, or else the one made at first start. The gateway's is its own: another party holds it. */
export const loadSecrets = ({ dataDir, jwtSecret, pushGatewayUrl, pushGatewaySecret }: Settings) => ({
  signingSecret: jwtSecret ?? storedSecret(dataDir, "jwt-secret"),
  gatewaySecret: pushGatewaySecret ?? (pushGatewayUrl ? storedSecret(dataDir, "push-gateway-secret") : ""),
});
