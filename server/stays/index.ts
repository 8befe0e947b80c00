import type { FeatureFactory } from "../platform/feature";

export const staysFeature: FeatureFactory = () => ({});
