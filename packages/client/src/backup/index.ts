export { createBackupEngine } from './engine';
export type * from './types';
