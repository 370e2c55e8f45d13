export { useOpenRepairs } from './queries';
export { RepairRow } from './RepairRow';
