/**
 * A tile's PNG in two halves: a head with the palette, one for each theme, and a body with the
 * pixels. No encoder keeps a given palette in a given order, so the few chunks are written here.
 */
import { crc32, deflateSync } from 'node:zlib';
import { TILE_PIXELS } from '../../src/features/map/projection';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BITS_PER_PIXEL = 4;
const WITH_PALETTE = 3;
/** Shades from water to land, and as many from land to border, which smooth the edges. */
const STEPS = 2;

function chunk(type: string, data: Uint8Array): Buffer {
  const whole = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  whole.writeUInt32BE(data.length);
  whole.writeUInt32BE(crc32(whole.subarray(4, -4)), whole.length - 4);
  return whole;
}

/** Its length is a multiple of three, so in base 64 a body can simply follow it. */
export function headOf(colours: { water: string; land: string; border: string }): string {
  const rgb = (colour: string) => [...Buffer.from(colour.slice(1), 'hex')];
  const shades = (from: number[], to: number[]) =>
    Array.from({ length: STEPS }, (_, step) =>
      from.map((value, at) => value + (((to[at] ?? 0) - value) * step) / STEPS),
    ).flat();
  const [water, land, border] = [rgb(colours.water), rgb(colours.land), rgb(colours.border)];
  const palette = Buffer.from([...shades(water, land), ...shades(land, border), ...border]);

  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, BITS_PER_PIXEL, WITH_PALETTE, 0, 0, 0]);
  for (const offset of [0, 4]) header.writeUInt32BE(TILE_PIXELS, offset);
  return Buffer.concat([SIGNATURE, chunk('IHDR', header), chunk('PLTE', palette)]).toString(
    'base64',
  );
}

export function bodyOf(greys: Buffer): string {
  const shadeAt = (at: number) => Math.round(((greys[at] ?? 0) / 255) * 2 * STEPS);
  // Each row begins with a zero, for "no filter".
  const rows = Buffer.alloc(TILE_PIXELS * (1 + TILE_PIXELS / 2));
  for (let at = 0; at < greys.length; at += 2) {
    rows[at / 2 + Math.floor(at / TILE_PIXELS) + 1] =
      (shadeAt(at) << BITS_PER_PIXEL) | shadeAt(at + 1);
  }
  const pixels = chunk('IDAT', deflateSync(rows, { level: 9 }));
  return Buffer.concat([pixels, chunk('IEND', Buffer.alloc(0))]).toString('base64');
}
