/** Models that need no weights: in a picture of upright stripes, each known colour is a face. */
import type { Models } from '@hearthroll/device';
import { asyncNoop, range, uniq } from 'es-toolkit';
import sharp from 'sharp';

const STRIPE_PX = 32;

/** A point in the recogniser's space, by its first few numbers. */
const at = (...start: number[]) => Float32Array.from(range(128), (n) => start[n] ?? 0);

/** The twins are nearly alike. Grandma young and old are too unlike to be grouped unaided. */
const CAST = {
  ada: { colour: [255, 0, 0], vector: at(1) },
  ben: { colour: [0, 255, 0], vector: at(0, 1) },
  twin: { colour: [0, 0, 255], vector: at(0, 0, 1) },
  otherTwin: { colour: [0, 255, 255], vector: at(0, 0, 1, 0.1) },
  youngGrandma: { colour: [255, 255, 0], vector: at(0, 0, 0, 0, 1) },
  oldGrandma: { colour: [255, 0, 255], vector: at(0, 0, 0, 0, 1, 0.9) },
};
export type CastName = keyof typeof CAST;

let pictureCount = 0;

/** No two have the same bytes. */
export function pictureOf(...names: CastName[]): Promise<Buffer> {
  const row = names.flatMap((name) => range(STRIPE_PX).flatMap(() => CAST[name].colour));
  const raw = { width: row.length / 3, height: STRIPE_PX + pictureCount++, channels: 3 } as const;
  return sharp(Buffer.from(range(raw.height).flatMap(() => row)), { raw })
    .png()
    .toBuffer();
}

async function findFaces(preview: Uint8Array) {
  const { width } = await sharp(preview).metadata();
  const row = await sharp(preview).extract({ left: 0, top: 0, width, height: 1 }).raw().toBuffer();
  const seen = range(STRIPE_PX / 2, width, STRIPE_PX).flatMap((x) =>
    Object.values(CAST).filter(({ colour }) =>
      colour.every((value, channel) => Math.abs(value - (row[3 * x + channel] ?? 0)) < 40),
    ),
  );
  const crop = await sharp(preview).webp().toBuffer();
  return uniq(seen).map(({ vector }) => ({ vector, sizePx: STRIPE_PX, crop }));
}

const hasNoSiglip = () => Promise.reject(new Error('The stand-in has no SigLIP'));

/** For a test device's `createModels`. Every picture shows a dog, and the words "Open daily". */
export const standInModels = (): Models => ({
  findObjects: async () => ['dog'],
  readText: async () => ['Open daily'],
  findFaces,
  embedPicture: hasNoSiglip,
  embedWords: hasNoSiglip,
  tryOut: hasNoSiglip,
  release: asyncNoop,
});
