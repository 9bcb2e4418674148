export { guessType } from './format';
export { guessTakenAt } from './taken-at';
export type * from './types';
