import type { FeatureFactory } from "../platform/feature";
import { claimRoutes } from "./claim-routes";
import { deleteExpiredClaims } from "./claims";
import { createCodeGuard } from "./code-guard";

export { mailClaims } from "./claim-mail";
export { issueClaims, loadUnitInvites, withdrawStayClaims } from "./claims";
export { emptiesWithItsResidents, endMembership } from "./departures";
export { changeUnit, type UnitChange } from "./site-change";

export const peopleFeature: FeatureFactory = (platform) => {
  const guard = createCodeGuard(platform);
  return {
    routes: [...claimRoutes(platform, guard)],
    prune: () => deleteExpiredClaims(platform),
  };
};
