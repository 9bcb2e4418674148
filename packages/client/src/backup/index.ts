export { canList } from './conditions';
export { createBackupEngine } from './engine';
export type * from './types';
