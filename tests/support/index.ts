export * from './documents';
export * from './emulators';
export * from './ids';
export * from './images';
export * from './mail';
export * from './office';
export * from './resident';
export * from './wait';
