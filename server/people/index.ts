import type { FeatureFactory } from "../platform/feature";

export const peopleFeature: FeatureFactory = () => ({});
