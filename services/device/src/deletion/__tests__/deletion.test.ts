import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { queryOnce } from '@hearthroll/dev/database';
import { expect, test, vi } from 'vitest';
import { BLOCK, outcomeOf, pathOf, PATIENTLY, sha256, useHome } from '../../__tests__/support';

let daysAhead = 0;
const home = useHome({ now: () => Date.now() + daysAhead * 86_400_000 });

const act = (action, ...assetIds) => home.api.post(`/assets/${action}`, { assetIds });
const backUp = (bytes) => outcomeOf(home.api.create(bytes, { intent: 'backup' }));
const copiesOf = (fileId) =>
  [0, 1].filter((disk) => existsSync(home.originalOn(disk, fileId))).length;
const erased = (fileId) => vi.waitFor(() => expect(copiesOf(fileId)).toBe(0), PATIENTLY);
const deletedIds = async () => (await home.api.get('/assets/deleted')).assets.map(({ id }) => id);

async function added(metadata) {
  const bytes = randomBytes(300);
  const { uploadId: fileId, assetId } = await home.api.upload(bytes, metadata);
  return { bytes, fileId, assetId, asset: await home.api.settled(bytes) };
}

test('a deleted photo waits in Recently deleted; backup leaves it there and import brings it back', async () => {
  const { bytes, assetId, asset } = await added();
  await act('delete', assetId);
  expect(await home.api.list()).toEqual([]);
  expect(await backUp(bytes)).toBe('410 DELETED_ON_DEVICE');
  expect(await deletedIds()).toEqual([assetId]);

  await act('restore', assetId);
  expect(await home.api.list()).toEqual([asset]);
  await act('delete', assetId);
  expect(await home.api.begin(bytes)).toMatchObject({ assetId, offset: 300 });
  expect(await home.api.list()).toEqual([asset]);
});

test('a purge takes only what is in Recently deleted', async () => {
  const [kept, gone] = [await added(), await added()];
  await act('delete', gone.assetId);
  await act('purge', kept.assetId, gone.assetId);
  await erased(gone.fileId);
  expect(await home.api.bytes(pathOf(kept.asset))).toEqual(kept.bytes);
});

test('a purged photo stays deleted for backup, and can be imported again', async () => {
  const { bytes, assetId, fileId } = await added();
  await act('delete', assetId);
  await act('purge', assetId);
  expect(await backUp(bytes)).toBe('410 DELETED_ON_DEVICE');
  expect(await home.api.lookUp(bytes)).toMatchObject({ state: 'deleted', assetId: null });

  const again = await home.api.add(bytes);
  await erased(fileId);
  expect(await home.api.bytes(pathOf(again))).toEqual(bytes);
  expect(await backUp(bytes)).toBe('201');
});

test('bytes that another asset holds outlive a purge', async () => {
  const [first, second] = [await added(), await added()];
  const clip = await added({ partOf: sha256(first.bytes), role: 'motion' });
  await home.api.upload(clip.bytes, { partOf: sha256(second.bytes), role: 'motion' });
  await act('delete', first.assetId);
  await act('purge', first.assetId);
  await erased(first.fileId);
  expect(await home.api.bytes(`/assets/${second.assetId}/motion`)).toEqual(clip.bytes);
});

test('what has waited 30 days is purged and stale uploads are cleared, with no account unlocked', async () => {
  const [old, recent] = [await added(), await added()];
  const { uploadId } = await home.api.begin(randomBytes(2 * BLOCK));
  await home.api.patch(uploadId, 0, randomBytes(BLOCK));
  await act('delete', old.assetId);
  daysAhead = 2;
  await act('delete', old.assetId, recent.assetId);
  expect(await deletedIds()).toEqual([recent.assetId, old.assetId]);

  daysAhead = 31;
  await home.device.restart();
  await queryOnce(home.device.databaseUrl, "select graphile_worker.add_job('tidy')");
  await erased(old.fileId);
  expect(existsSync(home.pathOn(0, 'incoming', uploadId))).toBe(false);
  expect(copiesOf(recent.fileId)).toBe(2);
  expect(await deletedIds()).toEqual([recent.assetId]);
});
