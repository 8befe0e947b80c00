import type { FeatureFactory } from "../platform/feature";

export const invitationsFeature: FeatureFactory = () => ({});
