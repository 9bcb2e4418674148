import { readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  HearthrollError,
  phonePassOf,
  phoneProofOf,
  SETUP_ADVERTISED_UUIDS,
} from '@hearthroll/contracts';
import { authEmulatorUrl, functionsEmulatorUrl } from '@hearthroll/dev/firebase/emulators';
import { createStandInBoard, DISKS, WIFI_NETWORKS } from '@hearthroll/dev/stand-ins/board';
import { radioOver } from '@hearthroll/dev/stand-ins/radio';
import { startTestDevice } from '@hearthroll/dev/testing/device';
import { startNewTestDevice } from '@hearthroll/dev/testing/new-device';
import { runDevice, startDevice } from '@hearthroll/device';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  folderOf,
  listenOnLoopback,
  newComputer,
  restoredClient,
  sessionOf,
} from '../../../../../apps/cli/src/__tests__/support';
import { callCloud } from '../../cloud/call-cloud';
import { createFamily } from '../../family';
import { converse } from '../conversation';
import { meetNewDevice, SETUP_STEPS } from '../new-device';
import { meetOwnDevice } from '../own-device';

vi.mock('../../cloud/call-cloud', { spy: true });

const [wifi, otherWifi] = WIFI_NETWORKS;
const owner = { deviceName: 'Attic', username: 'mara', password: 'violet-anchor-meadow-7' };
const plan = { wifi, owner, confirmed: [] };
const codeOf = (work: Promise<unknown>) =>
  work.then(
    () => 'accepted',
    (error) => error.code ?? error,
  );

async function unbox(overrides = {}) {
  const box = await startNewTestDevice({
    logger: pino({ level: 'silent' }),
    functionsUrl: functionsEmulatorUrl(),
    ...overrides,
  });
  onTestFinished(box.stop);
  const onAir: number[] = [];
  const radio = radioOver(async (request) => {
    const reply = await box.air(request);
    onAir.push(...(reply?.frame ?? request.frame ?? []).slice(1));
    return reply;
  });
  const ports = { ...(await newComputer(authEmulatorUrl(), functionsEmulatorUrl())), radio };
  const target = { radioId: box.label.name, code: box.label.code };
  return {
    box,
    ports,
    target,
    onAir,
    ask: (call, request = {}) => converse(ports, target, ({ ask }) => ask(call, request)),
    advertised: async () => (await box.air({ action: 'listen' }))?.advertisement?.uuid,
    signIn: async ({ username, password } = owner) => {
      const client = await restoredClient(ports);
      await client.signIn({ id: box.id, name: 'Attic', address: box.address }, username, password);
      return client;
    },
  };
}

test('a device is claimed once, takes new Wi-Fi from its owner alone, and is free again when they leave', async () => {
  const { box, ports, target, onAir, ask, advertised, signIn } = await unbox();
  expect(await (await box.call('/hello')).json()).toMatchObject({ id: box.id, isSetUp: false });
  expect((await box.call('/sign-in')).status).toBe(404);

  const onStep = vi.fn();
  await (await meetNewDevice(ports, target)).run(plan, { onStep });
  expect(onStep.mock.calls.flat()).toEqual(SETUP_STEPS);
  expect(await (await box.call('/hello')).json()).toMatchObject({ name: 'Attic', isSetUp: true });
  for (const secret of [wifi.ssid, wifi.password, owner.password, box.id, box.label.code]) {
    expect(Buffer.from(onAir).includes(secret)).toBe(false);
  }
  const client = await signIn();
  expect(client.state.getState()).toMatchObject({
    step: 'saveRecoveryCode',
    session: { account: { role: 'owner' } },
  });

  // After a restart every account is locked.
  await box.restart();
  expect(await advertised()).toBe(SETUP_ADVERTISED_UUIDS.claimed);
  expect(await codeOf(meetNewDevice(ports, target))).toBe('ALREADY_SET_UP');
  for (const call of [
    'checkOwner',
    'joinWifi',
    'checkDisks',
    'buildMirror',
    'issueTicket',
    'finish',
  ]) {
    expect(await codeOf(ask(call, { ...wifi, ...owner, confirmed: [] }))).toBe('ALREADY_SET_UP');
  }
  expect(await codeOf(ask('changeWifi', { wifi: otherWifi, phoneProof: '' }))).toBe('OWNER_ONLY');
  const own = await meetOwnDevice(ports, target);
  await own.changeWifi(otherWifi);
  await client.signOut();
  expect(await codeOf(own.changeWifi(wifi))).toBe('OWNER_ONLY');
  expect(await box.joinedWifi()).toBe(otherWifi.ssid);

  await createFamily(ports, sessionOf(await signIn())).deleteMyData(owner.password);
  await expect.poll(advertised).toBe(SETUP_ADVERTISED_UUIDS.unconfigured);
  expect(await (await box.call('/hello')).json()).toMatchObject({
    name: box.label.name,
    isSetUp: false,
  });
  const heir = { ...owner, username: 'noor' };
  const byCable = { address: `${box.address.host}:${box.address.port}`, code: target.code };
  await (await meetNewDevice(ports, byCable)).run({ ...plan, wifi: null, owner: heir });
  await box.restart();
  expect(sessionOf(await signIn(heir)).account).toMatchObject({ username: 'noor', role: 'owner' });
  expect(await advertised()).toBe(SETUP_ADVERTISED_UUIDS.claimed);
});

test('a disk is erased only as the owner saw it', async () => {
  const { box, ports, target, ask } = await unbox();
  const device = await meetNewDevice(ports, target);
  const [first, second] = DISKS.map(({ id }) => box.diskDir(id));
  await writeFile(join(second, 'taxes.txt'), '');
  await rename(first, `${first}-unplugged`);
  expect(await codeOf(device.run(plan))).toBe('DISK_MISSING');
  await rename(`${first}-unplugged`, first);

  const seen = { ...DISKS[1], holds: 'data' };
  expect(await device.run(plan)).toEqual({ toErase: [seen] });
  for (const confirmed of [[], [{ ...seen, sizeBytes: 1 }], [{ ...seen, name: 'Other' }]]) {
    expect(await codeOf(ask('buildMirror', { confirmed }))).toBe('DISK_CHANGED');
  }

  // It is swapped for another Hearthroll's while the first is being formatted.
  vi.spyOn(box.board.disks, 'prepare').mockImplementationOnce(() =>
    writeFile(join(second, 'disk.json'), '{}'),
  );
  expect(await codeOf(ask('buildMirror', { confirmed: [seen] }))).toBe('DISK_CHANGED');
  expect(await readdir(second)).toContain('taxes.txt');
  const { toErase } = await device.run({ ...plan, confirmed: [seen] });
  expect(toErase).toEqual([{ ...seen, holds: 'hearthroll' }]);
  await ask('buildMirror', { confirmed: toErase });
  expect(await readdir(second)).toEqual(['disk.json', 'disk.json.spare']);
});

test('setup goes on after a fault and a restart at each step', async () => {
  const { box, ports, target, signIn } = await unbox();
  const device = await meetNewDevice(ports, target);
  async function failsWith(code: string, change = {}) {
    expect(await codeOf(device.run({ ...plan, ...change }))).toBe(code);
    await box.restart();
  }

  await failsWith('WIFI_PASSWORD_WRONG', { wifi: { ...wifi, password: 'not-this-one' } });
  vi.spyOn(box.board.network, 'joinWifi').mockImplementationOnce(async () => box.dropLinks());
  await failsWith('SETUP_LINK_LOST');
  const { prepare } = box.board.disks;
  vi.spyOn(box.board.disks, 'prepare')
    .mockImplementationOnce(prepare)
    .mockRejectedValueOnce(new Error('No power'));
  await failsWith('DISK_PREPARE_FAILED');

  const { functions } = ports;
  const { address: nowhere } = await listenOnLoopback((socket) => socket.destroy());
  ports.functions = (await newComputer(`http://${nowhere.host}:${nowhere.port}`)).functions;
  await failsWith('SIGN_IN_UNREACHABLE');
  ports.functions = functions;
  // Firebase has this login by the time that the device refuses it.
  const weak = { ...owner, username: 'first-try', password: 'password1234' };
  await failsWith('WEAK_PASSWORD', { owner: weak });

  vi.mocked(callCloud).mockRejectedValueOnce(
    new HearthrollError('SIGN_IN_TIMEOUT', 'A cold start'),
  );
  expect(await device.run(plan)).toMatchObject({ device: { id: box.id } });
  // As after a last answer that never arrived.
  expect(await device.run(plan)).toMatchObject({ device: { id: box.id } });
  expect(await codeOf(signIn(weak))).toBe('WRONG_PASSWORD');
  expect(sessionOf(await signIn()).account.username).toBe(owner.username);
});

test('setup waits for a new board to learn the time', async () => {
  const claims = vi.mocked(callCloud).mockClear().mock;
  const behindMs = () => (claims.calls.length === 0 ? 30 * 86_400_000 : 0);
  const { box, ports, target } = await unbox({ now: () => Date.now() - behindMs() });
  const device = await meetNewDevice(ports, target);
  expect(await device.run(plan)).toMatchObject({ device: { id: box.id } });
  expect(claims.settledResults).toMatchObject([
    { type: 'rejected', value: { code: 'TICKET_INVALID' } },
    { type: 'fulfilled' },
  ]);
});

test('after a power cut between the claim and the key, the owner gets one at their first sign-in', async () => {
  const { box, ports, target, signIn } = await unbox();
  const device = await meetNewDevice(ports, target);
  const login = { ...owner, password: 'password1234' };
  expect(await codeOf(device.run({ ...plan, owner: login }))).toBe('WEAK_PASSWORD');
  await box.restart(async () => {
    const file = join(box.stateDir, 'setup.json');
    const record = JSON.parse(await readFile(file, 'utf8'));
    Object.assign(record.standing, { stage: 'claiming', username: owner.username });
    await writeFile(file, JSON.stringify(record));
  });

  const client = await signIn(login);
  await client.choosePassword(owner.password);
  expect(sessionOf(client).account).toMatchObject({ role: 'owner', keyId: expect.any(String) });
});

test('a device in use stays claimed without its setup record, and a member cannot change its Wi-Fi', async () => {
  const { board, air } = await createStandInBoard(await folderOf());
  const start = vi
    .fn((options) => runDevice({ ...options, board }))
    .mockImplementationOnce(startDevice);
  const home = await startTestDevice({}, start);
  onTestFinished(home.stop);
  const phoneProof = phoneProofOf(phonePassOf((await home.signUp('anna', 'member')).phoneKey));
  await home.restart();

  const { code } = (await start.mock.results[1].value).label;
  await converse({ radio: radioOver(air) }, { radioId: '', code }, async ({ device, ask }) => {
    expect(device.isSetUp).toBe(true);
    expect(await codeOf(ask('changeWifi', { wifi, phoneProof }))).toBe('OWNER_ONLY');
  });
});
