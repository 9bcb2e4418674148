/** The form of `towns.json`: by country, so that only those that are asked for get unpacked. */
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';

export interface ListedTown {
  /** GeoNames' own. */
  id: number;
  name: string;
  /** Its names in other languages. */
  aliases: string[];
  region: string | null;
  countryCode: string;
  lat: number;
  lon: number;
  population: number;
  /** A part of a larger town. */
  isDistrict: boolean;
}

export function packTowns(towns: ListedTown[]): string {
  const lines = towns.map(({ id, name, region, lat, lon, population, isDistrict, aliases }) =>
    [region, Number(isDistrict), id, name, lat, lon, population, ...aliases].join('\t'),
  );
  return brotliCompressSync(lines.join('\n')).toString('base64');
}

export function unpackTowns(countryCode: string, packed: string): ListedTown[] {
  const lines = brotliDecompressSync(Buffer.from(packed, 'base64')).toString().split('\n');
  return lines.map((line) => {
    const [region, district, id, name = '', lat, lon, population, ...aliases] = line.split('\t');
    return {
      id: Number(id),
      name,
      aliases,
      region: region || null,
      countryCode,
      lat: Number(lat),
      lon: Number(lon),
      population: Number(population),
      isDistrict: district === '1',
    };
  });
}
