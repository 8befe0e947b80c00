export const permissionsApi = {};
