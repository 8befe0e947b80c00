export const subscriptionsApi = {};
