export const callTexts = {} as const;
