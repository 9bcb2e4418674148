export type { NewAccount } from './accounts/service';
export type { TokenVerifier } from './auth/token-verifier';
export { type DeviceOptions, type RunningDevice, startDevice } from './device';
