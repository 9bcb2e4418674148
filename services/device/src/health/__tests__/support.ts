import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { relative } from 'node:path';
import { createStandInDisks } from '@hearthroll/dev/stand-ins/disks';
import { expect, vi } from 'vitest';
import { BLOCK, filesUnder, pathOf, PATIENTLY, sha256, useHome } from '../../__tests__/support';

/** A device on disks that can be made to fail. */
export function useDisks(overrides) {
  const disks = createStandInDisks();
  const home = useHome({ ...disks.options, ...overrides });
  const until = (check) => vi.waitFor(check, { ...PATIENTLY, interval: 30 });
  const health = () => home.api.get('/disks');

  /** Every file of a disk but its label, with its hash. */
  async function contentsOf(disk) {
    const root = home.device.diskDirs[disk];
    const files = (await filesUnder(root)).filter((path) => !path.includes('disk.json'));
    const entries = files.map(async (path) => [relative(root, path), sha256(await readFile(path))]);
    return Object.fromEntries(await Promise.all(entries));
  }

  /** It calls nothing, so it unlocks no account. */
  const untilAlike = () =>
    until(async () => expect(await contentsOf(0)).toEqual(await contentsOf(1)));

  async function untilWhole() {
    const isWhole = { disks: [{ state: 'ok' }, { state: 'ok' }], work: null };
    await until(async () => expect(await health()).toMatchObject(isWhole));
    await untilAlike();
  }

  return {
    ...{ disks, home, until, health, contentsOf, untilAlike, untilWhole },
    states: async () => (await home.api.get('/device')).diskStates,
    look: async () => (await home.api.post('/disks/look')).json(),
    setDisk: (disk, condition) =>
      disks.set({ conditions: disks.set({}).conditions.with(disk, condition) }),

    async store(bytes = randomBytes(3 * BLOCK), metadata) {
      const { uploadId: id } = await home.api.upload(bytes, metadata);
      const asset = await home.api.settled(bytes);
      const expectWhole = async () =>
        expect(sha256(await home.api.bytes(pathOf(asset)))).toBe(sha256(bytes));
      return { id, bytes, asset, expectWhole, on: (disk) => home.originalOn(disk, id) };
    },

    /** Holds up each call on a disk that `matches`, from the first one until `release`. */
    holdAt(matches) {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      const reached = new Promise((resolve) => {
        disks.hooks.before = (call, path) => matches(call, path) && (resolve(), released);
      });
      return { reached, release };
    },
  };
}

export const inOrder = (disk, own, other) => (disk === 0 ? [own, other] : [other, own]);
