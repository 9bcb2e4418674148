import { createMemoryFileCache } from '../../pictures/__tests__/memory-file-cache';
import { createPictureCache } from '../../pictures/picture-cache';
import { checkRelativesPictures, listAlbums } from '../relatives-pictures';

const media = { get: async (_assetId, versionId) => ({ url: versionId, headers: {} }) };
const settle = () => jest.advanceTimersByTimeAsync(0);

let cache, saved, call;
const cached = () => [...cache.files.values()].map(({ url }) => url).sort();

const launch = () => ({
  session: { account: { id: 'ana' }, call },
  pictures: createPictureCache({ cache, media, accountId: 'ana' }),
  storage: { getMany: async () => saved, setMany: async (some) => Object.assign(saved, some) },
});

/** Takes each album's counts of photos, by member. */
function deviceHas(counts) {
  const albums = Object.entries(counts).map(([id, byMember]) => ({
    ...{ id, accountId: 'ben', title: id, createdAt: '', assetCount: 1, cover: null },
    members: Object.entries(byMember).map(([id, assetCount]) => ({ id, username: id, assetCount })),
  }));
  call.mockResolvedValue({ status: 200, headers: {}, body: JSON.stringify({ albums }) });
}

beforeEach(async () => {
  jest.useFakeTimers();
  [cache, saved, call] = [createMemoryFileCache(), {}, jest.fn()];
  const services = launch();
  deviceHas({ lake: { ana: 1, ben: 2 }, party: { kit: 2 } });
  await listAlbums(services);
  for (const ownerId of [undefined, 'ben', 'kit']) {
    const picture = { assetId: 'a', versionId: `by-${ownerId ?? 'ana'}`, ownerId };
    services.pictures.watch({ ...picture, rendition: 'preview' }, 'tile', () => {});
  }
  await settle();
});
afterEach(() => jest.useRealTimers());

it.each([
  ['an album is left', { party: { kit: 2 } }, ['by-ana', 'by-kit']],
  ['a photo is taken out', { lake: { ben: 2 }, party: { kit: 1 } }, ['by-ana', 'by-ben']],
  ['more are added', { lake: { ben: 3 }, party: { kit: 2 } }, ['by-ana', 'by-ben', 'by-kit']],
])('keeps only what is still shared when %s while the app is closed', async (_, counts, kept) => {
  deviceHas(counts);
  await checkRelativesPictures(launch());
  await settle();
  expect(cached()).toEqual(kept);
});
