import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { compareTimeline } from '@hearthroll/contracts';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { omit } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { folderOf, hashesIn, hearthroll, signedInComputer } from './support';

const { CORPUS_DIR } = process.env;
const TIMEOUT_MS = 600_000;
/** Cameras and decoders differ on how much of a sensor's margin is picture. */
const RAW_SIZE_TOLERANCE = 0.04;

const near = (wanted, tolerance) =>
  wanted === null
    ? null
    : expect.toSatisfy((value) => Math.abs(value - wanted) <= tolerance, `near ${wanted}`);

function wantedFacts(entry) {
  const edge = (px) => near(px, entry.kind === 'raw' ? px * RAW_SIZE_TOLERANCE : 0);
  const { kind, make, model, lens, iso } = entry;
  const facts = {
    fileName: basename(entry.file),
    byteSize: entry.bytes,
    pictureState: 'ready',
    ...{ kind, make, model, lens, iso },
    width: edge(entry.width),
    height: edge(entry.height),
    focalMm: near(entry.focalMm, 0.05),
    lat: near(entry.lat, 0.0001),
    lon: near(entry.lon, 0.0001),
    durationMs: near(entry.durationMs, 100),
    ...(entry.takenLocal && { takenLocal: entry.takenLocal }),
    ...(entry.offset && { offset: entry.offset }),
  };
  return omit(facts, entry.unsure);
}

const factsOf = (asset) => ({
  ...asset,
  ...asset.exif,
  takenLocal: asset.takenAt.slice(0, 19),
  offset: asset.takenAt.replace(/Z$/, '+00:00').slice(-6),
});

test.runIf(CORPUS_DIR)(
  "real cameras' files go in, are read rightly and come out unchanged",
  { timeout: TIMEOUT_MS },
  async () => {
    const entries = JSON.parse(await readFile(join(CORPUS_DIR, 'expected.json'), 'utf8'));
    const media = entries.filter((entry) => entry.kind !== 'sidecar');
    const device = await startTestDevice();
    onTestFinished(() => device.stop());
    const ports = await signedInComputer(device);

    const imported = await hearthroll(ports, ['import', CORPUS_DIR, '--wait']);
    expect(imported.exitCode, imported.stderr).toBe(0);
    for (const entry of entries) {
      expect
        .soft(imported.stderr.includes(`${entry.file}:`), entry.file)
        .toBe(entry.note.includes('its photo is not here'));
    }

    const assets = JSON.parse((await hearthroll(ports, ['list', '--json'])).stdout);
    expect(assets).toEqual(assets.toSorted(compareTimeline));
    const pairs = assets.filter((asset) => asset.parts.length > 0);
    expect(pairs).toMatchObject([{ kind: 'photo', hasMotion: true, parts: [{ role: 'motion' }] }]);
    expect(assets).toHaveLength(media.length - pairs.length);
    for (const asset of assets) {
      const entry = media.find(({ sha256 }) => sha256 === asset.contentHash);
      expect.soft(factsOf(asset), entry.file).toMatchObject(wantedFacts(entry));
    }

    const described = assets.filter((asset) => asset.fileName.startsWith('PXL_20231006_063'));
    expect(described.filter((asset) => asset.favourite)).toMatchObject([
      { fileName: 'PXL_20231006_063851485.jpg', caption: expect.stringMatching(/^Description/) },
    ]);
    const { albums } = JSON.parse((await hearthroll(ports, ['api', 'GET', '/albums'])).stdout);
    expect(albums).toMatchObject([{ title: 'Album test 6/10/23', assetCount: 2 }]);

    const out = await folderOf();
    expect((await hearthroll(ports, ['export', out])).exitCode).toBe(0);
    expect(await hashesIn(out)).toEqual(
      Object.fromEntries(media.map(({ file, sha256 }) => [basename(file), sha256])),
    );

    const lone = entries.filter((entry) => entry.note.includes('its photo is not here'));
    for (const { file, lat, lon, takenLocal } of lone) {
      const fileName = basename(file, '.xmp');
      const folder = await folderOf({
        [fileName]: await makeJpeg(),
        [basename(file)]: await readFile(join(CORPUS_DIR, file)),
      });
      await hearthroll(ports, ['import', folder, '--wait=previews']);
      const listed = JSON.parse((await hearthroll(ports, ['list', '--json'])).stdout);
      expect(factsOf(listed.find((asset) => asset.fileName === fileName))).toMatchObject({
        lat: near(lat, 0.0001),
        lon: near(lon, 0.0001),
        ...(takenLocal && { takenLocal }),
      });
    }
  },
);
