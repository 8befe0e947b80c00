export const recipientsApi = {};
