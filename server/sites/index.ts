import type { FeatureFactory } from "../platform/feature";

export const sitesFeature: FeatureFactory = () => ({});
