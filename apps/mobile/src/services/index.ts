export type { AccountServices } from './account-services';
export { useAccountServices, useClient, usePlatform } from './context';
