import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { nodeFileSystem } from '../file-system';
import { Folder } from '../folder';
import { openUncached } from '../uncached';

async function folderWith(calls) {
  const root = await mkdtemp(join(tmpdir(), 'hearthroll-folder-'));
  onTestFinished(() => rm(root, { recursive: true }));
  return new Folder(root, { ...nodeFileSystem, ...calls });
}

test('a removal that is cut short leaves the files that are named later', async () => {
  const folder = await folderWith({
    unlink: (path) =>
      path.endsWith('id') ? Promise.reject(new Error('cut')) : nodeFileSystem.unlink(path),
  });
  for (const name of ['id', 'wrap']) await folder.write(name, '');
  await expect(folder.remove(['id', 'wrap'])).rejects.toThrow('cut');
  expect(await folder.list('.')).toContain('wrap');
});

test('a read past the cache takes whole pages, as ZFS demands, also where they have 64 KiB', async () => {
  const folder = await folderWith({
    async open(...args) {
      const file = await nodeFileSystem.open(...args);
      const read = file.read.bind(file);
      file.read = (into, offset, length, at) => {
        expect([offset, length, at].map((count) => count % 2 ** 16)).toEqual([0, 0, 0]);
        return read(into, offset, length, at);
      };
      return file;
    },
  });
  const bytes = randomBytes(1_200_000);
  await folder.write('file', bytes);
  const file = await openUncached(folder, 'file');
  onTestFinished(() => file.close());
  const into = Buffer.alloc(1_100_000);
  for (const at of [0, 4096, 65_535, 65_536, 1_199_999, 1_200_001]) {
    const { bytesRead } = await file.read(into, 0, into.length, at);
    expect(into.subarray(0, bytesRead).equals(bytes.subarray(at, at + into.length))).toBe(true);
  }
});
