export { canList } from './conditions';
export { createBackupEngine } from './engine';
export { createFileSender } from './file-sender';
export type * from './types';
