export const invitationsApi = {};
