export * from './backup';
export * from './cloud';
export * from './connection';
export * from './library';
export * from './media-store';
export type * from './observable';
export type * from './ports';
export * from './session';
export * from './setup';
