import { MAX_FILES_BEING_ZIPPED, MAX_ZIPS_PER_LINK } from '@hearthroll/contracts';
import { sumBy } from 'es-toolkit';
import { linkBusy } from './door';

const RETRY_SECONDS = 60;

/** A ZIP holds its list of files in memory until it ends, so only so many can be under way. */
export function createZipPlaces() {
  const taken = new Set<{ linkId: string; fileCount: number }>();

  /** Gives the way to leave the place again. */
  return function take(linkId: string, fileCount: number): () => void {
    const others = [...taken];
    const isFull =
      others.filter((other) => other.linkId === linkId).length >= MAX_ZIPS_PER_LINK ||
      sumBy(others, (other) => other.fileCount) + fileCount > MAX_FILES_BEING_ZIPPED;
    if (isFull) linkBusy(RETRY_SECONDS);
    const place = { linkId, fileCount };
    taken.add(place);
    return () => void taken.delete(place);
  };
}
