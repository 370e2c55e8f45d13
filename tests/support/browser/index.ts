export * from './app-page';
export * from './screenshots';
