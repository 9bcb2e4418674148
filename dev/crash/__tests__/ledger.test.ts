/** The crash test is worth only as much as its ledger notices. */
import { randomBytes, randomUUID } from 'node:crypto';
import { truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { paths } from '../../../services/device/src/disks/paths';
import { mintEmulatorToken } from '../../stand-ins/emulator-token-verifier';
import { startTestDevice } from '../../testing/device';
import { makeJpeg } from '../../testing/media-files';
import { createLedger, FULL_WIDTH } from '../ledger';
import { signUp } from '../phone';

const SHOWN = { isDeleted: false, width: FULL_WIDTH };
const uid = randomUUID();
const picture = await makeJpeg({ width: FULL_WIDTH, height: 150 });
let device, phone, ledger, photo;

beforeAll(async () => {
  device = await startTestDevice();
  await device.addAccount({ id: uid, username: 'owner', role: 'owner' });
  phone = await signUp(device.address.port, mintEmulatorToken({ uid, deviceId: device.id }));
});
afterEach(purgeAll);
afterAll(() => phone.hangUp().then(device.stop));

async function purgeAll() {
  const assetIds = (await phone.get('/assets')).assets.map(({ id }) => id);
  if (assetIds.length === 0) return;
  for (const step of ['delete', 'purge']) await phone.post(`/assets/${step}`, { assetIds });
}

/** As if the device had answered a request, and then forgotten it. */
const forget = (next) => () => ledger.change(photo, next, async () => {});
const cutCopy = () => truncate(join(device.diskDirs[1], paths.original(uid, photo.fileId)), 300);

test.each([
  ['a lost upload', purgeAll, 'An acknowledged change is lost'],
  ['a lost edit', forget({ ...SHOWN, width: 120 }), 'An acknowledged change is lost'],
  ['a lost deletion', forget({ ...SHOWN, isDeleted: true }), 'An acknowledged change is lost'],
  ['a lost purge', forget(null), 'deleted for good'],
  ['a cut-off copy on the disk that is not read', cutCopy, 'not on every sound disk'],
])('the ledger notices %s', async (_, mishap, complaint) => {
  ledger = createLedger(phone, uid);
  photo = { bytes: Buffer.concat([picture, randomBytes(16)]), offset: 0, state: null };
  ledger.photos.add(photo);
  await ledger.change(photo, SHOWN, () => ledger.upload(photo));
  await ledger.checkPictures();
  await ledger.check(device.diskDirs);

  await mishap();
  await expect(ledger.check(device.diskDirs)).rejects.toThrow(complaint);
});
