import type { FeatureFactory } from "../platform/feature";

export const visitorPageFeature: FeatureFactory = () => ({});
