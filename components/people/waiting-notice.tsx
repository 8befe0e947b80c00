export const WaitingNotice = () => null;
