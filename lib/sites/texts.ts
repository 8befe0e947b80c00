export const siteTexts = {} as const;
