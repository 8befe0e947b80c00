export const subscriptionTexts = {} as const;
