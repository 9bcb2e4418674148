/** What finds an asset. A change here, or in `words.ts`, needs a new `INDEX_FORMAT`. */
import { type Asset, dayOf } from '@hearthroll/contracts';
import { compact, uniq, uniqBy } from 'es-toolkit';
import { countryId, countryName, type Place, townId } from '../places/place';
import type { ListedTown } from '../places/town-list';
import { dateFacets } from './dates';
import { isScreenshot } from './screenshots';
import type { Facet } from './tables';
import type { Sighting } from './types';
import type { MediaType } from './vocabulary';
import { keysOf, piecesOfRuns } from './words';

/** An index of another format is made again. */
export const INDEX_FORMAT = 2;

/** About two closely printed pages. */
const MAX_TEXT_LENGTH = 8000;
const PANORAMA_RATIO = 2.5;

const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Britain', 'Great Britain'],
  MO: ['Macau'],
  NL: ['Holland'],
  TR: ['Turkey'],
  US: ['USA', 'US', 'America', 'United States of America'],
};

function typesOf(asset: Asset, hasScreenshotTag?: boolean): Record<MediaType, boolean> {
  const { kind, exif, width, height } = asset;
  return {
    photo: kind !== 'video',
    video: kind === 'video',
    raw: kind === 'raw' || asset.parts.some((part) => part.role === 'alternate'),
    favourite: asset.favourite,
    live: asset.hasMotion,
    edited: asset.currentVersionId !== asset.originalVersionId,
    selfie: /\bfront\b/i.test(exif.lens ?? ''),
    panorama: kind !== 'video' && Boolean(width && height && width / height >= PANORAMA_RATIO),
    screenshot: isScreenshot(asset, hasScreenshotTag),
  };
}

function placeFacets({ countryCode, town, nearby }: Place): Facet[] {
  const named = (id: string, { name, aliases }: ListedTown) => ({ id, name, aliases, countryCode });
  const region = town?.region;
  return compact([
    {
      id: countryId(countryCode),
      name: countryName(countryCode),
      aliases: [
        countryName(countryCode, 'zh-Hans'),
        countryName(countryCode, 'zh-Hant'),
        ...(COUNTRY_ALIASES[countryCode] ?? []),
      ],
      countryCode,
    },
    region && { id: `region/${countryCode}/${region}`, name: region, countryCode },
    town && named(townId(town), town),
    ...nearby.map((other) => named(`district/${other.id}`, other)),
  ]);
}

function cameraFacets({ make, model, lens }: Asset['exif']): Facet[] {
  // Models often repeat their maker, whose own name may be long: "NIKON CORPORATION", "NIKON Z 6".
  const [maker = ''] = make?.split(' ') ?? [];
  const isRepeated = model?.toLowerCase().startsWith(maker.toLowerCase());
  const camera = compact([!isRepeated && make, model]).join(' ');
  return compact([
    camera && { id: `camera/${camera}`, name: camera },
    lens && { id: `lens/${lens}`, name: lens },
  ]);
}

interface Findings extends Sighting {
  place?: Place | null;
  /** Facet ids. */
  memberships?: string[];
  hasScreenshotTag?: boolean;
}

export function entryOf(
  asset: Asset,
  { place, memberships = [], labels = [], text = [], hasScreenshotTag }: Findings,
) {
  const ids = [
    ...Object.entries(typesOf(asset, hasScreenshotTag)).flatMap(([type, holds]) =>
      holds ? `type/${type}` : [],
    ),
    ...dateFacets(dayOf(asset.takenAt), asset.lat),
    ...memberships,
    ...labels.map((label) => `thing/${label}`),
  ];
  const facets: Facet[] = [
    ...ids.map((id) => ({ id })),
    ...(place ? placeFacets(place) : []),
    ...cameraFacets(asset.exif),
  ];
  const names = [asset, ...asset.parts].map((file) => file.fileName).join('\n');
  const lines = `${asset.caption ?? ''}\n${text.join('\n').slice(0, MAX_TEXT_LENGTH)}`;
  const written = `${names}\n${lines}`;
  const splitAtCapitals = written.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' ');
  return {
    facets: uniqBy(facets, (facet) => facet.id),
    words: uniq([...uniq([written, splitAtCapitals]).flatMap(keysOf), ...piecesOfRuns(lines)]),
  };
}
