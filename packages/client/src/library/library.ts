import { once } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { DayItems } from './day-items';
import { DeviceDays } from './device-days';
import { HeldDays } from './held-days';
import { JOBS_PER_SLICE } from './limits';
import { byDay, type Outline } from './outline';
import { PhonePhotos } from './phone-photos';
import { SavedCopy } from './saved-copy';
import { dayAt, daysBetween, recount } from './timeline-days';
import type { Library, LibraryOptions, LibraryState, TimelineDay } from './types';

/**
 * Opens the saved timeline. It neither calls the device nor follows the backup's jobs before the
 * first `refresh` or `load`, so it costs a background run next to nothing.
 */
export function createLibrary({ media, backup, storage, onDeltas }: LibraryOptions): Library {
  const state = createStore<LibraryState>(() => ({
    phase: 'loading',
    days: [],
    count: 0,
    revision: 0,
    outOfReach: false,
  }));
  const changedDays = new Set<string>();
  const held = new HeldDays((day) => changedDays.add(day));
  const jobOf = (localId: string) => backup.jobs().get(localId);
  const phone = new PhonePhotos(jobOf, held, (day) => changedDays.add(day));
  const items = new DayItems(held, phone);
  const saved = new SavedCopy(storage);
  const device = new DeviceDays({ media, saved, held, phone, commit, onDeltas });

  const changedJobs = new Set<string>();
  let sliceTimer: ReturnType<typeof setTimeout> | undefined;
  let stopListening: (() => void) | undefined;
  let closed = false;
  let shownOutline: Outline | null = null;
  let shownDays = new Map<string, TimelineDay>();

  function commit(change: () => void): void {
    change();
    publish();
  }

  function countOnDevice(day: string): number {
    const copy = held.get(day);
    const told = copy?.current ? 0 : (device.outline?.days.get(day)?.count ?? 0);
    return Math.max(copy?.assets.size ?? 0, told);
  }

  function countOn(day: string): number {
    return countOnDevice(day) + phone.countOn(day);
  }

  function publish(): void {
    const { outline, outOfReach } = device;
    if (outline !== shownOutline) {
      for (const day of [...(outline?.days.keys() ?? []), ...(shownOutline?.days.keys() ?? [])]) {
        const isSame = outline?.days.get(day)?.count === shownOutline?.days.get(day)?.count;
        if (!isSame) changedDays.add(day);
      }
      shownOutline = outline;
    }

    const shown = state.getState();
    const phase = outline ? 'ready' : outOfReach ? 'unavailable' : 'loading';
    if (changedDays.size === 0 && phase === shown.phase && outOfReach === shown.outOfReach) return;

    const counts = new Map([...changedDays].map((day) => [day, countOn(day)]));
    for (const day of changedDays) items.forget(day);
    changedDays.clear();
    const days = recount(shown.days, shownDays, counts);
    if (days !== shown.days) shownDays = byDay(days);
    const oldest = days.at(-1);
    const count = oldest ? oldest.start + oldest.count : 0;
    state.setState({ phase, days, count, outOfReach, revision: shown.revision + 1 });
  }

  /** A whole queue arrives at once when the engine has loaded, so it is taken in slices. */
  function takeJobs(localIds: Iterable<string>): void {
    for (const localId of localIds) changedJobs.add(localId);
    const countedUntilMs = device.outline?.askedAtMs ?? 0;
    let isBehind = false;
    let left = JOBS_PER_SLICE;
    for (const localId of changedJobs) {
      if (left-- === 0) break;
      changedJobs.delete(localId);
      if (phone.update(localId, countedUntilMs)) isBehind = true;
    }

    clearTimeout(sliceTimer);
    if (changedJobs.size > 0) sliceTimer = setTimeout(() => takeJobs([]));
    if (isBehind) void device.refresh();
    publish();
  }

  const opened = device.open();
  const followJobs = once(async () => {
    await opened;
    if (closed) return;
    stopListening = backup.onJobsChanged(takeJobs);
    takeJobs(backup.jobs().keys());
  });

  return {
    state,
    itemAt(index) {
      const day = dayAt(state.getState().days, index);
      return day && items.on(day.day)[index - day.start];
    },
    indexOf(key) {
      const day = shownDays.get(phone.dayOfKey(key) ?? '');
      const position = day ? items.on(day.day).findIndex((item) => item.key === key) : -1;
      return day && position >= 0 ? day.start + position : -1;
    },
    countOnDevice,
    async load(first, last) {
      await followJobs();
      await device.load(daysBetween(state.getState().days, first, last));
    },
    async refresh() {
      await followJobs();
      await device.refresh();
    },
    close() {
      closed = true;
      stopListening?.();
      clearTimeout(sliceTimer);
      return device.close();
    },
  };
}
