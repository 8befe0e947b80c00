export const RecentCalls = () => null;
