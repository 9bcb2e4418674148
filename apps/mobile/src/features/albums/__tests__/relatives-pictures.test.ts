import { storageOver } from '@hearthroll/dev/testing/memory-storage';
import { fakeSession } from '../../../__tests__/support/fake-services';
import { createSavedPages } from '../../../services/saved-pages';
import { createMemoryFileCache } from '../../pictures/__tests__/memory-file-cache';
import { createPictureCache } from '../../pictures/picture-cache';
import { CHECK_EVERY_MS, clearWithdrawnPictures } from '../relatives-pictures';

const OWNERS = {
  own: undefined,
  lake: 'ben',
  boat: 'ben',
  cake: 'kit',
  post: 'kit',
  far: 'friend',
};
const SHARED = { ben: ['lake', 'boat'], kit: ['cake'] };

const media = { get: async (_assetId, versionId) => ({ url: versionId, headers: {} }) };
const feed = {
  state: {
    getState: () => ({
      posts: [{ key: 'a' }],
      pictures: { a: { assets: [{ currentVersionId: 'post' }] } },
    }),
  },
};
const settle = () => jest.advanceTimersByTimeAsync(CHECK_EVERY_MS);

let cache, saved, call, running;
const cached = () => [...cache.files.values()].map(({ url }) => url);
const onPage = () => JSON.parse(saved.get('pages/album/0')).map((each) => each.currentVersionId);
const missingFrom = (versionIds) => Object.keys(OWNERS).filter((id) => !versionIds.includes(id));

async function launch() {
  const [session, storage] = [fakeSession({ call }), storageOver(saved)];
  const pictures = createPictureCache({ cache, media, accountId: 'ana' });
  const services = { session, feed, storage, pictures, pages: createSavedPages(storage, session) };
  session.live.setState({ connection: 'connecting' });
  clearWithdrawnPictures(services);
  session.live.setState({ connection: 'online' });
  await settle();
  return services;
}

function deviceShows(byOwner) {
  const stamp = Object.values(byOwner).flat().join('-');
  const all = Object.entries(byOwner).map(([accountId, versionIds]) => ({ accountId, versionIds }));
  call.mockImplementation(async (_, route) => {
    const shares = route.endsWith(`known=${stamp}`) ? null : all;
    return { status: 200, headers: {}, body: JSON.stringify({ stamp, shares }) };
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  [cache, saved, call] = [createMemoryFileCache(), new Map(), jest.fn()];
  deviceShows(SHARED);
  running = await launch();
  const assets = Object.entries(OWNERS).map(([versionId, ownerId]) => {
    const picture = { assetId: versionId, versionId, ownerId, rendition: 'preview' };
    const unwatch = running.pictures.watch(picture, 'tile', () => {});
    setTimeout(unwatch, CHECK_EVERY_MS / 2);
    return { id: versionId, currentVersionId: versionId, accountId: ownerId ?? 'ana' };
  });
  await running.pages.save('album/0', JSON.stringify(assets));
  await settle();
});
afterEach(() => jest.useRealTimers());

it.each([
  ['someone leaves', { kit: ['cake'] }, ['lake', 'boat']],
  ['their last photo is taken out', { ...SHARED, kit: [] }, ['cake']],
  ['one is edited, or swapped for another', { ...SHARED, ben: ['lake', 'new'] }, ['boat']],
  ['more are added', { ...SHARED, kit: ['cake', 'new'] }, []],
])('keeps only what is still shared when %s while the app is closed', async (_, shown, gone) => {
  deviceShows(shown);
  await launch();
  expect([missingFrom(cached()), missingFrom(onPage())]).toEqual([gone, gone]);
});

it('looks while the app is open too, and lists the cache only if there is news', async () => {
  const list = jest.spyOn(cache, 'list').mockClear();
  running.session.live.setState({ mark: { epoch: 'a', change: 1 } });
  await settle();
  expect(list).not.toHaveBeenCalled();

  deviceShows({ ben: SHARED.ben });
  running.session.live.setState({ mark: { epoch: 'a', change: 2 } });
  await settle();
  expect(missingFrom(cached())).toEqual(['cake']);
});
