import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createStandInDisks } from '@hearthroll/dev/stand-ins/disks';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { folderOf, hashesIn, hearthroll, signedInComputer } from './support';

test('import says when full disks hold up previews, and sends again what both have lost', async () => {
  const disks = createStandInDisks();
  const device = await startTestDevice({ ...disks.options, logger: pino({ enabled: false }) });
  onTestFinished(() => device.stop());
  const ports = await signedInComputer(device);
  const run = (...args) => hearthroll(ports, args);
  const ids = async () => JSON.parse((await run('list', '--json')).stdout).map(({ id }) => id);
  const [folder, out] = [await folderOf({ 'Cake.jpg': await makeJpeg() }), await folderOf()];

  disks.hooks.before = (call) => call === 'rename' && disks.set({ isFull: true });
  const held = await run('import', folder, '--wait');
  expect(held.exitCode).not.toBe(0);
  expect(held.stderr).toContain('gets its previews once there is room');
  disks.hooks.before = undefined;
  disks.set({ isFull: false });
  // Until then the device may read the file, and would mend one disk's loss from the other.
  expect((await run('import', folder, '--wait=previews')).exitCode).toBe(0);
  const before = await ids();

  for (const disk of device.diskDirs) {
    const [account] = await readdir(join(disk, 'accounts'));
    await rm(join(disk, 'accounts', account, 'originals'), { recursive: true });
  }
  expect((await run('export', out)).exitCode).not.toBe(0);
  await expect.poll(async () => (await run('import', folder)).stdout).toContain('1 imported');
  expect((await run('export', out)).exitCode).toBe(0);
  expect(await hashesIn(out)).toEqual(await hashesIn(folder));
  expect(await ids()).toEqual(before);
});
