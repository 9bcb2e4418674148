import type { MediaStore } from '@hearthroll/client';
import { HearthrollError } from '@hearthroll/contracts';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { FileCache } from '../../platform/types';
import { accountFolder } from '../pictures/cache-folders';
import type { OutgoingFile } from './outgoing-files';

export interface TransferProgress {
  purpose: 'share' | 'save';
  count: number;
  doneBytes: number;
  totalBytes: number;
  cancel: () => void;
}

/** The one download of originals that is under way, for `TransferOverlay` to show. */
export const transferProgress = createStore<TransferProgress | null>(() => null);

/** Brings originals into temporary copies. */
export interface Transfer {
  /** Gives the copy's URI. */
  download(file: OutgoingFile): Promise<string>;
  /** The same for a file that `write` puts at that path in the cache. */
  copy(
    file: Pick<OutgoingFile, 'name' | 'byteSize'>,
    write: (path: string, signal: AbortSignal) => Promise<void>,
  ): Promise<string>;
  removeCopies: () => Promise<void>;
  hideProgress(): void;
}

interface TransferOptions extends Pick<TransferProgress, 'purpose' | 'count' | 'totalBytes'> {
  cache: FileCache;
  media: MediaStore;
  accountId: string;
}

const copiesFolder = (accountId: string) => `${accountFolder(accountId)}/outgoing`;

/** Removes the copies that were left when the app last stopped. */
export function sweepCopies(cache: FileCache, accountId: string): Promise<void> {
  return cache.remove(copiesFolder(accountId)).catch(noop);
}

const notWhole = () => new HearthrollError('UNEXPECTED_REPLY', 'The file did not arrive whole.');

let transferCount = 0;

export function beginTransfer({ cache, media, accountId, ...shown }: TransferOptions): Transfer {
  const folder = `${copiesFolder(accountId)}/${++transferCount}`;
  const abort = new AbortController();
  const cancel = () => abort.abort();
  let fileCount = 0;
  let finishedBytes = 0;
  let showing = true;

  function report(bytes: number) {
    if (showing) transferProgress.setState({ ...shown, doneBytes: finishedBytes + bytes, cancel });
  }
  report(0);

  const copy: Transfer['copy'] = async (file, write) => {
    // Each has a folder of its own, since two cameras can give the same name.
    const path = `${folder}/${++fileCount}/${file.name}`;
    await write(path, abort.signal);
    const uri = await cache.locate(path);
    if (abort.signal.aborted) throw new HearthrollError('CANCELLED', 'Cancelled.');
    if (!uri) throw notWhole();
    finishedBytes += file.byteSize;
    report(0);
    return uri;
  };

  return {
    copy,
    download: (file) =>
      copy(file, async (path, signal) => {
        const byteSize = await cache.download(await file.locate(media), path, signal, report);
        if (byteSize !== file.byteSize && !signal.aborted) throw notWhole();
      }),

    // What cannot be removed now goes with the next sweep.
    removeCopies: () => cache.remove(folder).catch(noop),

    hideProgress() {
      if (showing) transferProgress.setState(null);
      showing = false;
    },
  };
}
