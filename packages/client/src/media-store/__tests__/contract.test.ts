import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { MAX_BATCH_SIZE, UPLOAD_BLOCK_BYTES as BLOCK } from '@hearthroll/contracts';
import { createMemoryMediaStore } from '@hearthroll/dev/stand-ins/memory-media-store';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  folderOf,
  restoredClient,
  sessionOf,
  sha256,
  signedInComputer,
} from '../../../../../apps/cli/src/__tests__/support';
import type { MediaStore } from '../types';

let device;
beforeAll(async () => void (device = await startTestDevice()));
afterAll(() => device.stop());

function inMemory() {
  const media = createMemoryMediaStore({
    readRange: async ({ handle, offset, length }) =>
      (await readFile(handle)).subarray(offset, offset + length),
  });
  return { media, read: media.read };
}

async function onDevice() {
  const ports = await signedInComputer(device);
  const read = async (resource) => {
    let bytes;
    const receive = async (body) => void (bytes = await buffer(body));
    await ports.transport.request({ ...resource, method: 'GET', receive });
    return bytes;
  };
  return { media: sessionOf(await restoredClient(ports)).media, read };
}

const refused = (work, code, more = {}) => expect(work).rejects.toMatchObject({ code, ...more });
const idsOf = ({ assets }) => assets.map((asset) => asset.id);

describe.each([
  ['the in-memory store', inMemory],
  ['the home device', onDevice],
])('%s', (_name, open) => {
  let media: MediaStore;
  let read;
  beforeEach(async () => void ({ media, read } = await open()));

  async function newFile({
    content,
    size = content?.length ?? 1000,
    day = '2024-05-01',
    ...details
  } = {}) {
    const bytes = content ?? randomBytes(size).fill(7, 0, Math.min(size, 512));
    const hash = sha256(bytes);
    const handle = join(await folderOf({ file: bytes }), 'file');
    const dated = { timeZone: 'UTC', libraryTimeMs: Date.parse(`${day}T12:00Z`) };
    const init = (more = {}, claimedHash = hash) =>
      media.initUpload(claimedHash, size, {
        filename: 'a.jpg',
        intent: 'backup',
        ...dated,
        ...details,
        ...more,
      });
    const put = (id, offset = 0, length = size - offset) =>
      media.putChunk(id, offset, { handle, offset, length }, new AbortController());
    async function store(more = {}) {
      const { assetId } = await put((await init(more)).uploadId);
      await expect.poll(() => media.lookUp([hash])).toMatchObject([{ state: 'ready' }]);
      return assetId;
    }
    return { hash, size, init, put, store };
  }

  test('acknowledges whole blocks, resumes from them, and skips a duplicate', async () => {
    const filename = 'Ünï, "名前" 🎂.jpg';
    const file = await newFile({ size: 3 * BLOCK + 5, filename });
    const { uploadId, ...begun } = await file.init();
    expect(begun).toEqual({ offset: 0, assetId: null });

    const halfway = { uploadId, offset: BLOCK, assetId: null };
    expect(await file.put(uploadId, 0, BLOCK + 100)).toEqual(halfway);
    expect(await media.status(uploadId)).toEqual(halfway);
    expect(await file.init()).toEqual(halfway);
    expect(await media.lookUp([file.hash])).toEqual([]);

    const { assetId, offset } = await file.put(uploadId, BLOCK);
    expect(offset).toBe(file.size);
    expect(await media.status(uploadId)).toEqual({ uploadId, offset, assetId });
    expect(await file.init({ filename: 'again.jpg' })).toMatchObject({ offset, assetId });

    const { assets } = await media.listAssets();
    expect(assets).toMatchObject([{ id: assetId, fileName: filename, byteSize: file.size }]);
    expect(sha256(await read(await media.get(assetId, assets[0].originalVersionId)))).toBe(
      file.hash,
    );
  });

  test('refuses a wrong offset, size, hash or id, and keeps no asset', async () => {
    const file = await newFile({ size: 2 * BLOCK });
    const { uploadId } = await file.init({}, sha256('something else'));
    await refused(file.put(uploadId, BLOCK), 'OFFSET_MISMATCH', { params: { offset: 0 } });
    await refused(file.put(uploadId, 0, 100), 'CHUNK_TOO_SMALL');
    await refused((await newFile({ size: 2 * BLOCK + 1 })).put(uploadId), 'SIZE_EXCEEDED');
    await refused(file.put(uploadId), 'HASH_MISMATCH');
    await refused(media.status(uploadId), 'NOT_FOUND');
    await refused((await newFile({ size: 0 })).init(), 'EMPTY_FILE');
    await refused(media.getAsset(randomUUID()), 'NOT_FOUND');
    expect(await media.listAssets()).toEqual({ assets: [], nextCursor: null });
  });

  test('keeps a part with its original, which must come first', async () => {
    const still = await newFile();
    const clip = await newFile({ filename: 'a.mov', partOf: still.hash, role: 'motion' });
    await refused(clip.init(), 'NOT_FOUND');

    const assetId = await still.store();
    expect(await clip.store()).toBe(assetId);
    const { assets } = await media.listAssets();
    expect(assets).toMatchObject([
      { hasMotion: true, parts: [{ role: 'motion', fileName: 'a.mov' }] },
    ]);
    expect(sha256(await read(await media.getPart(assetId, assets[0].parts[0].id)))).toBe(clip.hash);
    expect(sha256(await read(await media.getMotion(assetId)))).toBe(clip.hash);
  });

  test('pages the timeline, and tells what changed', async () => {
    const ids = [];
    for (const day of ['2024-05-02', '2023-12-31', '2024-05-03']) {
      ids.push(await (await newFile({ day })).store());
    }
    const [middle, oldest, newest] = ids;
    const first = await media.listAssets({ limit: 2 });
    const second = await media.listAssets({ limit: 2, cursor: first.nextCursor });
    expect([idsOf(first), idsOf(second), second.nextCursor]).toEqual([
      [newest, middle],
      [oldest],
      null,
    ]);
    expect(idsOf(await media.listAssets({ from: '2024-01-01', to: '2024-05-02' }))).toEqual([
      middle,
    ]);

    const before = await media.timeline();
    expect(await media.changes(before.change)).toMatchObject({ assets: [], removedIds: [] });
    await media.setFavourite([newest], true);
    await media.delete([middle]);
    await media.purge([middle]);

    const after = await media.timeline();
    expect(after.days).toMatchObject([{ day: '2024-05-03', count: 1 }, before.days[2]]);
    expect(after.days[0].change).toBeGreaterThan(before.change);
    expect(await media.changes(before.change)).toMatchObject({
      epoch: before.epoch,
      change: after.change,
      assets: [{ id: newest, favourite: true }],
      removedIds: [middle],
      hasMore: false,
    });
  });

  test('backup never brings a deleted photo back, and importing does', async () => {
    const file = await newFile();
    const assetId = await file.store();
    const lists = async () => [idsOf(await media.listAssets()), idsOf(await media.listDeleted())];

    await media.purge([assetId]);
    expect(await lists()).toEqual([[assetId], []]);
    await media.delete([assetId]);
    expect(await lists()).toEqual([[], [assetId]]);
    await refused(file.init(), 'DELETED_ON_DEVICE');
    await media.restore([assetId]);
    expect(await lists()).toEqual([[assetId], []]);

    await media.delete([assetId]);
    expect(await file.init({ intent: 'import' })).toMatchObject({ assetId });
    expect(await lists()).toEqual([[assetId], []]);

    await media.delete([assetId]);
    await media.purge([assetId]);
    expect(await lists()).toEqual([[], []]);
    expect(await media.lookUp([file.hash])).toMatchObject([{ state: 'deleted', assetId: null }]);
    await refused(file.init(), 'DELETED_ON_DEVICE');
    const importedId = await file.store({ intent: 'import' });
    expect(await lists()).toEqual([[importedId], []]);
  });

  test('edits one copy or all, refuses what is impossible, and reverts', async () => {
    // The in-memory store decodes nothing, so it is told the size.
    const id =
      media.seed?.([{ width: 400, height: 300 }])[0].id ??
      (await (await newFile({ content: await makeJpeg() })).store());
    const crop = { x: 0, y: 0, w: 0.5, h: 0.5 };
    const copy = await media.edit(id, { edit: { crop }, mode: 'copy' });
    const widths = async () => [
      (await media.getAsset(id)).width,
      (await media.getAsset(copy.id)).width,
    ];
    expect(await widths()).toEqual([400, 200]);

    await media.edit(id, { edit: { rotate: 90, crop }, mode: 'replaceAll' });
    const impossible = (edit) => media.edit(id, { edit, mode: 'replaceThis' });
    await refused(impossible({ crop: { ...crop, x: 0.6 } }), 'CROP_INVALID');
    await refused(impossible({ trimEndMs: 2000 }), 'TRIM_INVALID');
    expect(await widths()).toEqual([150, 150]);
    expect(await media.listVersions(copy.id)).toMatchObject({
      versions: [{ edit: { rotate: 90, crop } }, { edit: null, width: 400 }],
      baseVersionId: copy.originalVersionId,
      copyCount: 2,
    });

    expect(await media.revert(copy.id)).toMatchObject({ currentVersionId: copy.originalVersionId });
    expect(await widths()).toEqual([150, 400]);
  });

  test('takes lists of any length, and refuses one only if none of it exists', async () => {
    const file = await newFile();
    const assetId = await file.store();
    const unknownIds = Array.from({ length: MAX_BATCH_SIZE }, () => randomUUID());

    expect(await media.lookUp([])).toEqual([]);
    expect(await media.lookUp([...unknownIds.map(sha256), file.hash])).toMatchObject([{ assetId }]);
    await media.delete([]);
    await refused(media.delete(unknownIds), 'NOT_FOUND');
    await media.setFavourite([...unknownIds, assetId], true);
    expect(await media.getAsset(assetId)).toMatchObject({ favourite: true, deletedAt: null });
  });
});

test('the in-memory store can time out, refuse and report an old version', async () => {
  const { media } = inMemory();
  media.timeOut({ times: 1 });
  await refused(media.timeline(), 'DEVICE_UNREACHABLE');
  expect(await media.timeline()).toMatchObject({ days: [] });

  media.refuse('NO_SOUND_DISK', { only: ['timeline'] });
  await refused(media.timeline(), 'NO_SOUND_DISK');
  expect(await media.describe()).toMatchObject({ editingSupported: true });
  media.recover();
  expect(await media.timeline()).toMatchObject({ days: [] });

  media.reportOldVersion();
  expect(await media.describe()).toMatchObject({ editingSupported: false });
  await refused(media.edit('any', { edit: {}, mode: 'copy' }), 'DEVICE_TOO_OLD_TO_EDIT');
});
