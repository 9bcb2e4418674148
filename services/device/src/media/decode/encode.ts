import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import type { Pictures } from '../types';
import { fromPixels, opaque, toPixels } from './pixels';
import { sizeFor, THUMB_HASH, THUMBNAIL } from './sizes';

/** Optimised coding triples the encoder's time, to save a few percent. */
const FULL_JPEG = { quality: 90, optimiseCoding: false };
/** At half a photo's size, each pixel has a colour of its own. */
const JPEG = { ...FULL_JPEG, quality: 80, chromaSubsampling: '4:4:4' };
const WEBP = { quality: 80, effort: 3 };

/** Each picture is made from the one before. None carries metadata. */
export async function encodePictures(image: Sharp): Promise<Pictures> {
  const { data: preview, info } = await opaque(image)
    .toColourspace('srgb')
    .jpeg(JPEG)
    .toBuffer({ resolveWithObject: true });
  // A JPEG can be decoded at a fraction of its size, which is quicker than shrinking its pixels.
  const size = { ...sizeFor(THUMBNAIL, info), fastShrinkOnLoad: false };
  const small = await toPixels(sharp(preview).resize(size));
  const tiny = sizeFor(THUMB_HASH, small);
  const rgba = await fromPixels(small).resize(tiny).ensureAlpha().raw().toBuffer();
  return {
    preview,
    thumbnail: await fromPixels(small).webp(WEBP).toBuffer(),
    thumbHash: Buffer.from(rgbaToThumbHash(tiny.width, tiny.height, rgba)).toString('base64'),
  };
}

export function encodeFull(image: Sharp): Promise<Uint8Array> {
  return opaque(image).jpeg(FULL_JPEG).toBuffer();
}
