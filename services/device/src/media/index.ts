export { guessType } from './format';
export { createMediaProcessor } from './processor';
export { guessTakenAt } from './taken-at';
export type * from './types';
