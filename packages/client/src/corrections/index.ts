export * from './dates';
export * from './places';
export * from './send';
