import type { FeatureFactory } from "../platform/feature";
import { deleteExpiredResets } from "./passwords";
import { profileRoutes } from "./profile-routes";
import { endIdleSessions } from "./sessions";
import { signInRoutes } from "./sign-in-routes";

export { readAccessToken } from "./access-tokens";
export { createResetLink } from "./passwords";
export { pushToUsers } from "./push-tokens";
export { authenticate, confirmSession, signedOut } from "./sessions";
export { findUserByEmail, loadUser } from "./users";

export const accountsFeature: FeatureFactory = (platform) => ({
  routes: [...signInRoutes(platform), ...profileRoutes(platform)],
  async prune() {
    await endIdleSessions(platform);
    await deleteExpiredResets(platform);
  },
});
