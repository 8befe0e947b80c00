export const gatesApi = {};
