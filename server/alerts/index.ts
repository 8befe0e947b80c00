import type { FeatureFactory } from "../platform/feature";

export const alertsFeature: FeatureFactory = () => ({});
