import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startUpdateSource } from '@hearthroll/dev/testing/update-source';
import { create } from 'tar';
import { afterAll, expect, test } from 'vitest';
import { outcomeOf, useHome } from '../../__tests__/support';
import { unpackRelease } from '../../disks/unpack-release';
import { SERVER_VERSION } from '../../version';
import { readUpdateSource } from '../source';

const source = await startUpdateSource();
let aheadMs = 0;
const home = useHome({ updateSource: source.setting, now: () => Date.now() + aheadMs });
afterAll(source.stop);

test('a check lasts a few minutes, and a server without its launcher installs nothing', async () => {
  const upToDate = { check: 'upToDate', release: { version: SERVER_VERSION } };
  expect(await home.api.get('/update')).toMatchObject(upToDate);

  const archive = { fileName: 'a.tar.gz', byteSize: 1, unpackedBytes: 1, sha256: '0'.repeat(64) };
  const version = '999.0.0';
  await source.publish({ version, archives: { [`${process.platform}-${process.arch}`]: archive } });
  expect(await home.api.get('/update')).toMatchObject(upToDate);

  aheadMs = 6 * 60_000;
  expect(await home.api.get('/update')).toMatchObject({ check: 'available', obstacle: 'launcher' });
  expect(await outcomeOf(home.api.call('POST', '/update', { json: { version } }))).toBe(
    '409 UPDATE_NOT_AVAILABLE',
  );
});

test('an address without its key is refused, not taken for no source', () => {
  expect(() => readUpdateSource({ UPDATE_URL: source.setting.url })).toThrow('UPDATE_PUBLIC_KEY');
});

test('an archive writes nothing outside its folder', async () => {
  const at = (name) => join(source.folder, name);
  await writeFile(at('note'), 'text');
  await create(
    { cwd: source.folder, file: at('a.tar'), prefix: '../outside', preservePaths: true },
    ['note'],
  );
  await expect(unpackRelease(at('a.tar'), at('inside'), '1.0.0', 1000)).rejects.toThrow("'..'");
  expect(existsSync(at('outside'))).toBe(false);
});
