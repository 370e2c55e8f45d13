export { LatestAnnouncements } from './LatestAnnouncements';
