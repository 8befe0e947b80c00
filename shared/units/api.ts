export const unitsApi = {};
