/** From `index.js`, through the real adapters and pinned TLS, to the real server. */
import { fork, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { API_PREFIX, pinOfDeviceId, UPLOAD_CHUNK_BYTES } from '@hearthroll/contracts';
import sharp from 'sharp';
import { sha256 } from './support/own-module';
import { boot, createPhone, launch, neverAborted, type Phone } from './support/phone';
import { addItem } from './support/photos';

jest.mock('../../config/services', () => ({
  readServiceSettings: () => ({ firebase: { projectId: 'demo-hearthroll', apiKey: 'emulator' } }),
}));
// On a phone, Metro's inline requires keep a wake from loading the screens.
jest.mock('../../App', () => ({}));

const WAKE = { taskId: 'react-native-background-fetch', timeout: false };

let server: ChildProcess;
let device: { id: string; address: { host: string; port: number } };
let loginCount = 0;

const nextMessage = () =>
  new Promise((resolve, reject) => {
    server.once('message', resolve).once('exit', () => reject(new Error('The device stopped.')));
  });

beforeAll(async () => {
  server = fork(path.join(__dirname, 'support/device-process.mjs'), {
    execArgv: ['--import', 'tsx'],
  });
  device = await nextMessage();
});

afterAll(async () => {
  if (!server.connected) return;
  server.disconnect();
  await once(server, 'exit');
});

/** Leaves a session in the phone's keychain, and gives the way to ask the device as that person. */
async function signIn(phone: Phone) {
  server.send(`person${++loginCount}`);
  const { account, phoneKey, token, headers } = await nextMessage();
  const { secrets, transport } = launch(phone).platform;
  const tokens = { newest: token, accepted: token, receivedAtMs: Date.now() };
  await secrets.setItem('session', JSON.stringify({ device, account, phoneKey, tokens }));
  phone.appState = 'background';

  return async function storedAssets() {
    const url = `${await transport.connect(device.address, pinOfDeviceId(device.id))}${API_PREFIX}/assets`;
    const reply = await transport.request({ url, method: 'GET', headers, signal: neverAborted });
    return JSON.parse(reply.body).assets;
  };
}

/** A phone ends the whole process. Here the account's timers must be stopped instead. */
function closeAfterTest(phone: Phone) {
  const { getAppServices } = require('../../services/app-services');
  phone.cleanups.unshift(async () => {
    for (const { account } of getAppServices.cache.values()) {
      await account.getState()?.backup.stop();
      await account.getState()?.library.close();
    }
  });
}

function loadApp(phone: Phone) {
  const app = boot(phone);
  closeAfterTest(phone);
  require('../../../index');
  return app;
}

const geotaggedJpeg = (red: number) =>
  sharp({ create: { width: 64, height: 48, channels: 3, background: { r: red, g: 90, b: 40 } } })
    .withExif({
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '51/1 30/1 0/1',
        GPSLongitudeRef: 'W',
        GPSLongitude: '0/1 7/1 0/1',
      },
    })
    .jpeg()
    .toBuffer();

const hashesOf = (assets: { contentHash: string }[]) =>
  assets.map(({ contentHash }) => contentHash).sort();

// Jest compiles a module at its first use, which on a busy machine takes all of a wake's time.
beforeAll(async () => {
  const phone = createPhone('android');
  addItem(phone, 'PXL_0.jpg');
  await signIn(phone);
  await loadApp(phone).runHeadless('BackgroundFetch', WAKE);
});

test('a wake with no screen backs up three new photos, and the next reads nothing', async () => {
  const phone = createPhone('android');
  const photos = await Promise.all([10, 120, 230].map(geotaggedJpeg));
  photos.forEach((bytes, n) => addItem(phone, `PXL_${n}.jpg`, { bytes }));
  const storedAssets = await signIn(phone);

  const first = loadApp(phone);
  await first.runHeadless('BackgroundFetch', WAKE);

  expect(hashesOf(await storedAssets())).toEqual(photos.map(sha256).sort());
  expect(first.native.RNBackgroundFetch.finish.mock.calls).toEqual([[WAKE.taskId]]);
  expect(phone.notifications.size).toBe(0);
  expect(require('react-native').AppRegistry.getAppKeys()).toContain('Hearthroll');

  const second = loadApp(phone);
  await second.runHeadless('BackgroundFetch', WAKE);
  expect(second.native.RNCCameraRoll.getPhotos).toHaveBeenCalled();
  expect(second.native.NativeHearthroll.prepare).not.toHaveBeenCalled();
});

test('a geotagged photo waits for access to locations, and then arrives with its true hash', async () => {
  const phone = createPhone('android');
  const original = await geotaggedJpeg(60);
  const blanked = Buffer.from(original).fill(0, 200, 248);
  const item = addItem(phone, 'PXL_1.jpg', { bytes: blanked });
  phone.granted.delete('ACCESS_MEDIA_LOCATION');
  const storedAssets = await signIn(phone);
  const { runHeadless } = loadApp(phone);

  await runHeadless('BackgroundFetch', WAKE);
  expect(await storedAssets()).toEqual([]);

  phone.granted.add('ACCESS_MEDIA_LOCATION');
  item.files.photo.bytes = original;
  await runHeadless('BackgroundFetch', WAKE);
  expect(hashesOf(await storedAssets())).toEqual([sha256(original)]);
});

test('a video that outlasts one wake goes on from its offset in the next', async () => {
  const phone = createPhone('android');
  const bytes = randomBytes(UPLOAD_CHUNK_BYTES + 100_000);
  addItem(phone, 'VID_1.mp4', { bytes });
  const storedAssets = await signIn(phone);
  const first = loadApp(phone);
  const { sendRange } = first.native.NativeHearthroll;
  sendRange.mockImplementationOnce(sendRange.getMockImplementation()).mockImplementationOnce(() => {
    setImmediate(() => first.runHeadless('BackgroundFetch', { ...WAKE, timeout: true }));
    return new Promise(() => {});
  });

  await first.runHeadless('BackgroundFetch', WAKE);
  expect(await storedAssets()).toEqual([]);
  const second = loadApp(phone);
  await second.runHeadless('BackgroundFetch', WAKE);

  const [[, , , acknowledged]] = sendRange.mock.calls;
  const [[, , resumedAt]] = second.native.NativeHearthroll.sendRange.mock.calls;
  expect(resumedAt).toBe(acknowledged);
  expect(second.native.NativeHearthroll.prepare).not.toHaveBeenCalled();
  expect(hashesOf(await storedAssets())).toEqual([sha256(bytes)]);
});

async function wakeOnIos(phone: Phone) {
  const { platform } = launch(phone);
  closeAfterTest(phone);
  await require('../../features/backup/headless-backup').runHeadlessBackup(platform, neverAborted);
}

test('an edited Live Photo in iCloud becomes one asset, and leaves no copy on the phone', async () => {
  const phone = createPhone('ios');
  const [still, edit] = await Promise.all([20, 200].map(geotaggedJpeg));
  const clip = randomBytes(70_000);
  addItem(phone, 'IMG_1.JPG', {
    bytes: still,
    isInCloud: true,
    files: {
      fullSizePhoto: { fileName: 'FullSizeRender.jpg', bytes: edit },
      pairedVideo: { fileName: 'IMG_1.MOV', bytes: clip },
    },
  });
  const storedAssets = await signIn(phone);

  await wakeOnIos(phone);

  const assets = await storedAssets();
  expect(hashesOf(assets)).toEqual([sha256(still)]);
  expect(hashesOf(assets[0].parts)).toEqual([clip, edit].map(sha256).sort());
  expect(readdirSync(path.join(phone.cacheDir, 'staging'))).toEqual([]);
});

test('a device is found by the certificate that answers at its address', async () => {
  const { platform } = launch(createPhone('ios'));
  const client = require('@hearthroll/client').createClient(platform);

  expect(await client.findDevice(`127.0.0.1:${device.address.port}`)).toEqual(device);
});
