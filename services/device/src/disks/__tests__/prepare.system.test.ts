/** Needs root. The tools are shown only loop devices that the test has made from its own files. */
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import * as fs from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { asyncNoop } from 'es-toolkit';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { createDiskTools } from '../prepare';
import { answerDiskRequest, reachDiskHelper } from '../prepare-protocol';
import { listBlockDevices, mountsOf } from '../prepare-survey';

const DISK_BYTES = 64 * 1024 * 1024;
const SYSTEM_FSTAB = '# The system\nPARTUUID=4e63-02  /  ext4  defaults  0  1\n';
const withCode = (code) => ({ code });

async function startHelper() {
  const dir = await fs.mkdtemp(join(tmpdir(), 'hearthroll-disks-'));
  onTestFinished(() => fs.rm(dir, { recursive: true }));
  const [a, b, fstabPath, socket] = ['a', 'b', 'fstab', 'socket'].map((name) => join(dir, name));
  await fs.writeFile(fstabPath, SYSTEM_FSTAB);
  const serials = new Map();

  async function listDevices() {
    if (serials.size === 0) return [];
    const loops = await listBlockDevices(...serials.keys());
    return loops.map((loop) => ({ ...loop, type: 'disk', serial: serials.get(loop.path) }));
  }

  async function attach(serial, contents = '') {
    const file = join(dir, `${serial}.img`);
    await fs.writeFile(file, contents);
    await fs.truncate(file, DISK_BYTES);
    const { stdout: path } = await execa`losetup --find --show --partscan ${file}`;
    onTestFinished(async () => {
      for (const mount of mountsOf((await listBlockDevices(path))[0])) await execa`umount ${mount}`;
      await execa`losetup --detach ${path}`;
    });
    serials.set(path, serial);
    return path;
  }

  const machine = { mountPoints: [a, b], owner: 'nobody', fstabPath, settle: asyncNoop };
  const helper = createDiskTools({ ...machine, listDevices });
  const server = createServer({ allowHalfOpen: true }, async (connection) => {
    connection.end(JSON.stringify(await answerDiskRequest(helper, connection)));
  });
  await once(server.listen(socket), 'listening');
  onTestFinished(() => void server.close());
  return { tools: reachDiskHelper(socket), attach, serials, dir, a, b, fstabPath };
}

const probe = async (path, tag) => (await execa`blkid --probe -s ${tag} -o value ${path}`).stdout;

test('prepares a blank and a used disk, which mount again by UUID', async () => {
  const { tools, attach, a, b, fstabPath } = await startHelper();
  await attach('blank');
  const used = await attach('used');
  await execa({ input: 'label: dos\n,16M\n,\n' })`sfdisk ${used}`;
  await execa`partx --update ${used}`;
  await execa`mkfs.ext4 -q ${used}p1`;
  const disks = await tools.list();
  expect(disks.map(({ holds }) => holds).sort()).toEqual(['data', 'nothing']);
  expect(disks[0].sizeBytes).toBe(DISK_BYTES);

  await tools.prepare(disks[0], a);
  await tools.prepare(disks[1], b);
  expect(await tools.list()).toEqual(disks.map((disk) => ({ ...disk, holds: 'hearthroll' })));
  const fstab = await fs.readFile(fstabPath, 'utf8');
  expect(fstab.startsWith(SYSTEM_FSTAB)).toBe(true);

  for (const mount of [a, b]) {
    const { stdout: partition } = await execa`findmnt -n -o SOURCE ${mount}`;
    expect(fstab).toContain(`UUID=${await probe(partition, 'UUID')} ${mount} ext4 nofail,`);
    expect((await execa`stat -c %U:%a ${mount}`).stdout).toBe('nobody:700');
    await fs.writeFile(join(mount, 'photo'), mount);
    await execa`umount ${mount}`;
    expect(await fs.readdir(mount)).toEqual([]);
    await execa`mount --fstab ${fstabPath} ${mount}`;
    expect(await fs.readFile(join(mount, 'photo'), 'utf8')).toBe(mount);
  }
});

test('starts over after an unfinished setup, with the disks the other way round', async () => {
  const { tools, attach, a, b, fstabPath } = await startHelper();
  await attach('one');
  await attach('two');
  await tools.prepare((await tools.list())[0], a);
  await fs.writeFile(join(a, 'leftover'), '');

  const [first, second] = await tools.list();
  await tools.prepare(second, a);
  await tools.prepare(first, b);
  for (const mount of [a, b]) expect(await fs.readdir(mount)).toEqual(['lost+found']);
  expect((await fs.readFile(fstabPath, 'utf8')).match(/^UUID=/gm)).toHaveLength(2);
});

test('tells which disk is mounted where, and mounts one again that was unplugged', async () => {
  const { tools, attach, dir, a, b } = await startHelper();
  await attach('WX-1234');
  const [disk] = await tools.list();
  await tools.prepare(disk, a);
  // A loop device has no SMART, like a disk in many a USB case.
  const examined = { id: disk.id, serial: 'WX-1234', sizeBytes: DISK_BYTES, smart: null };
  expect([await tools.examine(a), await tools.examine(b)]).toMatchObject([examined, null]);

  await execa`umount ${a}`;
  expect(await tools.examine(a)).toBeNull();
  for (const mount of [a, a, b]) await tools.remount(mount);
  expect([await tools.examine(a), await tools.examine(b)]).toMatchObject([examined, null]);
  await expect(tools.remount(join(dir, 'c'))).rejects.toThrow('may be mounted there');
});

test("mounts an old device's disk as it is, for this board's user, and no other disk", async () => {
  const { tools, attach, a, b } = await startHelper();
  await attach('old');
  const [blank] = await tools.list();
  await expect(tools.prepare(blank, a, { keep: true })).rejects.toThrow('as it is');
  await tools.prepare(blank, a);
  await fs.writeFile(join(a, 'photo'), 'kept');
  await execa`chown -R 4242 ${a}`;

  await tools.prepare((await tools.list())[0], b, { keep: true });
  expect(await fs.readFile(join(b, 'photo'), 'utf8')).toBe('kept');
  expect((await execa`stat -c %U ${join(b, 'photo')}`).stdout).toBe('nobody');
});

test('counts bytes with no signature as data', async () => {
  const { tools, attach } = await startHelper();
  await attach('encrypted', Buffer.concat([Buffer.alloc(2 ** 21), randomBytes(2 ** 23)]));
  expect(await tools.list()).toMatchObject([{ holds: 'data' }]);
});

test('neither offers nor erases a disk that has come into use', async () => {
  const { tools, attach, dir, a } = await startHelper();
  const path = await attach('system');
  await execa`mkfs.ext4 -q -L rootfs ${path}`;
  const [disk] = await tools.list();
  async function expectRefusal() {
    expect(await tools.list()).toEqual([]);
    await expect(tools.prepare(disk, a)).rejects.toMatchObject(withCode('DISK_MISSING'));
    expect(await probe(path, 'LABEL')).toBe('rootfs');
  }

  const holder = await fs.open(path, fs.constants.O_EXCL);
  await expectRefusal().finally(() => holder.close());
  await execa`mount --mkdir ${path} ${join(dir, 'root')}`;
  await expectRefusal();
});

test('erases nothing for a disk that was filled or swapped, or for another mount point', async () => {
  const { tools, attach, serials, dir, a, fstabPath } = await startHelper();
  const path = await attach('one');
  const [blank] = await tools.list();
  await execa`mkfs.ext4 -q -L holiday ${path}`;
  await expect(tools.prepare(blank, a)).rejects.toMatchObject(withCode('DISK_CHANGED'));

  const [filled] = await tools.list();
  await expect(tools.prepare(filled, join(dir, 'c'))).rejects.toThrow('may be mounted there');
  serials.set(path, 'its twin');
  await expect(tools.prepare(filled, a)).rejects.toMatchObject(withCode('DISK_MISSING'));
  expect(await probe(path, 'LABEL')).toBe('holiday');
  expect(await fs.readFile(fstabPath, 'utf8')).toBe(SYSTEM_FSTAB);
});
