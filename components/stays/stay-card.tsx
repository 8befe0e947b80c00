export const StayCard = () => null;
