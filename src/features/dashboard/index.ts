export { HomeSummary } from './HomeSummary';
