import type { Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import type { Pictures } from '../types';
import { fromPixels, opaque, toPixels } from './pixels';
import { sizeFor, THUMB_HASH, THUMBNAIL } from './sizes';

/** Optimised coding triples the encoder's time, to save a few percent. */
const JPEG = { quality: 80, optimiseCoding: false };
const FULL_JPEG = { ...JPEG, quality: 90 };
const WEBP = { quality: 80, effort: 2 };

/** Each picture is made from the pixels of the one before, so none carries metadata. */
export async function encodePictures(image: Sharp): Promise<Pictures> {
  const large = await toPixels(image);
  const small = await toPixels(fromPixels(large).resize(sizeFor(THUMBNAIL, large)));
  const tiny = sizeFor(THUMB_HASH, small);
  const rgba = await fromPixels(small).resize(tiny).ensureAlpha().raw().toBuffer();
  return {
    preview: await fromPixels(large).jpeg(JPEG).toBuffer(),
    thumbnail: await fromPixels(small).webp(WEBP).toBuffer(),
    thumbHash: Buffer.from(rgbaToThumbHash(tiny.width, tiny.height, rgba)).toString('base64'),
  };
}

export function encodeFull(image: Sharp): Promise<Uint8Array> {
  return opaque(image).jpeg(FULL_JPEG).toBuffer();
}
