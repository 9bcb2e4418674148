import type { TimelineItem } from '@hearthroll/client';
import { skipToken, useQuery } from '@tanstack/react-query';
import { Image, Platform } from 'react-native';
import { usePlatform } from '../../services';
import type { Size } from './geometry';
import { pixelsOf } from './showing';

const measure = (uri: string) =>
  new Promise<Size>((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
  );

/** An item's size: as the device says, or as measured on the phone until the device knows. */
export function usePixels(item: TimelineItem | undefined, isZoomed: boolean): Size | null {
  const { photos } = usePlatform();
  const known = pixelsOf(item?.asset);
  const local = !known && item?.local?.kind === 'photo' ? item.local : null;
  const { data } = useQuery({
    queryKey: ['phone-picture-size', local?.localId, local?.modifiedMs],
    queryFn: local ? () => measure(photos.pictureUri(local.localId)) : skipToken,
    // To measure a photo iOS loads all of it, from iCloud if need be, so there that waits for a zoom.
    enabled: isZoomed || Platform.OS !== 'ios',
    staleTime: Infinity,
  });
  return known ?? data ?? null;
}
