import type { Asset } from '@hearthroll/contracts';
import { blurUri } from '../pictures/blur';
import { PictureStack } from '../pictures/PictureStack';
import { usePicture } from '../pictures/use-picture';

/** Always the device's own upright picture, never the phone's, so that both mean the same crop. */
export function BasePicture({ asset }: { asset: Asset }) {
  const preview = usePicture(asset, 'preview', 'open');
  // A RAW file's preview can be the camera's, with other tones and edges than its edit will have.
  const developed = usePicture(asset.kind === 'raw' ? asset : null, 'large', 'open').layer;
  return (
    <PictureStack
      id={asset.currentVersionId}
      blurUri={blurUri(asset.thumbHash, preview.step)}
      layers={[preview.layer, developed && { ...developed, keepsEveryPixel: false }]}
      resizeMode="contain"
    />
  );
}
