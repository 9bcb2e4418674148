import { base64 } from '@scure/base';
import { attempt } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { thumbHashToDataURL } from 'thumbhash';
import type { PictureStep } from './picture-cache';

/** A few screens of the densest grid. */
const blurs = new LRUCache<string, string>({
  max: 500,
  memoMethod: (thumbHash) => attempt(() => thumbHashToDataURL(base64.decode(thumbHash)))[1] ?? '',
});

/** A ThumbHash as a picture. Decoding one costs more than reading a thumbnail that is on disk. */
export function blurUri(thumbHash: string | null | undefined, step: PictureStep | null) {
  return thumbHash && step !== 'looking' && step !== 'found' ? blurs.memo(thumbHash) : null;
}
