import sharp, { type Sharp } from 'sharp';
import type { Size } from './sizes';

/** Red, green and blue, a byte each. */
export interface Pixels extends Size {
  data: Buffer;
}

/** JPEG has no transparency, so what is transparent is shown on white. */
export const opaque = (image: Sharp) => image.flatten({ background: 'white' });

export async function toPixels(image: Sharp): Promise<Pixels> {
  const { data, info } = await opaque(image)
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function fromPixels({ data, width, height }: Pixels): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 }, limitInputPixels: false });
}
