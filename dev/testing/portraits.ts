import { createRequire } from 'node:module';
import sharp from 'sharp';

/** One of the six photos of groups of adults that the face library installs for its own demo. */
export const groupPhoto = (number: number) =>
  sharp(createRequire(import.meta.url).resolve(`@vladmandic/face-api/demo/sample${number}.jpg`));
