/** Makes the map's `tiles.json`. It takes the path of GeoNames' `cities500.txt`, for town names. */
import { readFile, writeFile } from 'node:fs/promises';
import { memoize, range, uniq } from 'es-toolkit';
import sharp from 'sharp';
import { TILES_ACROSS } from '../../src/features/map/projection';
import { inApp } from '../app-dir';
import { labelsOf } from './labels';
import { bodyOf, headOf } from './png';
import { svgOf } from './shapes';

const [, , geoNames] = process.argv;
if (!geoNames) throw new Error("Give the path of GeoNames' cities500.txt.");

const draw = memoize(async (svg: string) =>
  bodyOf(await sharp(Buffer.from(svg)).extractChannel(0).raw().toBuffer()),
);
const drawn: string[] = [];
for (const tile of range(TILES_ACROSS ** 2)) {
  drawn.push(await draw(svgOf(tile % TILES_ACROSS, Math.floor(tile / TILES_ACROSS))));
}

const bodies = uniq(drawn);
const tiles = {
  heads: {
    light: headOf({ water: '#BFDFF7', land: '#F6F4EC', border: '#A9B2BE' }),
    dark: headOf({ water: '#0C1E35', land: '#2B3B50', border: '#7A899C' }),
  },
  bodyByTile: drawn.map((body) => bodies.indexOf(body)).join(' '),
  bodies,
  labelsByTile: labelsOf(await readFile(geoNames, 'utf8')),
};
await writeFile(inApp('src/features/map/tiles.json'), `${JSON.stringify(tiles, null, 2)}\n`);
