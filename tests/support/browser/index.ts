export * from './app-page';
export * from './listeners';
export * from './screenshots';
