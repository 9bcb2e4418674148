import {
  deviceGreetingSchema,
  HearthrollError,
  type OwnerDetails,
  PROTOCOL_VERSION,
  setupEnvelopeSchema,
} from '@hearthroll/contracts';
import type { DeviceOptions } from '../device';
import type { Folder } from '../disks/folder';
import { listen } from '../http/listener';
import type { Log } from '../log';
import type { DeviceKey } from '../vault/device-key';
import { createPassphraseWorker } from '../vault/passphrase-worker';
import { signTicket } from '../vault/tickets';
import type { Board } from './board';
import { createNewMirror } from './new-mirror';
import type { Responder, SetupHandlers } from './responder';
import { createUsedDisks, type OldDevice } from './used-disks';

interface UnconfiguredOptions extends DeviceOptions {
  board: Board;
  bootMedium: Folder;
  folders: Folder[];
  deviceKey: DeviceKey;
  ownerId: string;
  log: Log;
  respond: Responder;
  /** The point of no return. Until then, any step can be made again by anyone with the code. */
  onClaimed: (owner: OwnerDetails) => Promise<void>;
  /** Likewise, for a device that takes the place of another. */
  onRestore: (old: OldDevice) => Promise<void>;
}

/** A device with no owner. It says who it is, and runs nothing but setup. */
export async function startUnconfigured(options: UnconfiguredOptions) {
  const { board, deviceKey, name, host, port, log } = options;
  const { deviceId, tls } = deviceKey;
  const disks = { ...options, tools: board.disks, deviceId };
  const mirror = createNewMirror(disks);
  await mirror.dropKeyBackup();
  const worker = createPassphraseWorker();
  const usedDisks = createUsedDisks(disks, (task) => worker.run('unwrap', task));
  let ticketHolder: string | undefined;

  const checkOwner = ({ deviceName, username, password }: OwnerDetails) =>
    worker.assertStrong(password, username, deviceName);

  async function assertMirrorBuilt() {
    if (await mirror.isBuilt()) return;
    throw new HearthrollError('DISK_MISSING', 'The device has no mirror of two disks.');
  }

  const handlers: Partial<SetupHandlers> = {
    checkOwner,
    joinWifi: (wifi) => board.network.joinWifi(wifi),
    checkDisks: async () => ({ toErase: await mirror.toErase() }),
    buildMirror: ({ confirmed }) => mirror.build(confirmed),

    async issueTicket({ username }) {
      await assertMirrorBuilt();
      ticketHolder = username;
      const claims = { purpose: 'claim', accountId: options.ownerId, username } as const;
      return { ticket: await signTicket(deviceKey, claims, options.now()) };
    },

    async finish(owner) {
      if (owner.username !== ticketHolder) {
        throw new HearthrollError('SETUP_LINK_LOST', 'The latest ticket is not this owner’s.');
      }
      await assertMirrorBuilt();
      await checkOwner(owner);
      await options.onClaimed(owner);
    },

    findUsedDisks: async () => ({ disks: (await mirror.isBuilt()) ? [] : await usedDisks.list() }),

    async openUsedDisks(secret) {
      const { deviceKey, choices, username, diskCount } = await usedDisks.open(secret);
      return { id: deviceKey.deviceId, name: choices.name, username, diskCount };
    },

    restore: async (secret) => options.onRestore(await usedDisks.open(secret)),
  };

  const listener = await listen({ tls, host, port, log }, (api) => {
    api.get('/hello', { schema: { response: { 200: deviceGreetingSchema } } }, async () => ({
      id: deviceId,
      name,
      protocolVersion: PROTOCOL_VERSION,
      isSetUp: false,
    }));
    api.post('/setup', { schema: { body: setupEnvelopeSchema } }, async ({ body }) => {
      const answer = await options.respond(Buffer.from(body.packet, 'base64'));
      return { packet: Buffer.from(answer).toString('base64') };
    });
  });

  return {
    port: listener.port,
    handlers,
    async close() {
      await listener.close();
      await worker.close();
    },
  };
}
