/** The bundled list of towns and the borders between countries. Only a worker loads this. */
import { type SearchLanguage, searchLanguageSchema } from '@hearthroll/contracts';
import { featuresContaining } from '@rapideditor/country-coder';
import { clamp, compact, maxBy, memoize, minBy, once, orderBy, uniq } from 'es-toolkit';
import { plainText } from '../search/words';
import { countryName, type Place, type Point } from './place';
import { type ListedTown, unpackTowns } from './town-list';
import packedTowns from './towns.json' with { type: 'json' };

const KM_PER_DEGREE = 111.2;
const MIN_REACH_KM = 2;
const MAX_REACH_KM = 25;
const MAX_FOUND = 20;

const PACKED: Record<string, string> = packedTowns;
const townsIn = memoize((code: string) => unpackTowns(code, PACKED[code] ?? ''));

/** About how far a town of its size spreads from its centre. */
const reachOf = (town: ListedTown) =>
  clamp(Math.sqrt(town.population) / 90, MIN_REACH_KM, MAX_REACH_KM);

function townsAround({ lat, lon }: Point, countryCode: string) {
  const narrowing = Math.cos((lat * Math.PI) / 180);
  return townsIn(countryCode)
    .filter((town) => Math.abs(town.lat - lat) * KM_PER_DEGREE <= MAX_REACH_KM)
    .map((town) => {
      const east = ((town.lon - lon + 540) % 360) - 180;
      return { town, km: KM_PER_DEGREE * Math.hypot(town.lat - lat, east * narrowing) };
    })
    .filter(({ km }) => km <= MAX_REACH_KM);
}

/** The border decides the country, and only then is a town chosen, among that country's. */
export function placeAt(point: Point): Place | null {
  const countryCode = featuresContaining([point.lon, point.lat])
    .map((area) => area.properties.iso1A2)
    .find((code) => code && code in PACKED);
  if (!countryCode) return null;

  const around = townsAround(point, countryCode);
  const towns = around.filter(({ town }) => !town.isDistrict);
  const covering = towns.filter(({ town, km }) => km <= reachOf(town));
  const nearest = minBy(around, ({ km }) => km)?.town;
  const local =
    minBy(covering, ({ town, km }) => km / reachOf(town))?.town ??
    minBy(towns, ({ km }) => km)?.town ??
    nearest;
  // A city takes in its suburbs, but not its neighbour across a state line.
  const city = maxBy(
    covering.filter(({ town }) => town.region === local?.region),
    ({ town }) => town.population,
  )?.town;
  const wider = city && reachOf(city) > MIN_REACH_KM ? city : local;
  // A town's very centre is where someone has put a photo by choosing that town.
  const town =
    around.find(({ town }) => town.lat === point.lat && town.lon === point.lon)?.town ??
    wider ??
    null;
  const nearby = uniq(compact([local, nearest, wider])).filter((other) => other !== town);
  return { countryCode, town, nearby };
}

/** By their English names. */
export const countryNames = (language: SearchLanguage) =>
  Object.fromEntries(
    Object.keys(PACKED).map((code) => [countryName(code), countryName(code, language)]),
  );

/** Each town's names as `|lisbon|lisboa|`, in which a whole name or its start is one look. */
const namedTowns = once(() =>
  Object.keys(PACKED)
    .flatMap((code) => townsIn(code))
    .map((town) => ({ town, names: `|${[town.name, ...town.aliases].map(plainText).join('|')}|` })),
);

function liesIn({ region, countryCode }: ListedTown, words: string[]): boolean {
  const country = searchLanguageSchema.options.map((each) => countryName(countryCode, each));
  const area = ` ${plainText(`${region ?? ''} ${country.join(' ')} ${countryCode}`)}`;
  return words.every((word) => area.includes(` ${word}`));
}

/** By the start of a name, or by a whole name and then a region or country. Largest first. */
export function townsNamed(text: string): ListedTown[] {
  const typed = plainText(text);
  if (!typed) return [];
  const words = typed.split(' ');
  const found = namedTowns().filter(({ town, names }) => {
    if (!names.includes(`|${words[0]}`)) return false;
    const endsNameAt = (at: number) =>
      names.includes(`|${words.slice(0, at).join(' ')}|`) && liesIn(town, words.slice(at));
    return names.includes(`|${typed}`) || words.some((_, at) => endsNameAt(at));
  });
  /** A whole name beats the start of a name, unless that town is far larger. */
  const weightOf = ({ town, names }: (typeof found)[number]) =>
    (town.population + 1) *
    (names.includes(`|${typed}|`) ? 100 : 1) *
    (names.startsWith(`|${words[0]}`) ? 10 : 1);
  return orderBy(
    found.map((one) => ({ ...one, weight: weightOf(one) })),
    ['weight'],
    ['desc'],
  )
    .slice(0, MAX_FOUND)
    .map(({ town }) => town);
}
