import { accountsApi } from "@shared/accounts/api";
import type { FeatureFactory } from "../platform/feature";
import { route } from "../platform/http/route";
import { deleteAccount } from "./account-deletion";
import { claimRoutes } from "./claim-routes";
import { deleteExpiredClaims } from "./claims";
import { createCodeGuard } from "./code-guard";
import { joinRoutes } from "./join-routes";
import { memberRoutes } from "./member-routes";

export { mailClaim, mailClaims } from "./claim-mail";
export { issueClaims, loadUnitInvites, withdrawStayClaims } from "./claims";
export { endMembership } from "./departures";
export { loadPeople } from "./directory";
export { changeSite, changeUnit, type SiteChange, type UnitChange } from "./site-change";

export const peopleFeature: FeatureFactory = (platform) => {
  const guard = createCodeGuard(platform);
  return {
    routes: [
      ...claimRoutes(platform, guard),
      ...joinRoutes(platform, guard),
      ...memberRoutes(platform),
      route(accountsApi.deleteAccount, ({ actor }) => deleteAccount(platform, actor.userId)),
    ],
    prune: () => deleteExpiredClaims(platform),
  };
};
