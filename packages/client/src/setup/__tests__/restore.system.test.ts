import { randomBytes } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { queryOnce } from '@hearthroll/dev/database';
import { WIFI_NETWORKS } from '@hearthroll/dev/stand-ins/board';
import { radioOver } from '@hearthroll/dev/stand-ins/radio';
import { startNewTestDevice } from '@hearthroll/dev/testing/new-device';
import { pino } from 'pino';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createNodeTransport } from '../../../../../apps/cli/src/platform/transport';
import {
  apiFor,
  pathOf,
  PATIENTLY,
  useHome,
} from '../../../../../services/device/src/__tests__/support';
import { encodeLine, soundLines } from '../../../../../services/device/src/catalog/format';
import { formatAddress } from '../../connection';
import { meetNewDevice } from '../new-device';
import { RESTORE_STEPS } from '../restore';

const old = useHome();
const photo = randomBytes(1000);
let member;

beforeAll(async () => {
  member = await old.join('kit');
  await member.add(photo);
  const json = { route: 'customRelay', routeUrl: `https://localhost:${old.device.address.port}` };
  await old.api.call('PUT', '/route', { json });
});

async function newBoardWith(disks) {
  const box = await startNewTestDevice({ logger: pino({ level: 'silent' }) });
  const transport = createNodeTransport();
  onTestFinished(() => transport.close().then(box.stop));
  for (const [id, disk] of Object.entries(disks)) await box.plugIn(id, old.device.diskDirs[disk]);
  const meet = (way) =>
    meetNewDevice({ transport, radio: radioOver(box.air) }, { ...way, code: box.label.code });
  return { box, meet };
}

async function expectOldDevice(box) {
  const [owner, kit] = [old.api, member].map(({ headers }) => apiFor(box, headers));
  const { id, name, route, routeUrl } = await old.api.get('/device');
  expect(route).toBe('customRelay');
  expect(await owner.get('/device')).toMatchObject({ id, name, route, routeUrl });
  expect(await kit.list()).toEqual(await member.list());
  expect(await kit.bytes(pathOf((await kit.list())[0]))).toEqual(photo);
}

test("over Bluetooth, the owner's password makes a new board into the old device", async () => {
  const { box, meet } = await newBoardWith({ first: 1, second: 0 });
  const device = await meet({ radioId: box.label.name });
  expect(device.usedDisks).toHaveLength(2);
  for (const [secret, code] of [
    [{ proof: 'password', secret: 'not the password' }, 'WRONG_PASSWORD'],
    [{ proof: 'recovery', secret: member.recoveryCode }, 'WRONG_RECOVERY_CODE'],
  ]) {
    await expect(device.restore({ wifi: WIFI_NETWORKS[0], secret })).rejects.toMatchObject({
      code,
    });
  }

  const onStep = vi.fn();
  const secret = { proof: 'password', secret: old.api.password };
  expect(await device.restore({ wifi: WIFI_NETWORKS[0], secret }, { onStep })).toEqual({
    device: { id: old.device.id, name: 'Living room', address: box.address },
    username: 'owner',
    diskCount: 2,
  });
  expect(onStep.mock.calls.flat()).toEqual(RESTORE_STEPS);
  await expectOldDevice(box);
  await expect(meet({ radioId: box.label.name })).rejects.toMatchObject({ code: 'ALREADY_SET_UP' });

  // It also rebuilds, with nobody to restart it, a database that goes bad while it runs.
  await queryOnce(box.databaseUrl, "truncate asset_parts; select graphile_worker.add_job('tidy')");
  await vi.waitFor(() => expectOldDevice(box), PATIENTLY);
});

test('by address, one disk and the recovery code are enough, unless a newer server wrote it', async () => {
  const { box, meet } = await newBoardWith({});
  const device = await meet({ address: formatAddress(box.address) });
  const plan = {
    wifi: null,
    secret: { proof: 'recovery', secret: old.api.recoveryCode.toLowerCase() },
  };
  expect(device.usedDisks).toEqual([]);
  await expect(device.restore(plan)).rejects.toMatchObject({ code: 'NOTHING_TO_RESTORE' });

  await box.plugIn('second', old.device.diskDirs[0]);
  const catalog = join(box.diskDir('second'), 'accounts', member.account.id, 'catalog');
  const path = join(catalog, (await readdir(catalog)).sort().at(-1));
  const sound = await readFile(path);
  const [line] = soundLines(sound);
  await writeFile(path, encodeLine({ ...line, schemaVersion: line.schemaVersion + 1 }));
  await expect(device.restore(plan)).rejects.toMatchObject({ code: 'DISKS_TOO_NEW' });

  await writeFile(path, sound);
  expect(await device.restore(plan)).toMatchObject({ diskCount: 1 });
  await box.restart();
  await expectOldDevice(box);
  expect(await readdir(box.diskDir('first'))).toEqual([]);
});
