export { useWaitingPackages } from './queries';
export { WaitingPackagesRow } from './WaitingPackagesRow';
