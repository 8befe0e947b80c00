import type { FeatureFactory } from "../platform/feature";

export const qrCodesFeature: FeatureFactory = () => ({});
