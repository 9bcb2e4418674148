import type { TimelineDay, TimelineItem } from '@hearthroll/client';
import { dayOf } from '@hearthroll/contracts';
import { compact, countBy, range } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Items } from '../grid/asset-list';

type Chosen = ReadonlyMap<string, TimelineItem>;

export interface SelectionState {
  isActive: boolean;
  /** By key. The items themselves are kept, as the library lets go of days far from the screen. */
  chosen: Chosen;
  countByDay: Record<string, number>;
}

export type Selection = ReturnType<typeof createSelection>;

export function createSelection(library: Items) {
  const state = createStore<SelectionState>(() => ({
    isActive: false,
    chosen: new Map(),
    countByDay: {},
  }));
  let sweep: { before: Chosen; adds: boolean; key: string; from: number; seen: Chosen } | null =
    null;

  const itemsIn = ({ start, count }: Pick<TimelineDay, 'start' | 'count'>) =>
    compact(range(start, start + count).map((index) => library.itemAt(index)));

  function choose(before: Chosen, items: Iterable<TimelineItem>, adds: boolean): void {
    const chosen = new Map(before);
    for (const item of items) {
      if (adds) chosen.set(item.key, item);
      else chosen.delete(item.key);
    }
    const countByDay = countBy([...chosen.values()], ({ takenAt }) => dayOf(takenAt));
    state.setState({ isActive: true, chosen, countByDay });
  }

  /** Takes the latest form of what is chosen, and drops what has left a day that is fully loaded. */
  function catchUp(): void {
    const { chosen, countByDay } = state.getState();
    if (chosen.size === 0) return;
    const latest = new Map<string, TimelineItem>();
    const unloaded = new Set<string>();
    for (const day of library.state.getState().days.filter(({ day }) => day in countByDay)) {
      const items = itemsIn(day);
      if (items.length < day.count) unloaded.add(day.day);
      for (const item of items) latest.set(item.key, item);
    }
    const kept = [...chosen.values()].map(
      (item) =>
        latest.get(item.key) ??
        library.itemAt(library.indexOf(item.key)) ??
        (unloaded.has(dayOf(item.takenAt)) ? item : undefined),
    );
    if (kept.some((item) => !item || item !== chosen.get(item.key))) {
      choose(new Map(), compact(kept), true);
    }
  }

  return {
    state,
    follow: () => library.state.subscribe(catchUp),
    begin: () => state.setState({ isActive: true }),
    end: () => state.setState(state.getInitialState()),

    toggle(item: TimelineItem): void {
      const { chosen } = state.getState();
      choose(chosen, [item], !chosen.has(item.key));
    },

    /** Chooses all that can be loaded of a day, or lets go of it if that is chosen already. */
    async toggleDay(name: string): Promise<void> {
      const find = () => library.state.getState().days.find(({ day }) => day === name);
      state.setState({ isActive: true });
      const before = find();
      if (before) await library.load(before.start, before.start + before.count - 1);

      const { isActive, chosen } = state.getState();
      const day = find();
      if (!isActive || !day) return;
      const items = itemsIn(day);
      choose(chosen, items, !items.every(({ key }) => chosen.has(key)));
    },

    /** A drag chooses from this tile on, or lets go if the tile was chosen. */
    beginSweep(index: number): boolean {
      const { chosen } = state.getState();
      const key = library.itemAt(index)?.key;
      if (key === undefined) return false;
      sweep = { before: chosen, adds: !chosen.has(key), key, from: index, seen: new Map() };
      return true;
    },

    /** Covers every tile from the first to this one; going back undoes what is no longer covered. */
    sweepTo(index: number): void {
      if (!sweep) return;
      const found = library.indexOf(sweep.key);
      if (found >= 0) sweep.from = found;
      const [first, last] = [Math.min(sweep.from, index), Math.max(sweep.from, index)];
      const loaded = itemsIn({ start: first, count: last - first + 1 });
      // A very long drag outruns what the library holds; what it has passed stays covered.
      const passed =
        loaded.length > last - first
          ? []
          : [...sweep.seen.values()].filter(({ key }) => library.indexOf(key) < 0);
      sweep.seen = new Map([...passed, ...loaded].map((item) => [item.key, item]));
      choose(sweep.before, sweep.seen.values(), sweep.adds);
    },
  };
}
