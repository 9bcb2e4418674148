import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readXmp } from '../xmp';

const { CORPUS_DIR } = process.env;

test.skipIf(!CORPUS_DIR)("real tools' sidecars give their dates and places", async () => {
  const entries = JSON.parse(await readFile(join(CORPUS_DIR, 'expected.json'), 'utf8'));
  const sidecars = entries.filter(({ file }) => file.endsWith('.xmp'));
  expect(sidecars).not.toEqual([]);
  for (const { file, takenLocal, lat, lon } of sidecars) {
    const { time, location = null } = readXmp(await readFile(join(CORPUS_DIR, file)));
    expect(time?.wallClock.slice(0, 19) ?? null, file).toBe(takenLocal);
    expect(location, file).toEqual(
      lat && { lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) },
    );
  }
});
