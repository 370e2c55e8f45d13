export { useLockModeLabel } from './lock-hooks';
export { LockGate } from './LockGate';
