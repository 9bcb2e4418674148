import { useMemo } from 'react';
import { useAccountServices, usePlatform } from '../../services';
import { createAssetActions, type AssetActions } from './asset-actions';

export function useAssetActions(): AssetActions {
  const platform = usePlatform();
  const account = useAccountServices();
  return useMemo(() => createAssetActions(platform, account), [platform, account]);
}
