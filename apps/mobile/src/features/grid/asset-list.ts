import type { Library, LibraryState, TimelineItem } from '@hearthroll/client';
import type { Asset } from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { ListActions } from '../actions/asset-action';

/** What the viewer and a selection move through: the whole library, or any list of assets. */
export type Items = Pick<Library, 'state' | 'itemAt' | 'indexOf' | 'load'>;

/** The lists on screen, by an id that a route can carry. */
export const shownLists = new Map<string, ReturnType<typeof createAssetList>>();

const knownItems = new WeakMap<Asset, TimelineItem>();

/** The same asset gives the same item, so that its tile is not drawn again. */
export function itemOf(asset: Asset): TimelineItem {
  const { id: key, takenAt, uploadState } = asset;
  const item = knownItems.get(asset) ?? { key, takenAt, uploadState, asset, local: null };
  knownItems.set(asset, item);
  return item;
}

export function createAssetList() {
  const state = createStore<LibraryState>(() => ({
    phase: 'ready',
    days: [],
    count: 0,
    revision: 0,
    outOfReach: false,
  }));
  let items: TimelineItem[] = [];
  let positions = new Map<string, number>();
  let onEndReached: () => void = noop;

  return {
    state,
    actions: createStore<ListActions>(() => ({})),
    itemAt: (index: number) => items[index],
    indexOf: (key: string) => positions.get(key) ?? -1,
    async load(_first: number, last: number) {
      if (last >= items.length - 1) onEndReached();
    },
    show(assets: readonly Asset[], loadMore: () => void = noop): void {
      items = assets.map(itemOf);
      positions = new Map(items.map(({ key }, index) => [key, index]));
      onEndReached = loadMore;
      state.setState(({ revision }) => ({ count: items.length, revision: revision + 1 }));
    },
  };
}
