import { visitsApi } from "@shared/visits/api";
import type { FeatureFactory } from "../platform/feature";
import { route } from "../platform/http/route";
import { loadVisit } from "./visit";

export { confirmVisitor, dismissLinks, identifyVisitor, linkHeldBy, linkReaches, openLink, type Link } from "./links";
export { loadVisit };

export const visitsFeature: FeatureFactory = (platform) => ({
  routes: [route(visitsApi.read, ({ params, query }) => loadVisit(platform, params.token, query.q))],
});
