import type { FeatureFactory } from "../platform/feature";
import { availabilityRoutes } from "./availability-routes";
import { listRoutes } from "./list-routes";

export { appendRecipient, dropRecipient, listedUserIds, unitIsFull } from "./order";
export { prepareRoster } from "./roster";

export const recipientsFeature: FeatureFactory = (platform) => ({
  routes: [...listRoutes(platform), ...availabilityRoutes(platform)],
});
