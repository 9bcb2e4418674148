import { compareTimeline, DAY_MS, dayOf, type Asset } from '@hearthroll/contracts';
import { compact, range } from 'es-toolkit';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { Library, TimelineItem } from '../types';
import { at, createWorld, itemsOf, loadAll, NOON_MS, settle } from './world';

const PHOTO_COUNT = 5;
const DAY_COUNT = 3;
const ACTIONS = [
  ...['backUp', 'backUp', 'backUp', 'backUp', 'backUp', 'announce', 'announce', 'removeFromPhone'],
  ...['import', 'redate', 'favourite', 'delete', 'restore', 'purge', 'flood'],
  ...['refresh', 'refresh', 'goOffline', 'goOnline', 'goOnline', 'restart'],
] as const;

const stepArbitrary = fc.record({
  action: fc.constantFrom(...ACTIONS),
  photo: fc.nat(PHOTO_COUNT - 1),
  day: fc.nat(DAY_COUNT - 1),
  thenWaitMs: fc.constantFrom(0, 0, 15, 35, 600),
});

const timeOf = (photo: number, day: number) => NOON_MS - day * DAY_MS - photo * 1000;
const nameOf = ({ asset, local }: TimelineItem) => (asset ?? local)?.fileName ?? '';
const pause = () => new Promise((resolve) => setTimeout(resolve, 10));

/** Things happen on the device while a question is on its way there, and while the answer is. */
function slow<Args extends unknown[], Answer>(call: (...args: Args) => Promise<Answer>) {
  return (...args: Args) =>
    pause()
      .then(() => call(...args))
      .finally(pause);
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('whatever happens in whatever order, no tile doubles, vanishes or changes its key', async () => {
  const stories = fc.array(stepArbitrary, { minLength: 1, maxLength: 70, size: 'max' });
  await fc.assert(
    fc.asyncProperty(stories, async (steps) => {
      const world = createWorld();
      const { media, jobs } = world;
      const onDevice = new Map<number, Asset | 'purged'>();
      const mayGo = new Set<string>();
      const faults: string[] = [];

      function startWatching(): Library {
        const library = world.start({
          ...media,
          timeline: slow(media.timeline),
          changes: slow(media.changes),
          listAssets: slow(media.listAssets),
        });
        let shown = new Map<string, string>();
        library.state.subscribe(({ count }) => {
          const items = compact(itemsOf(library));
          const keys = new Map(items.map((item) => [nameOf(item), item.key]));
          if (keys.size < items.length) faults.push(`a double in ${items.map(nameOf)}`);
          for (const [name, key] of shown) {
            if (!mayGo.has(name) && keys.get(name) !== key) faults.push(`${name} lost its tile`);
          }
          for (const item of items) {
            if (library.itemAt(library.indexOf(item.key)) !== item) faults.push('a wrong index');
          }
          shown = keys;
          void library.load(0, count - 1);
        });
        void library.refresh();
        return library;
      }

      let library = startWatching();
      for (const { action, photo, day, thenWaitMs } of steps) {
        const localId = `p${photo}`;
        const file = { contentHash: `hash-${photo}`, fileName: `${localId}.jpg`, byteSize: 100 };
        const held = onDevice.get(photo);
        const asset = held === 'purged' ? undefined : held;
        const job = jobs.get(localId);
        const store = (fields: Partial<Asset>) =>
          media.seed([{ ...asset, ...fields }]).forEach((stored) => onDevice.set(photo, stored));
        const timeMs = timeOf(photo, action === 'redate' ? day : photo % DAY_COUNT);
        const takenAt = at(timeMs);

        // A photo that moves to another day may have to wait for that day to load.
        if (['removeFromPhone', 'delete', 'redate'].includes(action)) mayGo.add(file.fileName);

        if (action === 'backUp') {
          const outcome = held === 'purged' || asset?.deletedAt ? 'deleted' : 'sent';
          const { contentHash } = file;
          if (!job) world.changeJob(localId, { libraryTimeMs: null, modifiedMs: timeMs });
          else if (!job.contentHash) world.changeJob(localId, { state: 'sending', contentHash });
          else if (!held) store({ ...file, takenAt });
          else if (job.state !== 'done') world.changeJob(localId, { state: 'done', outcome });
        }
        if (action === 'announce') world.announce();
        if (action === 'removeFromPhone') world.changeJob(localId, null);
        if (action === 'import' && !held) store({ ...file, takenAt });
        if (action === 'redate' && asset) store({ takenAt });
        if (action === 'favourite' && asset) store({ favourite: !asset.favourite });
        if (action === 'flood' && asset) range(1100).forEach(() => store({}));
        if (action === 'delete' && asset) store({ deletedAt: takenAt });
        if (action === 'restore' && asset) store({ deletedAt: null });
        if (action === 'purge' && asset?.deletedAt) {
          media.recover();
          await media.purge([asset.id]);
          onDevice.set(photo, 'purged');
        }
        if (action === 'refresh') void library.refresh();
        if (action === 'goOffline') media.timeOut();
        if (action === 'goOnline') media.recover();
        if (action === 'restart') {
          await library.close();
          library = startWatching();
        }
        await vi.advanceTimersByTimeAsync(thenWaitMs);
      }

      const expected = range(PHOTO_COUNT)
        .flatMap((photo) => {
          const asset = onDevice.get(photo) ?? null;
          const local = jobs.get(`p${photo}`) ?? null;
          if (asset === 'purged' || asset?.deletedAt || !(asset ?? local)) return [];
          const takenAt = asset?.takenAt ?? at(local?.modifiedMs ?? 0);
          return { id: `p${photo}`, takenAt, asset, local };
        })
        .sort(compareTimeline);
      // Until backup has asked, a phone cannot know that a photo was deleted on the device.
      for (const [photo, asset] of onDevice) {
        if (jobs.has(`p${photo}`) && (asset === 'purged' || asset.deletedAt)) {
          world.changeJob(`p${photo}`, { state: 'done', outcome: 'deleted' });
        }
      }
      const gist = (item?: Pick<TimelineItem, 'takenAt' | 'asset' | 'local'>) =>
        item && { day: dayOf(item.takenAt), asset: item.asset, local: item.local };

      media.recover();
      world.announce();
      await vi.advanceTimersByTimeAsync(1);
      await settle(library.refresh());
      expect((await loadAll(library)).map(gist)).toEqual(expected.map(gist));
      await library.close();

      media.timeOut();
      library = startWatching();
      await settle(library.refresh());
      expect((await loadAll(library)).map(gist)).toEqual(expected.map(gist));
      await library.close();
      await vi.runAllTimersAsync();
      expect(faults).toEqual([]);
    }),
    { seed: 20240615, numRuns: 300 },
  );
});
