import type { FeatureFactory } from "../platform/feature";
export { loadRoster, type RosterEntry } from "./roster";

export const recipientsFeature: FeatureFactory = () => ({});
