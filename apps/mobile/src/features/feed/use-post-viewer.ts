import type { Asset } from '@hearthroll/contracts';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useAssetList } from '../grid';
import type { ViewPictures } from './PostPictures';

const NONE: Asset[] = [];

/** The screen holds the viewer's pictures, since a card may be given to another post meanwhile. */
export function usePostViewer(): ViewPictures {
  const [opened, setOpened] = useState<{ assets: Asset[]; assetId: string }>();
  const { view } = useAssetList(opened?.assets ?? NONE);
  const show = useEffectEvent(view);
  useEffect(() => {
    if (opened) show(opened.assetId);
  }, [opened]);
  return useCallback((assets, assetId) => setOpened({ assets, assetId }), []);
}
