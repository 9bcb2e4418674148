import type { LibraryState, TimelineItem } from '@hearthroll/client';
import { dayOf, type Asset } from '@hearthroll/contracts';
import { countBy, range } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

export function itemOn(day: string, key: string, fields: Partial<Asset> = {}): TimelineItem {
  const takenAt = `${day}T20:45:00-08:00`;
  const asset = {
    id: key,
    accountId: 'account-1',
    fileName: `${key}.jpg`,
    kind: 'photo',
    parts: [],
    takenAt,
    ...fields,
  };
  return { key, takenAt, uploadState: 'done', asset: asset as Asset, local: null };
}

/** Keys are `2024-06-15/0`, `2024-06-15/1`, and so on. */
export const itemsBy = (counts: Record<string, number>) =>
  Object.entries(counts).flatMap(([day, count]) =>
    range(count).map((position) => itemOn(day, `${day}/${position}`)),
  );

export function daysBy(counts: Record<string, number>) {
  let total = 0;
  return Object.entries(counts).map(([day, count]) => ({
    day,
    count,
    start: (total += count) - count,
  }));
}

/** A library over a plain list. `show` replaces it, and can leave some of it unloaded. */
export function listedLibrary(first: TimelineItem[]) {
  let items: (TimelineItem | undefined)[] = [];
  const state = createStore<LibraryState>(() => ({
    phase: 'ready',
    days: [],
    count: 0,
    revision: 0,
    outOfReach: false,
  }));

  function show(next: TimelineItem[], isLoaded: (index: number) => boolean = () => true) {
    items = next.map((item, index) => (isLoaded(index) ? item : undefined));
    const days = daysBy(countBy(next, ({ takenAt }) => dayOf(takenAt)));
    state.setState(({ revision }) => ({ days, count: next.length, revision: revision + 1 }));
  }

  show(first);
  return {
    state,
    show,
    itemAt: (index: number) => items[index],
    indexOf: (key: string) => items.findIndex((item) => item?.key === key),
    // So that no memory turns up on the anniversary of a test's photos.
    countOnDevice: () => 0,
    load: jest.fn<Promise<void>, [number, number]>(async () => {}),
    refresh: jest.fn(async () => {}),
    close: async () => {},
  };
}
