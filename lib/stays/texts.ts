export const stayTexts = {} as const;
