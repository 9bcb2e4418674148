import { createNodeTransport } from '@hearthroll/cli';
import { formatAddress, meetNewDevice } from '@hearthroll/client';
import { functionsEmulatorUrl } from '@hearthroll/dev/firebase/emulators';
import { freePort } from '@hearthroll/dev/free-port';
import { launchChromium } from '@hearthroll/dev/preview/chromium';
import { pictureOf, standInModels } from '@hearthroll/dev/stand-ins/models';
import { openFeedPhone, pairFriends } from '@hearthroll/dev/testing/feed';
import { makeJpeg } from '@hearthroll/dev/testing/media-files';
import { startNewTestDevice } from '@hearthroll/dev/testing/new-device';
import { uniq } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { apiFor, pathOf, sha256, useHome } from '../../__tests__/support';
import { CATALOGUED_TABLES } from '../../catalog/tables';
import { shownBy } from '../../links/__tests__/support';
import { sightOf } from '../../vision/__tests__/support';
import { rowsIn, useUnluckyHome } from './support';

const functionsUrl = functionsEmulatorUrl();
const linkPort = await freePort();
const options = { functionsUrl, linkPort, createModels: standInModels };
const home = useUnluckyHome(options);
const nextDoor = useHome({ functionsUrl });

test('all that a family has made comes back from one disk on a new board, with its ids', async () => {
  const { api, device } = home;
  const { send, show, switchFaces, people } = sightOf(api);
  const kit = await home.join('kit');

  await switchFaces(true);
  const portraits = await show(pictureOf('ada'), pictureOf('ada'), pictureOf('ada'));
  await send('PATCH', `/people/${(await people())[0].id}`, { name: 'Ada' });
  const folder = await send('POST', '/folders', { name: 'Fuji' });
  const shot = { takenAt: '2021-07-04 10:30:00', make: 'Fuji', model: 'X' };
  const inFolder = { filename: 'DSCF1.jpg', folderId: folder.id };
  await api.add(await makeJpeg(shot), inFolder);
  const { id, contentHash } = await api.add(await makeJpeg(shot), inFolder);
  const imported = { title: 'Moved in', contentHashes: [contentHash] };
  await api.call('POST', '/albums/imports', { json: imported });
  await send('POST', `/assets/${id}/edits`, { edit: { rotate: 90 }, mode: 'replaceThis' });
  const album = await send('POST', '/albums', { title: 'Lake', assetIds: [id, ...portraits] });
  await api.call('PUT', `/albums/${album.id}/members`, { json: { accountIds: [kit.account.id] } });
  await send('POST', `/albums/${album.id}/links`, { days: 7 });

  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const phones = [
    await openFeedPhone(device, api, { browser }),
    await openFeedPhone(nextDoor.device, nextDoor.api, { browser }),
  ];
  const closePhones = async () => void (await Promise.all(phones.map((phone) => phone.close())));
  onTestFinished(closePhones);
  const friendId = await pairFriends(...phones, ['Mara', 'Noor']);
  await phones[0].feed.post({ text: 'At the lake', friendIds: [friendId], assetIds: [id] });
  await closePhones();
  await home.idle();

  async function lookAround(at) {
    const [owner, member] = [api, kit].map(({ headers }) => apiFor(at, headers));
    const sight = sightOf(owner);
    await sight.idle();
    const { links } = await owner.get(`/albums/${album.id}/links`);
    return {
      library: await owner.list(),
      edited: sha256(await owner.bytes(pathOf(await owner.get(`/assets/${id}`)))),
      versions: await owner.get(`/assets/${id}/versions`),
      albums: await owner.get('/albums'),
      familyAlbum: await member.get(`/albums/${album.id}/assets`),
      folders: await owner.get('/folders'),
      link: [links[0].id, links[0].url, await shownBy(links[0])],
      friends: (await owner.get('/friends')).friends,
      people: await sight.people(),
      found: (await sight.search('Ada')).sort(),
    };
  }
  const before = await lookAround(device);
  expect(before).toMatchObject({
    friends: [{ displayName: 'Noor', state: 'paired' }],
    people: [{ name: 'Ada' }],
    found: portraits.toSorted(),
  });
  expect(before.link[2]).toHaveLength(4);

  await device.restart(async () => {
    const rows = await home.rows();
    expect(uniq(Object.keys(rows).map((key) => key.split('/')[0]))).toEqual(
      expect.arrayContaining([...CATALOGUED_TABLES]),
    );
    const box = await startNewTestDevice(options);
    const transport = createNodeTransport();
    onTestFinished(() => transport.close().then(box.stop));
    await box.plugIn('first', device.diskDirs[1]);
    const target = { address: formatAddress(box.address), code: box.label.code };
    const secret = { proof: 'password', secret: api.password };
    await (await meetNewDevice({ transport }, target)).restore({ wifi: null, secret });

    expect(await rowsIn(box.databaseUrl)).toEqual(rows);
    await expect.poll(() => lookAround(box)).toEqual(before);
  });
});
