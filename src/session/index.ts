export * from './contexts';
export * from './HomeDetailScreen';
export { useProject, useProjectDocument, useUnitDocument, useUserUpdater } from './queries';
export * from './runtime';
export { LOCK_STORAGE_KEY } from './session-controller';
export * from './SessionProvider';
export * from './SignOutDialog';
export * from './useDraft';
export * from './visibility-hooks';
