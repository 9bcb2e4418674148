import type { TimelineItem } from '@hearthroll/client';
import { usePlatform } from '../../services';
import type { PictureStep } from './picture-cache';
import type { Layer } from './use-picture';

/** The phone's own picture of an item, for while the device has none or cannot send it. */
export function usePhonePicture({ local }: TimelineItem, step: PictureStep | null): Layer | null {
  const { photos } = usePlatform();
  return local && (step === null || step === 'failed')
    ? { uri: photos.pictureUri(local.localId) }
    : null;
}
