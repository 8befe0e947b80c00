export const permissionTexts = {} as const;
