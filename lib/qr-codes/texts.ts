export const qrCodeTexts = {} as const;
