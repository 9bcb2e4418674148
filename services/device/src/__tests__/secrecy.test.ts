import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { queryOnce } from '@hearthroll/dev/database';
import { standInModels } from '@hearthroll/dev/stand-ins/models';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { expect, test } from 'vitest';
import { furnish } from '../auth/__tests__/access-belongings';
import { bytesAt } from '../links/__tests__/support';
import { sightOf } from '../vision/__tests__/support';
import { BLOCK, filesUnder, flipByte, pathOf, sha256, useHome } from './support';

const home = useHome({ createModels: standInModels });

/** As it is, in hex, and in base 64 at each of the three alignments. */
function spellings(secret) {
  const bytes = Buffer.from(secret);
  const base64 = [0, 1, 2].map((skip) => bytes.subarray(skip).toString('base64url').slice(0, -1));
  return [
    bytes,
    bytes.toString('hex'),
    ...base64,
    ...base64.map((text) => text.replaceAll('-', '+').replaceAll('_', '/')),
  ];
}

async function databaseDump() {
  const query = (statement) => queryOnce(home.device.databaseUrl, statement);
  const tables = await query(
    "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'graphile_worker')",
  );
  const rows = await query(
    tables.map(({ name }) => `select t::text as row from ${name} t`).join(' union all '),
  );
  return rows.map(({ row }) => row).join('\n');
}

test('nothing private can be read from the disks, the boot medium, the database or the log', async () => {
  const shot = {
    make: 'Hasselblad',
    model: 'Pinhole Mark IX',
    lens: 'Biogon 38mm f/4.5',
    contentId: 'A1B2C3D4-LIVE-PHOTO',
  };
  const photo = await makeJpeg({ ...shot, gps: { lat: 38.703125, lon: -9.140625 } });
  const { uploadId } = await home.api.upload(photo, {
    filename: 'surprise-party.jpg',
    timeZone: 'Europe/Lisbon',
  });
  const asset = await home.api.settled(photo);
  expect(asset).toMatchObject({ exif: { model: shot.model }, lat: 38.703125 });

  const { send, search, idle } = sightOf(home.api);
  const { word, ids, otherIds, link, grant } = await furnish(
    home.api,
    await home.join('friend'),
    'Ouagadougou',
  );
  const edit = (id, change) => send('POST', `/assets/${id}/edits`, { edit: change, mode: 'copy' });
  const turned = await edit(asset.id, { rotate: 90 });
  const trimmed = await edit(otherIds.asset, { trimEndMs: 1000 });
  const made = await Promise.all(
    [pathOf(turned), pathOf(trimmed), pathOf(trimmed, 'filmstrip')].map(home.api.bytes),
  );
  await idle();
  const face = await home.api.get(`/faces/${ids.face}/picture`);
  const [{ pairKey }] = (await home.api.get('/friends')).friends;
  const terms = [word, 'Lisbon', 'Portugal', 'Open daily', shot.make];
  for (const term of terms) await expect.poll(() => search(term)).not.toEqual([]);
  expect(String(await bytesAt(link.url))).toContain(word);

  const video = randomBytes(3 * BLOCK);
  const unfinished = await home.api.begin(video, { filename: 'half-sent-holiday.mov' });
  await home.api.patch(unfinished.uploadId, 0, video.subarray(0, BLOCK + 500));
  await flipByte(home.originalOn(0, uploadId), 400);
  const pictures = await Promise.all(
    ['file', 'thumbnail', 'preview'].map((name) => home.api.bytes(pathOf(asset, name))),
  );

  const secrets = [
    ...Object.values(shot),
    ...[
      'surprise-party',
      'half-sent-holiday',
      'Europe/Lisbon',
      '38.703125',
      '9.140625',
      'AGE-SECRET-KEY',
    ],
    ...[photo, video].flatMap((bytes) => [sha256(bytes), Buffer.from(sha256(bytes), 'hex')]),
    ...pictures.map((bytes) => bytes.subarray(0, 40)),
    ...[0, BLOCK].map((at) => video.subarray(at, at + 40)),
    ...terms.flatMap((term) => [term, term.toLowerCase()]),
    ...made.flatMap((bytes) => [bytes.subarray(0, 40), sha256(bytes)]),
    ...[link.token, grant].flatMap((token) => [token, Buffer.from(token, 'hex')]),
    Buffer.from(face.uri.split(',')[1], 'base64').subarray(0, 40),
    pairKey,
    Buffer.from(asset.thumbHash, 'base64'),
    home.api.password,
    home.api.recoveryCode,
    home.api.phoneKey,
    home.api.token,
  ];

  const paths = (
    await Promise.all([...home.device.diskDirs, home.device.stateDir].map(filesUnder))
  ).flat();
  const places = {
    files: Buffer.concat(
      await Promise.all(paths.map((path) => readFile(path).catch(() => Buffer.alloc(0)))),
    ),
    names: Buffer.from(paths.join()),
    database: Buffer.from(await databaseDump()),
    log: Buffer.from(home.log.join()),
  };
  for (const [place, contents] of Object.entries(places)) {
    expect(contents.includes(uploadId), `${place} was searched`).toBe(true);
    const found = secrets.filter((secret) =>
      spellings(secret).some((text) => contents.includes(text)),
    );
    expect(found, place).toEqual([]);
  }
});
