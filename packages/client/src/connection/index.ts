export { formatAddress } from './address';
export { cancelled } from './deadline';
export { errorOfReply, expectSuccess, isSuccess } from './replies';
export { addressOf } from './request';
export type * from './types';
