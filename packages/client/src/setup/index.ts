export { linkLost } from './carriers';
export { changeWifi } from './change-wifi';
export * from './new-device';
export type * from './types';
