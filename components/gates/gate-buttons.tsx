export const GateButtons = () => null;
