export type { NewAccount } from './accounts/service';
export type { TokenVerifier } from './auth/token-verifier';
export { type DeviceOptions, type RunningDevice, startDevice } from './device';
export type { DiskCare } from './disks/care';
export { type FileSystem, nodeFileSystem } from './disks/file-system';
export { runDevice } from './lifecycle';
export type { Board } from './setup/board';
export { createModels } from './vision/models';
export type { Models } from './vision/types';
