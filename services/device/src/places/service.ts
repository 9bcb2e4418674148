import { createRequire } from 'node:module';
import type { SearchLanguage, Town } from '@hearthroll/contracts';
import zoneAt from '@photostructure/tz-lookup';
import { pick, uniqBy } from 'es-toolkit';
import { createSoleWorker } from '../sole-worker';
import type * as worker from '../workers/places';
import { countryName, hasPoint, type NamedPoint, placeName, type Point, townId } from './place';

type Tasks = typeof worker;
export type Places = ReturnType<typeof createPlaces>;

/** Names places from the bundled list, in one thread that is started on demand. */
export function createPlaces() {
  const pool = createSoleWorker({
    filename: createRequire(import.meta.url).resolve('#workers/places'),
    // Loading the list would grow it by 14 MB, for as long as the thread lives.
    resourceLimits: { maxYoungGenerationSizeMb: 3 },
  });
  const run = <Name extends keyof Tasks>(name: Name, task: Parameters<Tasks[Name]>[0]) =>
    pool.run(name, task) as Promise<ReturnType<Tasks[Name]>>;

  const at = async (points: Point[]) =>
    points.length > 0
      ? run(
          'placesAt',
          points.map((point) => pick(point, ['lat', 'lon'])),
        )
      : [];

  return {
    at,

    /** An asset's `placeName`. Null without coordinates, and on the open sea. */
    async nameAt(subject: { lat: number | null; lon: number | null }): Promise<string | null> {
      const [place] = await at([subject].filter(hasPoint));
      return place ? placeName(place) : null;
    },

    /** Looks these up at once, and resolves to a function that gives any of them its name. */
    async namerOf(points: Point[]): Promise<(point: Point) => NamedPoint> {
      const keyOf = ({ lat, lon }: Point) => `${lat} ${lon}`;
      const distinct = uniqBy(points, keyOf);
      const found = await at(distinct);
      const placeOf = new Map(distinct.map((point, index) => [keyOf(point), found[index]]));
      return (point) => {
        const place = placeOf.get(keyOf(point));
        return { lat: point.lat, lon: point.lon, placeName: place ? placeName(place) : null };
      };
    },

    async findTowns(text: string): Promise<Town[]> {
      return (await run('townsNamed', text)).map((town) => ({
        ...pick(town, ['name', 'region', 'lat', 'lon']),
        id: townId(town),
        country: countryName(town.countryCode),
        timeZone: zoneAt(town.lat, town.lon),
      }));
    },

    countryNames: (language: SearchLanguage) => run('countryNames', language),

    close: pool.close,
  };
}
