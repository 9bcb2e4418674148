export { createLibrary } from './library';
export { dayAt } from './timeline-days';
export type * from './types';
