export * from './colors';
export * from './mark';
export * from './shadows';
export * from './shapes';
export * from './type';
