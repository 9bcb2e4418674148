import { pickBy } from 'es-toolkit';
import { expect } from 'vitest';
import { withMemoryFile } from '../decode/memory-file';
import { runExiftool } from '../metadata/exiftool';

const PLACE =
  /GPS(?!:|Version|Date|Time)|Latitude|Longitude|[lL]ocation|[^e]City|:State|-State|Country|MCC/;

/** All that ExifTool reads, in previews, clips and timed tracks too, by group and name. */
export async function tagsOf(bytes: Buffer) {
  const args = ['-json', '-duplicates', '-extractEmbedded', '-G3:1:4', '-n', '--System:all'];
  const asked = ['-all', '-ImageDataHash'];
  const output = await withMemoryFile(bytes, (path) => runExiftool([...args, ...asked, path], {}));
  return JSON.parse(output.toString())[0];
}

export const placesAmong = (tags) =>
  pickBy(tags, (value, name) => PLACE.test(name) && +value !== 0);

export async function expectNoPlace(bytes: Buffer) {
  const tags = await tagsOf(bytes);
  expect(placesAmong(tags)).toEqual({});
  expect(bytes.toString('latin1').match(/[+-]\d\d\.\d{3,}[+-]\d+\.\d{3}/)).toBeNull();
  return tags;
}

export const withTags = (input: Buffer, ...tags: string[]) =>
  runExiftool([...tags.map((tag) => `-${tag}`), '-m', '-out', '-', '-'], {
    input,
    mustSucceed: true,
  });
