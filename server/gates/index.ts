import type { FeatureFactory } from "../platform/feature";

export const gatesFeature: FeatureFactory = () => ({});
