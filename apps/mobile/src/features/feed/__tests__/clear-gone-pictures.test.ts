import { createStore } from 'zustand/vanilla';
import { createMemoryFileCache } from '../../pictures/__tests__/memory-file-cache';
import { createPictureCache } from '../../pictures/picture-cache';
import { clearGonePictures } from '../clear-gone-pictures';

const media = { get: async (_assetId, versionId) => ({ url: versionId, headers: {} }) };
const settle = () => jest.advanceTimersByTimeAsync(0);

let cache, saved;
const cached = () => [...new Set([...cache.files.values()].map(({ url }) => url))].sort();

function launch() {
  const state = createStore(() => ({ posts: [], pictures: {} }));
  const pictures = createPictureCache({ cache, media, accountId: 'ana' });
  const storage = {
    getMany: async () => saved,
    setMany: async (entries) => Object.assign(saved, entries),
  };
  clearGonePictures({ feed: { state }, pictures, storage });

  return {
    /** Takes each post's versions, by its key. */
    feedHas(posts) {
      const all = { ...state.getState().pictures };
      for (const [key, ids] of Object.entries(posts)) {
        all[key] = { assets: ids.map((currentVersionId) => ({ currentVersionId })) };
      }
      const listed = Object.keys(posts).map((key) => ({ key, isOwn: key === 'own' }));
      state.setState({ posts: listed, pictures: all });
      return settle();
    },
    async look(...ids) {
      const stops = ids.flatMap((versionId) =>
        ['thumbnail', 'preview', 'full'].map((rendition) =>
          pictures.watch({ assetId: versionId, versionId, rendition }, 'tile', () => {}),
        ),
      );
      await settle();
      stops.forEach((stop) => stop());
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  cache = createMemoryFileCache();
  saved = {};
});
afterEach(() => jest.useRealTimers());

it("clears a friend's pictures that are withdrawn or whose post goes, and never one's own", async () => {
  const { feedHas, look } = launch();
  await feedHas({ own: ['mine'], beach: ['a', 'b'], party: ['c'] });
  await look('mine', 'a', 'b', 'c');
  await feedHas({ own: ['mine'], beach: ['a'], party: ['c'] });
  expect(cached()).toEqual(['a', 'c', 'mine']);
  await feedHas({});
  expect(cached()).toEqual(['mine']);
});

it('clears those of a post that went while the app was closed', async () => {
  const earlier = launch();
  await earlier.feedHas({ beach: ['a'], party: ['c'] });
  await earlier.look('a', 'c');
  await launch().feedHas({ beach: ['a'] });
  expect(cached()).toEqual(['a']);
});

it('clears one that was still arriving', async () => {
  const { feedHas, look } = launch();
  cache.holding = true;
  await feedHas({ beach: ['a'] });
  await look('a');
  await feedHas({});
  cache.releaseOne();
  await settle();
  expect(cached()).toEqual([]);
});
