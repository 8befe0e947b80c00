import type { FeatureFactory } from "../platform/feature";

export const subscriptionsFeature: FeatureFactory = () => ({});
