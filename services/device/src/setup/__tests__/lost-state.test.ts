import { copyFile, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { dropDatabase, ensureDatabase } from '@hearthroll/dev/database';
import { createStandInBoard } from '@hearthroll/dev/stand-ins/board';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import { expect, onTestFinished, test, vi } from 'vitest';
import { filesUnder } from '../../__tests__/support';
import { startDevice } from '../../device';
import { runDevice } from '../../lifecycle';

test("a lost state folder costs a family's disks nothing, and its key brings them back unclaimable", async () => {
  const start = vi.fn(startDevice);
  const home = await startTestDevice({}, start);
  onTestFinished(home.stop);
  await home.signUp('mara', 'owner');
  const emptyName = `hearthroll_test_${home.id.slice(0, 12)}`;
  const empty = await ensureDatabase(emptyName);
  onTestFinished(() => dropDatabase(emptyName));
  const stateDir = `${home.stateDir}-mistyped`;
  const { board } = await createStandInBoard(`${home.stateDir}-board`);

  async function startsSetUp(databaseUrl: string) {
    const { port } = home.address;
    const device = await runDevice({
      ...start.mock.calls[0][0],
      stateDir,
      databaseUrl,
      port,
      board,
    });
    const greeting = home.call('/hello', { headers: { connection: 'close' } });
    return greeting.then(async (reply) => (await reply.json()).isSetUp).finally(device.close);
  }
  async function disks() {
    const files = (await Promise.all(home.diskDirs.map((dir) => filesUnder(dir)))).flat().sort();
    return Promise.all(files.map(async (file) => [file, await readFile(file, 'base64')]));
  }

  await home.restart(async () => {
    const before = await disks();
    expect(before.filter(([file]) => file.endsWith('device.age'))).toHaveLength(2);
    await expect(startsSetUp(home.databaseUrl)).rejects.toThrow('belongs to another device');
    expect(await startsSetUp(empty)).toBe(false);
    expect(await disks()).toEqual(before);

    await copyFile(join(home.stateDir, 'device-key.json'), join(stateDir, 'device-key.json'));
    await expect(startsSetUp(empty)).rejects.toThrow('belongs to another device');
    expect(await disks()).toEqual(before);
    expect(await startsSetUp(home.databaseUrl)).toBe(true);
  });
});
