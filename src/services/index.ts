export * from './client-id';
export * from './context';
export type * from './push';
export * from './required-context';
export type * from './types';
