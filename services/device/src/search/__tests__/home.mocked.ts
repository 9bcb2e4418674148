import { expect, vi } from 'vitest';
import { PATIENTLY, useHome } from '../../__tests__/support';

const running = vi.hoisted(() => ({}));

// The tests take the models' place, so that they decide what is in each picture.
vi.mock('../../vision/feature', () => ({ visionFeature: () => ({ jobs: {} }) }));
vi.mock('../feature', async (original) => {
  const { searchFeature } = await original();
  return {
    searchFeature(context, parts) {
      const feature = searchFeature(context, parts);
      Object.assign(running, { context, index: feature.index });
      return feature;
    },
  };
});

export function useSearchableHome() {
  const home = useHome();
  const ask = (api, route, query) => api.get(`${route}?${new URLSearchParams(query)}`);
  const queryOf = (query) => (typeof query === 'string' ? { q: query } : query);
  return Object.assign(home, {
    index: () => running.index,
    describe({ id, accountId, currentVersionId }, sighting) {
      const holder = { accountId, key: running.context.vault.keyOf(accountId) };
      return running.index.describe(holder, { assetId: id, versionId: currentVersionId }, sighting);
    },
    indexed: (api = home.api) =>
      vi.waitFor(async () => expect((await api.get('/tasks')).tasks).toEqual([]), PATIENTLY),
    /** File names, through every page. */
    async find(query, api = home.api) {
      const names = [];
      const params = new URLSearchParams(queryOf(query));
      for (;;) {
        const { assets, nextCursor } = await ask(api, '/search', params);
        names.push(...assets.map((asset) => asset.fileName));
        if (!nextCursor) return names;
        params.set('cursor', nextCursor);
      }
    },
    suggest: async (query, api = home.api) =>
      (await ask(api, '/search/suggestions', queryOf(query))).suggestions.map(({ text }) => text),
    places: async (query, api = home.api) => (await ask(api, '/places', query)).places,
  });
}
