export type { NewAccount } from './accounts/service';
export type { TokenVerifier } from './auth/token-verifier';
export { type DeviceOptions, type RunningDevice, startDevice } from './device';
export { runDevice } from './lifecycle';
export type { Board } from './setup/board';
