import type { FeatureFactory } from "../platform/feature";

export const operationsFeature: FeatureFactory = () => ({});
