import { useMemo } from 'react';
import { useAccountServices, usePlatform, useRefresh } from '../../services';
import { createAssetActions, type AssetActions } from './asset-actions';

export function useAssetActions(): AssetActions {
  const platform = usePlatform();
  const account = useAccountServices();
  const refresh = useRefresh();
  return useMemo(
    () => createAssetActions(platform, account, refresh),
    [platform, account, refresh],
  );
}
