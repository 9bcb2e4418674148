import type { Asset } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useId, useLayoutEffect, useState } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { createAssetList, shownLists } from './asset-list';

/** Lets the viewer page through these assets, for as long as the component is mounted. */
export function useAssetList(assets: readonly Asset[], loadMore?: () => void) {
  const navigation = useNavigation<RootScreenProps<'Tabs'>['navigation']>();
  const listId = useId();
  const [list] = useState(createAssetList);

  useLayoutEffect(() => list.show(assets, loadMore), [list, assets, loadMore]);
  useLayoutEffect(() => {
    shownLists.set(listId, list);
    return () => void shownLists.delete(listId);
  }, [listId, list]);

  const view = useCallback(
    (assetId: string) => navigation.push('Viewer', { itemKey: assetId, listId }),
    [navigation, listId],
  );
  return { list, view };
}
