import type { TimelineItem } from '@hearthroll/client';
import type { ReactNode } from 'react';
import { blurUri } from '../pictures/blur';
import { PictureStack } from '../pictures/PictureStack';
import { usePhonePicture } from '../pictures/use-phone-picture';
import { usePicture } from '../pictures/use-picture';
import { mayBeAnimated } from './showing';

interface StillProps {
  item: TimelineItem;
  isOpen: boolean;
  fallback?: ReactNode;
}

/** A photo or a video's poster, as sharp as has arrived so far. An open GIF or WebP moves. */
export function Still({ item, isOpen, fallback }: StillProps) {
  const { asset } = item;
  const urgency = isOpen ? 'open' : 'beside';
  const thumbnail = usePicture(asset, 'thumbnail', urgency);
  const preview = usePicture(asset, 'preview', urgency);
  const moving = usePicture(
    isOpen && asset && mayBeAnimated(asset) ? asset : null,
    'file',
    urgency,
  );
  const phonePicture = usePhonePicture(item, preview.step);

  return (
    <PictureStack
      id={item.key}
      blurUri={blurUri(asset?.thumbHash, thumbnail.step)}
      layers={[thumbnail.layer, phonePicture, preview.layer, moving.layer]}
      resizeMode="contain"
      fallback={preview.step === null && fallback}
    />
  );
}
