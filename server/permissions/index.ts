import type { FeatureFactory } from "../platform/feature";

export const permissionsFeature: FeatureFactory = () => ({});
