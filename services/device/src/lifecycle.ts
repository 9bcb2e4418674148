import { HearthrollError, phoneIdOfProof, SETUP_ADVERTISED_UUIDS } from '@hearthroll/contracts';
import { asyncNoop, once } from 'es-toolkit';
import pLimit from 'p-limit';
import { type DeviceOptions, startDevice } from './device';
import { Folder } from './disks/folder';
import { createLog } from './log';
import { loadProfile } from './profile';
import { serveBluetooth } from './setup/bluetooth';
import type { Board } from './setup/board';
import { isInUse } from './setup/in-use';
import { loadSetupRecord, unconfigured } from './setup/record';
import { createResponder, type SetupHandlers } from './setup/responder';
import { startUnconfigured } from './setup/unconfigured';
import { loadDeviceKey } from './vault/device-key';

/** The device as it runs without an owner, or with one. */
interface Stage {
  port: number;
  handlers: Partial<SetupHandlers>;
  close(): Promise<void>;
}

interface LifecycleOptions extends Omit<DeviceOptions, 'newOwner' | 'onAbandoned'> {
  board: Board;
  /** Called whenever the device has begun to listen. */
  announce?: (device: { id: string; name: string; port: number }) => void;
}

/** Runs a device from its first start: in setup until it is claimed, and again once abandoned. */
export async function runDevice({ board, announce, ...options }: LifecycleOptions) {
  const log = createLog(options.logger);
  const bootMedium = new Folder(options.stateDir);
  const record = await loadSetupRecord(bootMedium);
  const deviceKey = await loadDeviceKey(bootMedium, asyncNoop);
  const id = deviceKey.deviceId;
  const label = { name: `Hearthroll ${id.slice(0, 4).toUpperCase()}`, code: record.code };
  /** Setup's steps and changes of stage never overlap. */
  const inTurn = pLimit(1);
  const isSetUp = () => record.standing().stage !== 'unconfigured';
  let { port } = options;
  let stage: Stage | undefined;
  let stopBluetooth = asyncNoop;

  async function describe() {
    const hosts = await board.network.addresses();
    return { id, isSetUp: isSetUp(), addresses: hosts.slice(0, 8).map((host) => ({ host, port })) };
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

  async function resetProfile(name: string): Promise<void> {
    await (await loadProfile(bootMedium, name)).update({ name, route: 'home', routeUrl: null });
  }

  async function awaitOwner(ownerId: string): Promise<Stage> {
    // An earlier owner's choices end here.
    await resetProfile(label.name);

    const waiting: Stage = await startUnconfigured({
      ...options,
      ...{ board, bootMedium, deviceKey, log, ownerId, port, respond },
      name: label.name,
      async onClaimed({ deviceName, username, password }) {
        await resetProfile(deviceName);
        await record.save({ stage: 'claiming', ownerId, username });
        waiting.handlers = {};
        changeStage(() => enter(password));
      },
    });
    options.logger.info(`${label.name} is not set up yet. Its setup code is ${label.code}`);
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
    const device = await startDevice({ ...options, port, newOwner, onAbandoned });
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
    if (!isSetUp() && (await isInUse(options, id, log))) await record.save({ stage: 'claimed' });
    const standing = record.standing();
    stage = await (standing.stage === 'unconfigured'
      ? awaitOwner(standing.ownerId)
      : serveFamily(password));
    port = stage.port;
    announce?.({ id, name: (await loadProfile(bootMedium, options.name)).get().name, port });
    // Only now, so that the phone has had time to read the last step's answer.
    await stopBluetooth();
    const uuid = SETUP_ADVERTISED_UUIDS[isSetUp() ? 'claimed' : 'unconfigured'];
    stopBluetooth = serveBluetooth(board.radio, { name: label.name, uuid }, respond, log);
  }

  /** A failure ends the process, as at any start. The next start goes on from the record. */
  function changeStage(next: () => Promise<void>): void {
    void inTurn(() => stage?.close().then(next));
  }

  await inTurn(enter);
  return {
    id,
    port,
    /** What is printed on the device. */
    label,
    close: () =>
      inTurn(async () => {
        await stopBluetooth();
        await stage?.close();
        stage = undefined;
      }),
  };
}
