import { once, range } from 'es-toolkit';
import sharp from 'sharp';

const JPEG_START_BYTES = 2;
const COMMENT_CHARS = 10;
const COMMENT_HEAD = Buffer.from([0xff, 0xfe, 0, COMMENT_CHARS + 2]);

/** Gives the maker of numbered JPEGs: a few flat colours, each made distinct by a comment. */
export const syntheticPhotos = once(async () => {
  const colours = await Promise.all(
    range(0, 360, 15).map((hue) =>
      sharp({ create: { width: 64, height: 48, channels: 3, background: `hsl(${hue}, 45%, 60%)` } })
        .jpeg()
        .toBuffer(),
    ),
  );
  return (number: number): Buffer => {
    const jpeg = colours[number % colours.length] as Buffer;
    return Buffer.concat([
      jpeg.subarray(0, JPEG_START_BYTES),
      COMMENT_HEAD,
      Buffer.from(String(number).padStart(COMMENT_CHARS)),
      jpeg.subarray(JPEG_START_BYTES),
    ]);
  };
});
