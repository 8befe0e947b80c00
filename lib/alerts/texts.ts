export const alertTexts = {} as const;
