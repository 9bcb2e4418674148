import { rm } from 'node:fs/promises';
import writeFileAtomic from 'write-file-atomic';
import type { Cleanup } from '../cleanup';
import { functionsEmulatorUrl, startEmulators } from '../firebase/emulators';
import { LOOPBACK } from '../loopback';
import { startPreview } from '../preview/server';
import { addSamples } from '../samples';
import { STACK_INFO_FILE, type StackInfo } from '../stack-info';
import { startTestRelay } from '../testing/relay';
import { startUpdateSource } from '../testing/update-source';
import { ensureKeys, ensureLogins } from './accounts';
import { claimDevDir, inDevDir } from './dev-dir';
import { startDeviceProcess } from './device-process';
import { startFriendHome } from './friend-home';
import { ensureSamplePosts } from './sample-posts';
import { startSecondDevice } from './second-device';
import { vitePages } from './vite-pages';

/** Resolves once every part answers. `failure` tells of the first that ends by itself. */
export async function startStack(cleanup: Cleanup, signal: AbortSignal) {
  const { ports, installId, diskDirs, databaseName, databaseUrl } = await claimDevDir(cleanup);
  const removeInfo = () => rm(STACK_INFO_FILE, { force: true });
  await removeInfo();
  const deviceAddress = { host: LOOPBACK, port: ports.device };
  const authEmulatorUrl = `http://${LOOPBACK}:${ports.auth}`;
  const firestoreEmulatorUrl = `http://${LOOPBACK}:${ports.firestore}`;
  const functionsUrl = functionsEmulatorUrl(`http://${LOOPBACK}:${ports.functions}`);
  const relay = await startTestRelay({ PORT: ports.relay });
  cleanup.add(relay.stop);
  const updateSource = await startUpdateSource();
  cleanup.add(updateSource.stop);

  async function bringUpEmulators() {
    const emulators = await startEmulators(inDevDir('firebase'), ports);
    cleanup.add(() => emulators.stop());
    return emulators;
  }

  async function bringUpDevice() {
    const stateDir = inDevDir('device');
    const device = await startDeviceProcess({
      databaseUrl,
      stateDir,
      diskDirs,
      port: ports.device,
      relayUrl: relay.url,
      tunnelPort: ports.tunnel,
      linkPort: ports.links,
      updateSource: updateSource.setting,
      functionsUrl,
    });
    cleanup.add(() => device.stop());
    await ensureKeys({ id: device.id, address: deviceAddress });
    return device;
  }

  async function bringUpPreview() {
    const preview = await startPreview({
      port: ports.preview,
      rollDir: inDevDir('camera-roll'),
      installId,
      authEmulatorUrl,
      firestoreEmulatorUrl,
      functionsUrl,
      deviceAddress,
      pages: (server) => vitePages(server, cleanup),
    });
    cleanup.add(() => preview.close());
    if (process.env.DEV_SAMPLES !== '0') {
      await addSamples(preview.roll, inDevDir('camera-roll/samples'), signal);
    }
    const page = await fetch(`${preview.url}/phone.html`, { method: 'HEAD' });
    if (!page.ok) throw new Error(`The preview answers ${page.status}.`);
    return preview;
  }

  const parts = [bringUpEmulators(), bringUpDevice(), bringUpPreview()] as const;
  // If one fails, the others must still get as far as saying how they are stopped.
  await Promise.allSettled(parts);
  const [emulators, device, preview] = await Promise.all(parts);
  await ensureLogins(device.id);

  const info: StackInfo = {
    deviceId: device.id,
    deviceAddress,
    devicePid: device.pid,
    friendHomeAddress: { host: LOOPBACK, port: ports.friendHome },
    databaseName,
    authEmulatorUrl,
    firestoreEmulatorUrl,
    functionsUrl,
    relayUrl: relay.url,
    previewUrl: preview.url,
  };
  await writeFileAtomic(STACK_INFO_FILE, JSON.stringify(info, null, 2));
  cleanup.add(removeInfo);

  const announced = [{ id: device.id, name: 'Living room', address: deviceAddress }];
  preview.state.setState({ announced });
  preview.wireDisks(device.ask);

  // The ready line waits for neither of the other two devices.
  const second = startSecondDevice(
    {
      port: ports.secondDevice,
      relayUrl: relay.url,
      updateSource: updateSource.setting,
      functionsUrl,
    },
    `${databaseName}_second`,
    preview.placeNearby,
  ).catch(() => undefined);
  cleanup.add(async () => (await second)?.stop());

  const friendHome = startFriendHome(
    { port: ports.friendHome, relayUrl: relay.url, functionsUrl },
    `${databaseName}_friend`,
  ).catch(() => undefined);
  const samplesPosted = friendHome
    .then(async (friends) => {
      if (!friends) return;
      const { id, name, address } = friends;
      preview.state.setState({ announced: [...announced, { id, name, address }] });
      if (process.env.DEV_SAMPLES === '0') return;
      const own = { id: device.id, address: deviceAddress };
      await ensureSamplePosts({ own, friends }, preview.roll, signal);
    })
    .catch(({ message }: Error) => signal.aborted || console.error(`No sample posts: ${message}`));
  cleanup.add(async () => samplesPosted.then(async () => (await friendHome)?.stop()));

  const failure = Promise.race([
    friendHome.then((started) => started?.ended).then(() => 'The second home has stopped.'),
    second.then((started) => started?.ended).then(() => 'The second device has stopped.'),
    device.ended.then(() => 'The device has stopped.'),
    emulators.ended.then((output) => `Firebase's emulators have stopped:\n${output}`),
  ]);
  return { info, failure };
}
