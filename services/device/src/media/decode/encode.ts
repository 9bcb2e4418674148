import type { Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import type { Pictures } from '../types';
import { fromPixels, opaque, toPixels } from './pixels';
import { sizeFor, THUMB_HASH, THUMBNAIL } from './sizes';

const QUALITY = 80;
const FULL_QUALITY = 90;

/** Each picture is made from the pixels of the one before, so none carries metadata. */
export async function encodePictures(image: Sharp): Promise<Pictures> {
  const large = await toPixels(image);
  const small = await toPixels(fromPixels(large).resize(sizeFor(THUMBNAIL, large)));
  const tiny = sizeFor(THUMB_HASH, small);
  const rgba = await fromPixels(small).resize(tiny).ensureAlpha().raw().toBuffer();
  return {
    preview: await fromPixels(large).jpeg({ quality: QUALITY }).toBuffer(),
    thumbnail: await fromPixels(small).webp({ quality: QUALITY }).toBuffer(),
    thumbHash: Buffer.from(rgbaToThumbHash(tiny.width, tiny.height, rgba)).toString('base64'),
  };
}

export function encodeFull(image: Sharp): Promise<Uint8Array> {
  // Optimised coding would hold the whole picture in memory once more.
  return opaque(image).jpeg({ quality: FULL_QUALITY, optimiseCoding: false }).toBuffer();
}
