import { randomBytes, randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  API_PREFIX,
  newKeyReplySchema,
  PHONE_KEY_HEADER,
  pinOfDeviceId,
  type Role,
} from '@hearthroll/contracts';
import {
  type DeviceOptions,
  type NewAccount,
  type RunningDevice,
  startDevice,
} from '@hearthroll/device';
import { pino } from 'pino';
import { Agent, fetch, type RequestInit } from 'undici';
import { dropDatabase, ensureDatabase } from '../database';
import { freePort } from '../free-port';
import { LOOPBACK } from '../loopback';
import { mintEmulatorToken, verifyEmulatorToken } from '../stand-ins/emulator-token-verifier';

const PASSWORD = 'walnut-lantern-orbit-92';
/** At its real cost, each account would take two seconds to make. */
const QUICK_SCRYPT_LOG_N = 10;

export type TestDevice = Awaited<ReturnType<typeof startTestDevice>>;
export type TestLogin = Awaited<ReturnType<TestDevice['signUp']>>;

/** The real server, on a database and two disk folders of its own. It needs no Firebase. */
export async function startTestDevice(
  overrides: Partial<Omit<DeviceOptions, 'databaseUrl' | 'diskDirs' | 'host' | 'port'>> = {},
  start: (
    options: DeviceOptions,
  ) => Promise<Pick<RunningDevice, 'id' | 'port' | 'addAccount' | 'close'>> = startDevice,
) {
  const root = await mkdtemp(join(tmpdir(), 'hearthroll-'));
  const databaseName = `hearthroll_test_${randomBytes(6).toString('hex')}`;
  const diskDirs = [join(root, 'disk-a'), join(root, 'disk-b')] as const;
  await Promise.all(diskDirs.map((dir) => mkdir(dir)));
  const options: DeviceOptions = {
    databaseUrl: await ensureDatabase(databaseName),
    stateDir: join(root, 'state'),
    diskDirs,
    name: 'Living room',
    host: LOOPBACK,
    port: await freePort(),
    tunnelPort: 0,
    verifyToken: verifyEmulatorToken,
    scryptLogN: QUICK_SCRYPT_LOG_N,
    now: () => Date.now(),
    crontab: '# A test asks for the tidying itself, whatever the hour.',
    logger: pino({ level: 'error' }, process.stderr),
    ...overrides,
  };
  let device = await start(options);
  const { id, port } = device;
  // The certificate is self-signed, and the address is one that this process just opened.
  const newAgent = () => new Agent({ connect: { rejectUnauthorized: false } });
  let dispatcher = newAgent();

  /** `path` follows `/api/v1`. */
  const call = (path: string, init?: RequestInit) =>
    fetch(`https://${LOOPBACK}:${port}${API_PREFIX}${path}`, { ...init, dispatcher });

  async function halt(): Promise<void> {
    await dispatcher.destroy();
    dispatcher = newAgent();
    await device.close();
  }

  return {
    id,
    pin: pinOfDeviceId(id),
    address: { host: LOOPBACK, port },
    diskDirs,
    stateDir: options.stateDir,
    databaseUrl: options.databaseUrl,
    call,
    addAccount: (account: NewAccount) => device.addAccount(account),

    /** Adds an account, makes its key and signs one phone in. */
    async signUp(username: string, role: Role = 'member', password = PASSWORD) {
      const uid = randomUUID();
      await device.addAccount({ id: uid, username, role });
      const token = mintEmulatorToken({ uid, deviceId: id });
      const authorization = `Bearer ${token}`;
      const reply = await call('/sign-in/key', {
        method: 'POST',
        headers: { authorization, 'content-type': 'application/json' },
        body: JSON.stringify({ password, phoneName: 'Test phone' }),
      });
      if (!reply.ok) throw new Error(await reply.text());
      const grant = newKeyReplySchema.parse(await reply.json());
      const headers = { authorization, [PHONE_KEY_HEADER]: grant.phoneKey };
      return { ...grant, password, token, headers };
    },

    /** Starts again at the same address, having run `whileStopped` in between. */
    async restart(whileStopped?: () => Promise<unknown>): Promise<void> {
      await halt();
      await whileStopped?.();
      device = await start({ ...options, port });
    },

    async stop(): Promise<void> {
      await halt();
      await dropDatabase(databaseName);
      await rm(root, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
