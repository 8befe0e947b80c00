import type { FeatureFactory } from "../platform/feature";
import { pruneInvitations } from "./records";
import { invitationRoutes } from "./routes";
import { invitedOpenRoute } from "./visits";

export { revokeInvitationsMadeBy, revokeInvitationsOfUnit } from "./records";
export { findInvitationLink, invitedAccess } from "./visits";

export const invitationsFeature: FeatureFactory = (platform) => ({
  routes: [...invitationRoutes(platform), invitedOpenRoute(platform)],
  prune: () => pruneInvitations(platform),
});
