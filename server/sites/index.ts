import type { FeatureFactory } from "../platform/feature";
import { siteRoutes } from "./routes";

export { deleteSite } from "./removal";

export const sitesFeature: FeatureFactory = (platform) => ({ routes: siteRoutes(platform) });
