export * from './context';
export * from './required-context';
export type * from './types';
