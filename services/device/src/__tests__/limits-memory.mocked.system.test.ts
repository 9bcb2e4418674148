import { crc32, deflateSync } from 'node:zlib';
import { peakResidentMb } from '@hearthroll/bench/processes';
import * as files from '@hearthroll/dev/testing/media-files';
import { execa } from 'execa';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { sizeOf } from '../media/__tests__/support';
import { outcomeOf, pathOf, useHome } from './support';

vi.mock('node:os', async (original) => ({ ...(await original()), totalmem: () => 2e9 }));

const CAP_MB = 2000;
/** Here the server shares its process with the test runner, whose part does not count. */
const BUILT_SERVER_MB = 250;
const SENSOR = { width: 16_320, height: 12_288 };

// The kernel holds the server, and each process that it starts, to the cap. Their sum is sampled.
await execa('prlimit', [`--pid=${process.pid}`, `--data=${CAP_MB * 1e6}`]);
const home = useHome();
let runnerMb;

async function underCap(work) {
  runnerMb ??= Math.max(0, process.memoryUsage.rss() / 1e6 - BUILT_SERVER_MB);
  const peakMb = await peakResidentMb(process.pid, work);
  expect(peakMb - runnerMb).toBeLessThan(CAP_MB);
  expect(await home.api.add(await files.makeJpeg())).toMatchObject({ pictureState: 'ready' });
  await expect.poll(() => home.api.get('/tasks')).toEqual({ tasks: [] });
}

const addAll = (all) => Promise.all(all.map((bytes) => home.api.add(bytes, { filename: 'file' })));
const flat = (size, background = 'teal') =>
  sharp({ create: { ...size, channels: 3, background }, limitInputPixels: false });

function pngChunk(type, body) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), body, Buffer.alloc(4)]);
  chunk.writeUInt32BE(body.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** Interlaced, with 8 bytes a pixel, so that a decoder must hold all that it claims. */
function pngClaiming(edge) {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 16, 6, 0, 0, 1]);
  for (const at of [0, 4]) header.writeUInt32BE(edge, at);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    pngChunk('IHDR', header),
    pngChunk('IDAT', deflateSync(Buffer.alloc(160e6))),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
}

async function jpegClaiming(edge) {
  const options = { progressive: true, chromaSubsampling: '4:4:4' };
  const jpeg = await flat({ width: 64, height: 64 }).jpeg(options).toBuffer();
  for (const at of [5, 7]) jpeg.writeUInt16BE(edge, jpeg.indexOf('ffc20011', 0, 'hex') + at);
  return jpeg;
}

test('200-megapixel photos get their pictures, several at once', async () => {
  const shot = (colour) => flat(SENSOR, colour).jpeg({ optimiseCoding: false }).toBuffer();
  const photos = await Promise.all([
    ...['teal', 'olive'].map(shot),
    files.makeHeic({ width: 512, height: 512, tiledTo: SENSOR }),
  ]);
  await underCap(async () => {
    const assets = await addAll(photos);
    expect(assets).toMatchObject(photos.map(() => ({ ...SENSOR, pictureState: 'ready' })));
    for (const asset of assets.slice(1)) {
      const sizeAs = async (name) => sizeOf(await home.api.bytes(pathOf(asset, name)));
      expect((await sizeAs('preview'))[1]).toBe(1440);
      expect((await sizeAs('large'))[1]).toBeGreaterThan(4000);
    }
  });
});

test('small files that claim huge pictures are kept, and each gets its answer', async () => {
  const tooMany = [pngClaiming(60_000), await jpegClaiming(60_000)];
  const justWithin = [17_000, 17_001].map(pngClaiming);
  justWithin.push(...(await Promise.all([17_000, 17_001, 17_002].map(jpegClaiming))));
  await underCap(async () => {
    expect(await addAll(tooMany)).toMatchObject(
      tooMany.map(() => ({ pictureProblem: 'TOO_LARGE' })),
    );
    for (const { pictureProblem } of await addAll(justWithin)) {
      expect(pictureProblem).toMatch(/TOO_LARGE|DAMAGED/);
    }
  });
});

test('pictures that fit only one at a time take turns, and all are made', async () => {
  const heavy = await Promise.all([11_000, 11_001, 11_002].map(jpegClaiming));
  await underCap(async () => {
    expect(await addAll(heavy)).toMatchObject(heavy.map(() => ({ pictureState: 'ready' })));
  });
});

test.each([
  ['JPEG', files.makeJpeg],
  ['PNG', files.makePng],
  ['HEIC', files.makeHeic],
  ['DNG', files.makeDng],
  ['MP4', () => files.makeVideo({ seconds: 2 })],
  ['AVI', () => files.makeVideo({ seconds: 2, extension: 'avi' })],
])('a %s with bytes overwritten or cut off is kept, and no use of it fails', async (_, make) => {
  const sound = await make();
  const places = fc.sample(fc.noBias(fc.nat(sound.length - 40)), { seed: 8, numRuns: 4 });
  const damaged = places.map((at, index) =>
    index === 0 ? sound.subarray(0, at + 1) : Buffer.from(sound).fill(0xff, at, at + 40),
  );
  await underCap(async () => {
    for (const [index, asset] of (await addAll(damaged)).entries()) {
      expect(asset.pictureProblem).not.toBe('TOO_SLOW');
      expect((await home.api.bytes(pathOf(asset))).equals(damaged[index])).toBe(true);
      const isVideo = asset.kind === 'video';
      const json = { edit: isVideo ? { trimEndMs: 1000 } : { rotate: 90 }, mode: 'copy' };
      const names = ['preview', ...(isVideo ? ['filmstrip', 'keyframes', 'playback'] : ['full'])];
      for (const name of names) {
        const outcome = await outcomeOf(home.api.call('GET', pathOf(asset, name)));
        expect.soft(outcome, name).toMatch(/^20[02]|NO_PICTURE|NO_PLAYBACK|NOT_EDITABLE|NOT_READY/);
      }
      const edit = await outcomeOf(home.api.call('POST', `/assets/${asset.id}/edits`, { json }));
      expect.soft(edit).toMatch(/^200|NOT_EDITABLE|TRIM_INVALID/);
    }
  });
});
