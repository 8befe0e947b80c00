import type { Screens } from "../navigation/types";
import { Subscription } from "./subscription";

export type SubscriptionRoutes = { Subscription: undefined };

export const subscriptionScreens: Screens<SubscriptionRoutes> = {
  Subscription: { path: "subscription", component: Subscription },
};
