import type { FeatureFactory } from "../platform/feature";
import { importRoutes } from "./import-routes";
import { unitRoutes } from "./routes";
import { slipsRoute } from "./slips";
import { discardAbandonedImports } from "./staging";

export { findUnits } from "./directory";
export { loadUnitsOfSite } from "./store";

export const unitsFeature: FeatureFactory = (platform) => ({
  routes: [...unitRoutes(platform), ...importRoutes(platform), slipsRoute(platform)],
  prune: () => discardAbandonedImports(platform),
});
