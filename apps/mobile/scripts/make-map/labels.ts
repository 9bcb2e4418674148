import { groupBy, mapValues, orderBy, round } from 'es-toolkit';
import { project, TILE_POINTS, TILES_ACROSS } from '../../src/features/map/projection';

const MIN_POPULATION = 20_000;
/** In points on the screen. */
const ROOM = { x: 96, y: 36 };

/** The largest towns of GeoNames' list that have room for a name, as lines of text by tile. */
export function labelsOf(geoNames: string): Record<number, string> {
  const towns = geoNames.split('\n').flatMap((line) => {
    const columns = line.split('\t');
    const [, name = '', , , lat, lon, , feature] = columns;
    const weight = Number(columns[14]) * (feature === 'PPLC' ? 3 : 1);
    if (!(weight >= MIN_POPULATION) || feature === 'PPLX') return [];
    return { name, weight, ...project({ lat: Number(lat), lon: Number(lon) }) };
  });
  const named: typeof towns = [];
  for (const town of orderBy(towns, ['weight'], ['desc'])) {
    const crowds = (other: typeof town) =>
      Math.abs(other.x - town.x) * TILE_POINTS < ROOM.x &&
      Math.abs(other.y - town.y) * TILE_POINTS < ROOM.y;
    if (!named.some(crowds)) named.push(town);
  }
  return mapValues(
    groupBy(named, ({ x, y }) => Math.floor(y) * TILES_ACROSS + Math.floor(x)),
    (inTile) =>
      inTile
        .map(({ name, x, y }) => [round(x % 1, 3), round(y % 1, 3), name].join('\t'))
        .join('\n'),
  );
}
