export * from './drafts-slice';
export * from './outbox-slice';
export * from './pending-blocks-slice';
export * from './preferences-slice';
export * from './prompts-slice';
export * from './session-slice';
export * from './store';
