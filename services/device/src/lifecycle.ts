import { HearthrollError, phoneIdOfProof, SETUP_ADVERTISED_UUIDS } from '@hearthroll/contracts';
import { asyncNoop, once } from 'es-toolkit';
import pLimit from 'p-limit';
import { type DeviceOptions, startDevice } from './device';
import { forgetSoleDisk } from './disks/labels';
import { openFolders } from './disks/open';
import { createLog } from './log';
import { type Choices, loadProfile } from './profile';
import { releaseDatabase } from './restore/queries';
import { serveBluetooth } from './setup/bluetooth';
import type { Board } from './setup/board';
import { isInUse, withDatabase } from './setup/in-use';
import { loadSetupRecord, unconfigured } from './setup/record';
import { createResponder, type SetupHandlers } from './setup/responder';
import { startUnconfigured } from './setup/unconfigured';
import type { OldDevice } from './setup/used-disks';
import { loadDeviceKey, saveDeviceKey } from './vault/device-key';

/** The device as it runs without an owner, or with one. */
interface Stage {
  port: number;
  handlers: Partial<SetupHandlers>;
  close(): Promise<void>;
}

interface LifecycleOptions extends Omit<
  DeviceOptions,
  'newOwner' | 'onAbandoned' | 'onDatabaseUnfit'
> {
  board: Board;
  /** Called whenever the device has begun to listen. */
  announce?: (device: { id: string; name: string; port: number }) => void;
}

/** Runs a device from its first start: in setup until it is claimed, and again once abandoned. */
export async function runDevice({ board, announce, ...options }: LifecycleOptions) {
  const log = createLog(options.logger);
  const { bootMedium, folders } = openFolders(options);
  const record = await loadSetupRecord(bootMedium);
  let deviceKey = await loadDeviceKey(bootMedium, asyncNoop);
  const labelName = () => `Hearthroll ${deviceKey.deviceId.slice(0, 4).toUpperCase()}`;
  /** Setup's steps and changes of stage never overlap. */
  const inTurn = pLimit(1);
  const isSetUp = () => record.standing().stage !== 'unconfigured';
  let { port } = options;
  let stage: Stage | undefined;
  let stopBluetooth = asyncNoop;

  async function describe() {
    const hosts = await board.network.addresses();
    const addresses = hosts.slice(0, 8).map((host) => ({ host, port }));
    return { id: deviceKey.deviceId, isSetUp: isSetUp(), addresses };
  }

  const respond = createResponder({
    code: record.code,
    now: options.now,
    log,
    handle: (call, request) =>
      inTurn(() => {
        const handlers: Partial<SetupHandlers> = { describe, ...stage?.handlers };
        const handler = handlers[call];
        if (handler) return handler(request);
        throw isSetUp()
          ? new HearthrollError('ALREADY_SET_UP', 'This device has an owner.')
          : new HearthrollError('DEVICE_NOT_SET_UP', 'This device is not set up yet.');
      }),
  });

  const saveProfile = async (choices: Choices) =>
    (await loadProfile(bootMedium, choices.name)).update(choices);
  const resetProfile = (name: string) => saveProfile({ name, route: 'home', routeUrl: null });

  /** The key goes last. With it the disks are this device's, and any start rebuilds from them. */
  async function becomeOld(old: OldDevice): Promise<void> {
    await withDatabase(options, releaseDatabase);
    await forgetSoleDisk(bootMedium);
    await saveProfile(old.choices);
    await saveDeviceKey(bootMedium, old.deviceKey);
    ({ deviceKey } = old);
  }

  async function awaitOwner(ownerId: string): Promise<Stage> {
    // An earlier owner's choices end here.
    await resetProfile(labelName());

    const waiting: Stage = await startUnconfigured({
      ...options,
      ...{ board, bootMedium, folders, deviceKey, log, ownerId, port, respond },
      name: labelName(),
      async onClaimed({ deviceName, username, password }) {
        await resetProfile(deviceName);
        await record.save({ stage: 'claiming', ownerId, username });
        waiting.handlers = {};
        changeStage(() => enter(password));
      },
      async onRestore(old) {
        await becomeOld(old);
        waiting.handlers = {};
        changeStage(() => enter());
      },
    });
    options.logger.info(`${labelName()} is not set up yet. Its setup code is ${record.code}`);
    return waiting;
  }

  async function serveFamily(password?: string): Promise<Stage> {
    const standing = record.standing();
    const newOwner =
      standing.stage === 'claiming'
        ? { id: standing.ownerId, username: standing.username, password }
        : undefined;
    const onAbandoned = once(() =>
      changeStage(() => record.save(unconfigured()).then(() => enter())),
    );
    const onDatabaseUnfit = () => changeStage(() => enter());
    const device = await startDevice({ ...options, port, newOwner, onAbandoned, onDatabaseUnfit });
    if (newOwner) await record.save({ stage: 'claimed' });

    const changeWifi: SetupHandlers['changeWifi'] = async ({ wifi, phoneProof }) => {
      if (!(await device.isOwnersPhone(phoneIdOfProof(phoneProof)))) {
        throw new HearthrollError('OWNER_ONLY', "Only the device's owner can change its Wi-Fi.");
      }
      await board.network.joinWifi(wifi);
    };
    return { ...device, handlers: { changeWifi } };
  }

  /** The password is in hand only straight after setup. */
  async function enter(password?: string): Promise<void> {
    const id = deviceKey.deviceId;
    if (!isSetUp() && (await isInUse(options, id))) await record.save({ stage: 'claimed' });
    const standing = record.standing();
    stage = await (standing.stage === 'unconfigured'
      ? awaitOwner(standing.ownerId)
      : serveFamily(password));
    port = stage.port;
    announce?.({ id, name: (await loadProfile(bootMedium, options.name)).get().name, port });
    // Only now, so that the phone has had time to read the last step's answer.
    await stopBluetooth();
    const uuid = SETUP_ADVERTISED_UUIDS[isSetUp() ? 'claimed' : 'unconfigured'];
    stopBluetooth = serveBluetooth(board.radio, { name: labelName(), uuid }, respond, log);
  }

  /** A failure ends the process, as at any start. The next start goes on from the record. */
  function changeStage(next: () => Promise<void>): void {
    void inTurn(() => stage?.close().then(next));
  }

  await inTurn(enter);
  return {
    id: deviceKey.deviceId,
    port,
    /** What is printed on the device. */
    label: { name: labelName(), code: record.code },
    close: () =>
      inTurn(async () => {
        await stopBluetooth();
        await stage?.close();
        stage = undefined;
      }),
  };
}
