export { describeError } from './describe-error';
export { i18n } from './instance';
export * from './language';
