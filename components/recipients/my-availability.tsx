export const MyAvailability = () => null;
