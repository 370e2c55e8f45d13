export * from './colors';
export * from './metrics';
export * from './paper-theme';
export * from './shadows';
export * from './typography';
