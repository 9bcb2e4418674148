import type { Client } from '@hearthroll/client';
import { invariant } from 'es-toolkit';
import { createContext, useContext, type Context } from 'react';
import type { Platform } from '../platform/types';
import type { AccountServices } from './account-services';

export const PlatformContext = createContext<Platform | null>(null);
export const ClientContext = createContext<Client | null>(null);
export const AccountContext = createContext<AccountServices | null>(null);

function useProvided<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  invariant(value, `This screen is shown without ${name}`);
  return value;
}

export const usePlatform = () => useProvided(PlatformContext, 'a platform');
export const useClient = () => useProvided(ClientContext, 'a client');
/** For the screens that are shown only while someone is signed in. */
export const useAccountServices = () => useProvided(AccountContext, 'a signed-in account');
