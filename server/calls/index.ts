import type { FeatureFactory } from "../platform/feature";
export { reviewLiveCalls, tellCallerGateOpened } from "./channels";

export const callsFeature: FeatureFactory = () => ({});
