import { describe, expect, test } from 'vitest';
import { findSpareDisks } from '../prepare-survey';

const OWN_MOUNTS = ['/srv/hearthroll/a', '/srv/hearthroll/b'];

/** lsblk 2.38's whole record of a virtual machine's boot disk. The layouts below vary it. */
const RECORDED = {
  path: '/dev/vda',
  type: 'disk',
  size: 274877906944,
  ro: false,
  mountpoints: ['/'],
  vendor: '0x1af4',
  model: null,
  serial: null,
  wwn: null,
  uuid: null,
  label: null,
  partuuid: null,
  partlabel: null,
};

const layer = (type) => (name, mount, more) => ({
  ...RECORDED,
  type,
  path: `/dev/${name}`,
  attachment: name,
  mountpoints: [mount ?? null],
  ...more,
});
const [part, lvm, crypt, raid] = ['part', 'lvm', 'crypt', 'raid1'].map(layer);
const disk = (name, children, more) => layer('disk')(name, null, { children, ...more });
const over = (...children) => ({ children });
const spare = (all, fstab = '') => findSpareDisks(all, fstab, OWN_MOUNTS);

describe('never offers', () => {
  test.each([
    ['a system on a whole disk', RECORDED],
    ['a system on USB', disk('sda', [part('sda1', '/boot/firmware'), part('sda2', '/')])],
    ['a system on NVMe', disk('nvme0n1', [part('nvme0n1p1'), part('nvme0n1p2', '/')])],
    ['a system on LVM', disk('sda', [part('sda1', null, over(lvm('mapper/vg-root', '/')))])],
    [
      'a system on LVM in LUKS',
      disk('sda', [part('sda1', null, over(crypt('mapper/c', null, over(lvm('mapper/r', '/')))))]),
    ],
    ['a system under an overlay', disk('sda', [part('sda2', '/media/root-ro')])],
    ['the card that a board started from', disk('mmcblk0', [part('mmcblk0p1')])],
    ['a member of a running RAID', disk('sda', [raid('md0')])],
    ['an open LUKS volume', disk('sda', [crypt('mapper/c')])],
    ['swap', disk('sda', [part('sda1', '[SWAP]')])],
    [
      'a system that shares our mount',
      disk('sda', [part('sda1', '/'), part('sda2', OWN_MOUNTS[0])]),
    ],
    ['memory', disk('zram0')],
    ['an empty card reader', disk('sda', undefined, { size: 0 })],
    ['a write-protected disk', disk('sda', undefined, { ro: true })],
    ['a loop device', layer('loop')('loop0')],
  ])('%s', (_, device) => {
    expect(spare([device, disk('sdz')]).map(({ path }) => path)).toEqual(['/dev/sdz']);
  });

  test.each(['PARTUUID=4e63-01', 'UUID="5DF9"', '/dev/disk/by-uuid/5DF9', '/dev/sda1'])(
    'an unmounted boot partition that fstab calls %s',
    (source) => {
      const boot = disk('sda', [part('sda1', null, { uuid: '5DF9', partuuid: '4e63-01' })]);
      expect(spare([boot], `${source}\t/boot vfat noauto 0 2`)).toEqual([]);
      expect(spare([boot], `#${source}\t/boot vfat noauto 0 2`)).toHaveLength(1);
    },
  );
});

test('offers a disk that an unfinished setup has mounted', () => {
  const ours = disk('sda', [part('sda1', OWN_MOUNTS[0], { uuid: 'abc' })]);
  expect(spare([ours], `UUID=abc ${OWN_MOUNTS[0]} ext4 nofail 0 2`)).toHaveLength(1);
});

test('knows a disk in any socket, and never takes one for its twin', () => {
  const red = (name, serial) => disk(name, [], { vendor: 'ATA', model: 'WDC WD40EFRX', serial });
  const ids = (...disks) => spare(disks).map(({ id }) => id);
  expect(spare([red('sda', 'W1')])[0].name).toBe('WDC WD40EFRX');
  expect(ids(red('sda', 'W1'))).toEqual(ids(red('sdb', 'W1')));
  expect(ids(red('sda', 'W1'))).not.toEqual(ids(red('sda', 'W2')));
  expect(new Set(ids(red('sda', '0000'), red('sdb', '0000'))).size).toBe(2);
  expect(ids(red('sda', null))).not.toEqual(ids({ ...red('sda', null), attachment: 'later' }));
});
