export const SubscriptionBanner = () => null;
