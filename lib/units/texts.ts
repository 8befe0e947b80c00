export const unitTexts = {} as const;
