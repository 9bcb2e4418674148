export * from './colors';
export * from './shadows';
export * from './shapes';
export * from './type';
