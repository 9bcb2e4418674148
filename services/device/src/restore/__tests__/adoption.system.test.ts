/** A phone is told that an adopted original is backed up, so it has to be as safe as an upload. */
import { randomBytes } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { crc32 } from 'node:zlib';
import { createStandInDisks } from '@hearthroll/dev/stand-ins/disks';
import { expect, test, vi } from 'vitest';
import { BLOCK, flipByte, pathOf, PATIENTLY } from '../../__tests__/support';
import { useUnluckyHome } from './support';

const disks = createStandInDisks();
const home = useUnluckyHome(disks.options);

/** Uploads the bytes, and then takes their rows and both copies away. */
async function uploadWithoutTrace(bytes) {
  const { uploadId, assetId } = await home.api.upload(bytes);
  await home.idle();
  const places = [0, 1].map((disk) => home.originalOn(disk, uploadId));
  const stored = await readFile(places[0]);
  await home.device.restart(async () => {
    await home.loseDatabase();
    for (const disk of [0, 1]) {
      await home.rewriteCatalog(disk, (line) => !JSON.stringify(line).includes(assetId) && line);
      await rm(places[disk]);
    }
  });
  await home.idle();
  return { uploadId, places, stored };
}

test.each([
  ['on one disk only', (stored) => [stored]],
  ['cut short on one disk', (stored) => [stored, stored.subarray(0, BLOCK)]],
  ['on both, under names that nobody flushed', (stored) => [stored, stored]],
])('an original that is found %s is flushed to both before it gets a row', async (_, left) => {
  const bytes = randomBytes(3 * BLOCK);
  const { uploadId, places, stored } = await uploadWithoutTrace(bytes);

  const flushedBeforeItsRow = new Set();
  disks.hooks.before = async (call, path) => {
    if (call !== 'sync') return;
    const rows = await home.query('select from files where id = $1', [uploadId]);
    if (rows.length === 0) flushedBeforeItsRow.add(path);
  };
  left(stored).forEach((copy, disk) => writeFileSync(places[disk], copy));
  await home.snapshot();
  disks.hooks.before = undefined;

  expect([...flushedBeforeItsRow]).toEqual(expect.arrayContaining(places.map(dirname)));
  // The check that follows a restore may be writing it once more.
  await vi.waitFor(async () => {
    const [{ checksum }] = await home.query('select checksum from files where id = $1', [uploadId]);
    for (const place of places) expect(crc32(await readFile(place))).toBe(Number(checksum));
  }, PATIENTLY);
  expect(await home.api.bytes(pathOf(await home.api.settled(bytes)))).toEqual(bytes);
});

test('a duplicate that no row names mends the stored file before it goes', async () => {
  const bytes = randomBytes(3 * BLOCK);
  const { uploadId } = await home.api.upload(bytes);
  const asset = await home.api.settled(bytes);
  const stray = home.originalOn(0, uploadId.slice(0, 24) + '0'.repeat(12));
  writeFileSync(stray, await readFile(home.originalOn(0, uploadId)));
  for (const disk of [0, 1]) await flipByte(home.originalOn(disk, uploadId), BLOCK);

  await home.snapshot();
  expect(existsSync(stray)).toBe(false);
  expect(await home.api.bytes(pathOf(asset))).toEqual(bytes);
});
