import type { FeatureFactory } from "../platform/feature";

export const unitsFeature: FeatureFactory = () => ({});
