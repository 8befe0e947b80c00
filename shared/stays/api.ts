export const staysApi = {};
