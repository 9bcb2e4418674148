import { type BackupOptions, cancelled, type LocalItem } from '@hearthroll/client';
import { invariant } from 'es-toolkit';
import type { NodeFiles } from '../platform/files';
import { readableName } from '../platform/paths';
import type { Parcel } from './delivery';
import { hashEntry, pathOf } from './entry';
import { zipRangeReader } from './zip';

const ORIGINAL_MARK = '/original';

/** Its id is its place in the list, since a ZIP can hold one path twice. */
export const itemOf = ({ file, takenMs, savedMs }: Parcel, index: number): LocalItem => ({
  localId: String(index),
  kind: file.kind,
  fileName: readableName(file.name),
  byteSize: file.size,
  libraryTimeMs: takenMs,
  modifiedMs: savedMs,
  durationMs: null,
});

/** Lets the backup engine read parcels, from a disk or a ZIP. */
export function parcelFiles(files: NodeFiles, parcels: Parcel[]): BackupOptions['files'] {
  function parcelAt(ref: string): Parcel {
    const parcel = parcels[Number.parseInt(ref)];
    invariant(parcel !== undefined, `There is no parcel ${ref}.`);
    return parcel;
  }

  return {
    discard: (handle) => files.discard(handle),

    async listParts(ref) {
      const { file, partOf } = parcelAt(ref);
      const own = { ref, fileName: readableName(file.name) };
      if (!partOf) return [{ ...own, role: 'original' }];
      const fileName = readableName(partOf.original.file.name);
      return [
        { ref: ref + ORIGINAL_MARK, role: 'original', fileName },
        { ...own, role: partOf.role },
      ];
    },

    async prepare(ref, options) {
      const parcel = parcelAt(ref);
      // A part's original has just arrived, so it is not read again.
      const original = ref.endsWith(ORIGINAL_MARK) ? parcel.partOf?.original : undefined;
      const { file } = original ?? parcel;
      const { size, sha256 } =
        original ??
        (await hashEntry(file, (fraction) => {
          if (options.signal.aborted) throw cancelled();
          options.onProgress('hashing', fraction);
        }));
      const handle = file.zipped ? files.adopt(zipRangeReader(file.zipped, size)) : pathOf(file);
      return { handle, size, sha256 };
    },
  };
}
