import { HearthrollError } from '@hearthroll/contracts';
import type { LocalItem, LocalSource } from '../ports';
import { newJob } from './job';
import type { Scope } from './preferences';
import type { Queue } from './queue';
import { visitInSlices } from './slices';
import { whileAdvancing } from './watch';

interface ScanOptions {
  source: LocalSource;
  queue: Queue;
  scope: Scope;
  /** False while the system shows only some of the library, so that absence proves nothing. */
  seesEverything: () => boolean;
  /** Called before a job is replaced or removed. */
  release: (localId: string) => void;
  onPage: () => void;
  signal: AbortSignal;
}

const listingStalled = () =>
  new HearthrollError('FILE_READ_TIMEOUT', 'Listing the photos made no progress for a minute.');

/** Brings the queue in line with the source, by ids and modification times. It opens no file. */
export async function scan(options: ScanOptions): Promise<void> {
  const { source, queue, scope, seesEverything, release, onPage, signal } = options;
  const startedMs = Date.now();

  async function list(albumId: string | undefined, visit: (item: LocalItem) => void) {
    let cursor: string | undefined;
    do {
      const page = await whileAdvancing(signal, listingStalled, () =>
        source.list({ albumId, cursor }),
      );
      await visitInSlices(page.items, signal, visit);
      onPage();
      cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);
  }

  function forget(localId: string) {
    release(localId);
    queue.remove(localId);
  }

  const wanted = new Set<string>();
  for (const albumId of scope.albumIds ?? [undefined]) {
    await list(albumId, (item) => {
      if (item.kind === 'video' && !scope.includeVideos) return;
      wanted.add(item.localId);
      const known = queue.jobs.get(item.localId);
      if (known?.modifiedMs === item.modifiedMs) return;
      if (known) release(item.localId);
      const queuedAtMs = known && known.state !== 'done' ? known.queuedAtMs : startedMs;
      // Most changes leave the original as it was, and its hash keeps it one tile meanwhile.
      queue.put(newJob(item, queuedAtMs, known?.contentHash));
    });
  }

  const doneButUnseen = new Set<string>();
  await visitInSlices([...queue.jobs.keys()], signal, (localId) => {
    if (wanted.has(localId)) return;
    if (queue.jobs.get(localId)?.state === 'done') doneButUnseen.add(localId);
    else forget(localId);
  });

  // A done item may be outside the scope, or have slipped between two pages as the library
  // changed. It has left only if a second listing, of everything, lacks it too.
  if (doneButUnseen.size === 0 || !seesEverything()) return;
  await list(undefined, (item) => doneButUnseen.delete(item.localId));
  if (seesEverything()) await visitInSlices([...doneButUnseen], signal, forget);
}
