export * from './instance';
export * from './useCurrentTime';
export * from './useDateFormatter';
export * from './useErrorMessage';
