import { mkdir, mkdtemp, readdir, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getResponder } from '@homebridge/ciao';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createBoard } from '..';
import { Folder } from '../../disks/folder';
import { createNewMirror } from '../../setup/new-mirror';
import { createAnnouncer } from '../mdns';

const LOOPBACK = '127.0.0.1';

vi.mock('@homebridge/ciao', () => ({ getResponder: vi.fn() }));

test.each([LOOPBACK, '127.0.0.2', 'localhost', '::1'])('a server on %s starts no mDNS', (host) => {
  createAnnouncer(host, {}).announce({ id: 'a'.repeat(52), name: 'Living room', port: 8443 });
  expect(getResponder).not.toHaveBeenCalled();
});

test('a plain computer mirrors two empty folders, erases neither, and needs a cable', async () => {
  const dir = await mkdtemp(join(tmpdir(), 'hearthroll-folders-'));
  onTestFinished(() => rm(dir, { recursive: true }));
  const [a, b] = [join(dir, 'a'), join(dir, 'b')];
  const { disks, network } = createBoard({ host: LOOPBACK, diskDirs: [a, b] });
  await mkdir(a);
  await writeFile(join(a, 'letter.txt'), 'Keep me');
  expect(await disks.list()).toHaveLength(1);
  await symlink(a, b);
  expect(await disks.list()).toHaveLength(1);
  await rm(b);
  await mkdir(b);
  expect(await disks.list()).toHaveLength(2);

  const bootMedium = new Folder(join(dir, 'state'));
  const folders = [a, b].map((root) => new Folder(root));
  const mirror = createNewMirror({ tools: disks, folders, bootMedium, deviceId: 'id' });
  await expect(mirror.build([])).rejects.toMatchObject({ code: 'DISK_NOT_EMPTY' });
  expect(await readdir(a)).toEqual(['letter.txt']);
  await rm(join(a, 'letter.txt'));
  await mirror.build([]);
  expect(await mirror.isBuilt()).toBe(true);

  expect(await network.addresses()).toEqual([LOOPBACK]);
  await expect(network.joinWifi({ ssid: 'Home', password: '' })).rejects.toThrow('cable');
});
