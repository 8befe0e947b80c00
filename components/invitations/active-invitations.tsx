export const ActiveInvitations = () => null;
