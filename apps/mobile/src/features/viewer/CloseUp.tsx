import type { TimelineItem } from '@hearthroll/client';
import { PixelRatio, Platform, View } from 'react-native';
import { PictureStack } from '../pictures/PictureStack';
import { usePhonePicture } from '../pictures/use-phone-picture';
import { usePicture } from '../pictures/use-picture';
import { fullResolutionScale, type Size } from './geometry';
import { closeUpRendition, mayBeAnimated } from './showing';

interface CloseUpProps {
  item: TimelineItem;
  pixels: Size;
  frame: Size;
}

/**
 * Every pixel of a zoomed photo, over its preview. Phones decode a picture at the size of its
 * view, so this view is as large as the photo, and is scaled down to fit.
 */
export function CloseUp({ item, pixels, frame }: CloseUpProps) {
  const { asset } = item;
  const rendition = asset && mayBeAnimated(asset) ? null : closeUpRendition(pixels, Platform.OS);
  const full = usePicture(rendition && asset, rendition ?? 'full', 'open');
  const phonePicture = usePhonePicture(item, full.step);
  if (!rendition) return null;

  const width = pixels.width / PixelRatio.get();
  const height = pixels.height / PixelRatio.get();
  return (
    <View
      style={{
        position: 'absolute',
        left: (frame.width - width) / 2,
        top: (frame.height - height) / 2,
        width,
        height,
        transform: [{ scale: 1 / fullResolutionScale(pixels, frame, PixelRatio.get()) }],
      }}
    >
      <PictureStack id={item.key} layers={[phonePicture, full.layer]} resizeMode="contain" />
    </View>
  );
}
