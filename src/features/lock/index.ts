export { useLockMode, useLockModeLabel } from './lock-hooks';
export { LockGate } from './LockGate';
