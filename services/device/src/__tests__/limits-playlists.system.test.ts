import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { makeVideo } from '@hearthroll/dev/testing/media-files';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sourceOf } from '../media/__tests__/support';
import { probe } from '../media/decode/ffmpeg';
import { withToolJob } from '../media/tool-job';
import { outcomeOf, pathOf, useHome } from './support';

const home = useHome();
const video = await makeVideo({ extension: 'ts', seconds: 2 });
const places = {};
let visits = 0;
const listener = createServer((_, reply) => reply.end(video)).on('connection', () => visits++);

beforeAll(async () => {
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  places.address = `http://127.0.0.1:${listener.address().port}/other.ts`;
  places.file = join(home.device.stateDir, 'other.ts');
  await writeFile(places.file, video);
});
afterAll(() => listener.close());

const playlist = (place) =>
  `#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n${place}\n#EXT-X-ENDLIST\n`;
const script = (place) => `ffconcat version 1.0\nfile '${place}'\n`;

/** A camcorder's stream is known by a G at bytes 4 and 196, which leaves room for any text. */
const asCamcorderFile = (text) => `#EXTG\n${text}`.padEnd(196).slice(0, 196) + 'G'.padEnd(600);

test.each([
  ['a playlist', 'address', playlist],
  ['a playlist', 'file', playlist],
  ['a concat script', 'address', script],
  ['a concat script', 'file', script],
])('%s that names another %s is never followed', async (_, place, write) => {
  const text = write(places[place]);
  const path = join(home.device.stateDir, write === playlist ? 'list.m3u8' : 'list');
  await writeFile(path, text);
  const unguarded = [
    '-protocol_whitelist',
    'file,http,tcp',
    ...(write === script ? ['-safe', '0'] : []),
  ];
  expect((await execa('ffprobe', [...unguarded, '-show_streams', path])).stdout).toContain(
    'width=400',
  );
  visits = 0;

  // Every run of ffmpeg opens its input as this one does, whatever the file was taken for.
  const probing = withToolJob(sourceOf(Buffer.from(text)), new AbortController().signal, probe);
  await expect(probing).rejects.toMatchObject({ problem: 'DAMAGED' });

  for (const [content, mimeType] of [
    [text, 'application/octet-stream'],
    [asCamcorderFile(text), 'video/mp2t'],
  ]) {
    const asset = await home.api.add(Buffer.from(content));
    expect(asset).toMatchObject({ kind: 'video', mimeType, width: null });
    async function read(name) {
      const outcome = await outcomeOf(home.api.call('GET', pathOf(asset, name)));
      return outcome === '202' ? read(name) : outcome;
    }
    const json = { edit: { trimEndMs: 1000 }, mode: 'copy' };
    const trim = outcomeOf(home.api.call('POST', `/assets/${asset.id}/edits`, { json }));
    expect(
      await Promise.all([...['thumbnail', 'filmstrip', 'playback', 'keyframes'].map(read), trim]),
    ).toEqual([
      '404 NO_PICTURE',
      '404 NO_PICTURE',
      '404 NO_PLAYBACK',
      '422 NOT_EDITABLE',
      '422 NOT_EDITABLE',
    ]);
  }
  expect(visits).toBe(0);
});
