import type { EditedPhoto, Splice } from '../job';
import { createKeptBuffer } from '../kept-buffer';
import { photoWithoutLocation } from '../location/photo';
import { picturePrint } from './picture-print';

const COMPARED_BYTES = 16 * 1024;

const bufferForCopy = createKeptBuffer();

/** Leaves out as much of the end of `changed` as `source` has at the same place. */
export function spliceOf(source: Buffer, changed: Buffer): Splice {
  let start = changed.length;
  while (start > 0) {
    const before = Math.max(0, start - COMPARED_BYTES);
    if (!changed.subarray(before, start).equals(source.subarray(before, start))) break;
    start = before;
  }
  const ranges = start < changed.length ? [{ start, end: changed.length }] : [];
  return { head: changed.subarray(0, start), ranges };
}

/** Most files name their place near their start, so little has to go back to the serving process. */
export async function removeOnlyLocation(source: Buffer, isRaw: boolean): Promise<EditedPhoto> {
  const copy = bufferForCopy(source.length);
  copy.set(source);
  const erased = await photoWithoutLocation(copy, isRaw);
  const print = await picturePrint(source);
  const showsTheSame = print !== null && print === (await picturePrint(erased));
  return { ...spliceOf(source, erased), showsTheSame };
}
