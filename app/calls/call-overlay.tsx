export const CallOverlay = () => null;
