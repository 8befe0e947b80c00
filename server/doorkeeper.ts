import { confirmSession, readAccessToken } from "./accounts";
import type { Platform } from "./platform/platform";
import type { Doorkeeper } from "./platform/sockets/frames";
import { confirmVisitor, identifyVisitor } from "./visits";

/** A socket belongs to a signed-in user, or to a visitor who holds a link. */
export const createDoorkeeper = (platform: Platform): Doorkeeper => ({
  async identify({ token, linkToken = "" }) {
    if (token) return { kind: "user", ...(await readAccessToken(platform, token)) };
    return identifyVisitor(platform, linkToken);
  },
  async confirm(identity) {
    if (identity.kind === "user") await confirmSession(platform.db, identity);
    else await confirmVisitor(platform, identity);
  },
});
