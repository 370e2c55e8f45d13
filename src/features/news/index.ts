export const LatestAnnouncements = () => null;
