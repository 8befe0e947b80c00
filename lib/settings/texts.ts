export const settingTexts = {} as const;
