export const ReadinessBanner = () => null;
