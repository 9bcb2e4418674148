import { expect, test } from 'vitest';
import { countryNames, placeAt, townsNamed } from '../gazetteer';
import { placeName } from '../place';

test.each([
  ['Windsor, Ontario, Canada', 42.3175, -83.039],
  ['Detroit, Michigan, United States', 42.331, -83.046],
  ['Strasbourg, France', 48.574, 7.797],
  ['Kehl, Germany', 48.573, 7.815],
  ['Berlin, Germany', 52.499, 13.403],
  ['Newark, New Jersey, United States', 40.735, -74.172],
  ['Lisbon, Portugal', 38.6916, -9.216],
  ['Santa Cruz de Tenerife, Spain', 28.46, -16.25],
  ['Hong Kong', 22.28, 114.16],
  ['United States', 44.46, -110.828],
])('%s is at %f, %f', (name, lat, lon) => {
  expect(placeName(placeAt({ lat, lon }))).toBe(name);
});

test('the open sea has no name', () => {
  expect(placeAt({ lat: 0, lon: 0 })).toBeNull();
});

test.each([
  ['lisb', 'Lisbon', 'PT'],
  [' MÜNCHEN ', 'Munich', 'DE'],
  ['北京', 'Beijing', 'CN'],
  ['sao p', 'São Paulo', 'BR'],
  ['paris', 'Paris', 'FR'],
  ['paris, texas', 'Paris', 'US'],
  ['windsor united k', 'Windsor', 'GB'],
  ['windsor 英国', 'Windsor', 'GB'],
  ['paris 美國', 'Paris', 'US'],
])('"%s" finds %s in %s first', (typed, name, countryCode) => {
  expect(townsNamed(typed)[0]).toMatchObject({ name, countryCode });
});

test('a country is translated by the last part of a place’s name', () => {
  const names = countryNames('zh-Hant');
  expect(names).toMatchObject({ 'United States': '美國', 'Hong Kong': '香港' });
  expect(Object.keys(names).filter((name) => name.includes(', '))).toEqual([]);
});

test('punctuation finds no town', () => {
  expect(townsNamed(' | ')).toEqual([]);
});

test('a suburb that was chosen keeps its name, and its city still finds it', () => {
  const { town, nearby } = placeAt(townsNamed('Somerville Massachusetts')[0]);
  expect([town, ...nearby].map(({ name }) => name)).toEqual(['Somerville', 'Boston']);
});
