import type { Screens } from "../navigation/types";

export type SubscriptionRoutes = { Subscription: undefined };

export const subscriptionScreens: Screens<SubscriptionRoutes> = {};
