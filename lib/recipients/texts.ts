export const recipientTexts = {} as const;
