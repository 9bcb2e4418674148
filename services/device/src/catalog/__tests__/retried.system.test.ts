/** A request whose journal write failed has changed the database, so its retry finds nothing to do. */
import { randomBytes } from 'node:crypto';
import { createStandInDisks } from '@hearthroll/dev/stand-ins/disks';
import { expect, test } from 'vitest';
import { useUnluckyHome } from '../../restore/__tests__/support';

const disks = createStandInDisks();
const home = useUnluckyHome(disks.options);
const noRoom = Object.assign(new Error('no space'), { code: 'ENOSPC', syscall: 'write' });
const unjournalled = () => home.query('select account_id, change from catalog_outbox order by 2');

async function removalFromAnAlbum() {
  const assetIds = [(await home.api.add(randomBytes(100))).id];
  const album = await (await home.api.post('/albums', { title: 'Picnic', assetIds })).json();
  return [`/albums/${album.id}/assets/remove`, { assetIds }];
}

test.each([
  ['taking a photo out of an album', removalFromAnAlbum],
  ['adding a member', () => ['/members', { username: 'kit' }]],
])('%s is in the journal once its retry is answered', async (_, prepare) => {
  const request = await prepare();
  await home.idle();
  disks.hooks.before = (call, path) =>
    call === 'writev' && path.endsWith('.journal') && Promise.reject(noRoom);
  await expect(home.api.post(...request)).rejects.toThrow('DEVICE_FULL');
  const [owed] = await unjournalled();
  expect(owed).toBeDefined();

  disks.hooks.before = undefined;
  await home.api.post(...request);
  expect(await unjournalled()).not.toContainEqual(owed);
});
