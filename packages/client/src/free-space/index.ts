export { freeUpSpace } from './freeing';
export { olderThan, surveyPhone } from './survey';
export type * from './types';
