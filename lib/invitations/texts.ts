export const invitationTexts = {} as const;
