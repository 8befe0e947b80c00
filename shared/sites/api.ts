export const sitesApi = {};
