import type { Asset, Rendition } from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useAccountServices } from '../../services';
import type { PictureStep, Urgency } from './picture-cache';

/** One file that shows a picture. */
export interface Layer {
  uri: string;
  /** Android halves a picture until it nears its view's size, and always to 2048 pixels or less. */
  keepsEveryPixel?: boolean;
  onError?: () => void;
}

/** A rendition of the asset, fetched while the component is mounted. No step: there is none. */
export function usePicture(
  asset:
    | (Pick<Asset, 'id' | 'currentVersionId' | 'pictureState'> & Partial<Pick<Asset, 'accountId'>>)
    | null,
  rendition: Rendition,
  urgency: Urgency,
): { step: PictureStep | null; layer: Layer | null } {
  const { pictures, session } = useAccountServices();
  const assetId = asset?.id;
  const versionId = asset?.pictureState === 'ready' ? asset.currentVersionId : null;
  const ownerId = asset?.accountId === session.account.id ? undefined : asset?.accountId;
  const picture = useMemo(
    () => (assetId && versionId ? { assetId, versionId, rendition, ownerId } : null),
    [assetId, versionId, rendition, ownerId],
  );
  const watch = useCallback(
    (onChange: () => void) => (picture ? pictures.watch(picture, urgency, onChange) : noop),
    [pictures, picture, urgency],
  );
  const step = useSyncExternalStore(watch, () => picture && pictures.stepOf(picture));

  const uri = picture && pictures.uriOf(picture);
  if (!uri) return { step, layer: null };
  const onError = () => void pictures.replace(picture);
  return { step, layer: { uri, onError, keepsEveryPixel: rendition !== 'thumbnail' } };
}
