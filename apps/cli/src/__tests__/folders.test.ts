import { readdir, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { expect, onTestFinished, test } from 'vitest';
import { folderOf, hearthroll, sha256, signedInComputer } from './support';

test('import --folder keeps versions in the order of their saving, and a second run changes nothing', async () => {
  const device = await startTestDevice();
  onTestFinished(() => device.stop());
  const ports = await signedInComputer(device);
  const run = (...args) => hearthroll(ports, args);
  const json = async (...args) => JSON.parse((await run(...args)).stdout);

  const shot = { width: 64, height: 48, model: 'X-T5', takenAt: '2024-05-04 10:11:12' };
  const files = {
    'straight/DSCF1.JPG': await makeJpeg(shot),
    'retouched/DSCF1.JPG': await makeJpeg(shot),
    'final/DSCF1.jpg': await makeJpeg(shot),
  };
  const card = await folderOf(files);
  for (const [index, name] of Object.keys(files).entries())
    await utimes(join(card, name), 1.7e9, 1.7e9 + index);

  expect(await run('import', card, '--folder', ' ')).toMatchObject({
    exitCode: 1,
    stderr: "error: A folder's name has 1 to 80 characters.\n",
  });
  expect((await run('import', card, '--folder', 'Fuji', '--wait=previews')).stdout).toBe(
    '3 imported.\n',
  );
  const { folders } = await json('api', 'GET', '/folders');
  expect(folders).toMatchObject([{ name: 'Fuji', assetCount: 1 }]);

  await run('api', 'PATCH', `/folders/${folders[0].id}`, '--data', '{"keepVersions":1}');
  expect(await run('import', card, '--folder', 'fuji ', '--wait=previews')).toMatchObject({
    exitCode: 0,
    stdout: '0 imported, 2 already on the device, 1 skipped.\n',
    stderr: expect.stringContaining('straight/DSCF1.JPG: It is an earlier version'),
  });
  expect(await json('list', '--json')).toMatchObject([
    {
      folderId: folders[0].id,
      contentHash: sha256(files['final/DSCF1.jpg']),
      parts: [{ role: 'earlier', contentHash: sha256(files['retouched/DSCF1.JPG']) }],
    },
  ]);

  await run('import', join(card, 'final'), '--folder', 'Best', '--wait=previews');
  const copy = { contentHash: sha256(files['final/DSCF1.jpg']), pictureState: 'ready' };
  expect(await json('list', '--json')).toMatchObject([copy, copy]);

  const exported = join(card, 'exported');
  expect(await run('export', exported)).toMatchObject({ exitCode: 0 });
  const names = await readdir(exported, { recursive: true });
  expect(names.filter((name) => /\.jpg$/i.test(name))).toHaveLength(2);
});
