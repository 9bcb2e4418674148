export { linkLost } from './carriers';
export * from './new-device';
export * from './own-device';
export type * from './types';
