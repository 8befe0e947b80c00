import type { FeatureFactory } from "../platform/feature";
import { unitRoutes } from "./routes";

export { findUnits } from "./directory";
export { lockSite } from "./store";

export const unitsFeature: FeatureFactory = (platform) => ({ routes: unitRoutes(platform) });
