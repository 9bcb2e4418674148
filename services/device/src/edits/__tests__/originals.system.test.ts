import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { filesUnder, pathOf, PATIENTLY, sha256, useHome } from '../../__tests__/support';

const home = useHome();

const step = fc.record({
  action: fc.constantFrom(
    ...['copy', 'copy', 'replaceThis', 'replaceAll', 'revert', 'restoreVersion'],
    ...['resave', 'resave', 'prune', 'editOnPhone', 'delete', 'purge'],
  ),
  which: fc.nat(7),
  rotate: fc.constantFrom(0, 90, 90, 180),
});

const everyAsset = async () => [
  ...(await home.api.list()),
  ...(await home.api.get('/assets/deleted')).assets,
];

/** Waits for the erasing to end, so that a file which is wrongly condemned has gone by then. */
async function expectExactlyTheFilesInUse() {
  const { api } = home;
  const assets = await everyAsset();
  const inUse = new Set(
    assets.flatMap((asset) => [asset, ...asset.parts]).map((file) => file.contentHash),
  );
  for (const disk of range(2)) {
    const stored = () => filesUnder(home.pathOn(disk, 'originals'));
    await expect.poll(stored, PATIENTLY).toHaveLength(inUse.size);
  }
  for (const asset of assets) {
    expect(sha256(await api.bytes(pathOf(asset, 'file', asset.originalVersionId)))).toBe(
      asset.contentHash,
    );
    for (const { id, contentHash } of (await api.get(`/assets/${asset.id}/versions`)).versions) {
      expect(sha256(await api.bytes(pathOf(asset, 'file', id)))).toBe(contentHash);
    }
  }
}

test('no edit, revert, purge or pruning loses a file that an asset still uses', async () => {
  const { api } = home;
  let run = 0;
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 12, maxLength: 12 }),
    async (steps) => {
      const shot = { takenAt: `2024-05-0${++run} 10:00:00`, make: 'Canon', width: 32, height: 24 };
      const { id: folderId } = await (
        await api.post('/folders', { name: `Card ${run}`, keepVersions: 2 })
      ).json();
      const resave = async () => api.add(await makeJpeg(shot), { filename: 'IMG_1.JPG', folderId });
      const remove = (action, assets) =>
        api.post(`/assets/${action}`, { assetIds: assets.map(({ id }) => id) });
      /** In the order of their making, so that a seed always means the same steps. */
      const ids = new Set();

      for (const { action, which, rotate } of steps) {
        if ((await api.list()).length === 0) await resave();
        const assets = await api.list();
        for (const { id } of assets) ids.add(id);
        const inOrder = [...ids].flatMap((id) => assets.filter((each) => each.id === id));
        const asset = inOrder[which % inOrder.length];
        const edit = () =>
          api.post(`/assets/${asset.id}/edits`, { edit: { rotate }, mode: action });
        await {
          copy: edit,
          replaceThis: edit,
          replaceAll: edit,
          resave,
          revert: () => api.post(`/assets/${asset.id}/revert`),
          async restoreVersion() {
            const { versions } = await api.get(`/assets/${asset.id}/versions`);
            await api.post(`/assets/${asset.id}/revert`, {
              versionId: versions[which % versions.length].id,
            });
          },
          prune: () => api.call('PATCH', `/folders/${folderId}`, { json: { keepVersions: 1 } }),
          editOnPhone: async () =>
            api.add(await makeJpeg(shot), {
              filename: 'edit.jpg',
              partOf: asset.contentHash,
              role: 'edit',
            }),
          delete: () => remove('delete', [asset]),
          purge: () => remove('delete', [asset]).then(() => remove('purge', [asset])),
        }[action]();
        await expectExactlyTheFilesInUse();
      }

      await resave();
      for (const action of ['delete', 'purge']) await remove(action, await everyAsset());
      await expectExactlyTheFilesInUse();
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 4, endOnFailure: true });
});
