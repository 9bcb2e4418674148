import type { InitialState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAccountServices } from '../../services';

const ROUTE_OVER_LIBRARY: InitialState = {
  routes: [{ name: 'Tabs' }, { name: 'ConnectionRoute', params: { isFirstRun: true } }],
};

/** The devices that this phone has set up, until their owner has seen the Connection route. */
export const justSetUp = new Set<string>();

/** Where the signed-in screens start, if not at the Library. */
export function useFirstScreens(): InitialState | undefined {
  const { id } = useAccountServices().session.device;
  const [isFirstRun] = useState(() => justSetUp.has(id));
  useEffect(() => void justSetUp.delete(id), [id]);
  return isFirstRun ? ROUTE_OVER_LIBRARY : undefined;
}
