export { newRequestId } from './edits';
export type * from './types';
