export { linkLost } from './carriers';
export * from './new-device';
export * from './own-device';
export { RESTORE_STEPS, type RestoredDevice, type RestorePlan, type RestoreStep } from './restore';
export type * from './types';
