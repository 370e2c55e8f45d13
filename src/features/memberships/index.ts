export { HomeSwitcher } from './HomeSwitcher';
export { useEndedHomeExit, usePendingInvite } from './navigation-hooks';
