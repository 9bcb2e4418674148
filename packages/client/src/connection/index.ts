export { formatAddress } from './address';
export { assertReachable } from './assert-reachable';
export { cancelled } from './deadline';
export { errorOfReply, expectSuccess, isSuccess } from './replies';
export { addressOf } from './request';
export type * from './types';
