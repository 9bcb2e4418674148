export { assertReachable } from '@hearthroll/client';
export type { AccountServices } from './account-services';
export { useAccountServices, useClient, usePlatform } from './context';
export { FOLLOWS_LIBRARY } from './query-client';
export { useRefresh } from './use-refresh';
