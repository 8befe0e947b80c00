export const callsApi = {};
