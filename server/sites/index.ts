import type { FeatureFactory } from "../platform/feature";
import { siteRoutes } from "./routes";

export const sitesFeature: FeatureFactory = (platform) => ({ routes: siteRoutes(platform) });
