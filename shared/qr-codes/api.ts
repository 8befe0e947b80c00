export const qrCodesApi = {};
