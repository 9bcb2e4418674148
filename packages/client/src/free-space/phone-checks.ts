import { hasErrorCode, HearthrollError } from '@hearthroll/contracts';
import { whileAdvancing } from '../backup/watch';
import type { LocalItem } from '../ports';
import type { Candidate, FreeSpacePorts, LocalStanding, StayReason } from './types';

export const phoneStalled = () =>
  new HearthrollError('FILE_READ_TIMEOUT', 'The photo library made no progress for a minute.');

/** By id. An item that has left the phone is not in it. */
export async function standingsOf(
  { photos }: FreeSpacePorts,
  entries: { item: LocalItem }[],
): Promise<Map<string, LocalStanding>> {
  if (entries.length === 0) return new Map();
  const standings = await photos.inspect(entries.map(({ item }) => item.localId));
  return new Map(standings.map((standing) => [standing.localId, standing]));
}

export function hindranceOf(item: LocalItem, standing: LocalStanding): StayReason | null {
  if (standing.modifiedMs !== item.modifiedMs) return 'changed';
  if (standing.hasUnlistedFiles) return 'unlistedFiles';
  return standing.isRemovable ? null : 'protected';
}

/** Hashes every part that the item has now. Null if they are the very files that backup sent. */
export async function differenceFromSent(
  { files, photos }: FreeSpacePorts,
  { item, contentHashes }: Candidate,
  { signal, onProgress }: { signal: AbortSignal; onProgress: (fraction: number) => void },
): Promise<StayReason | null> {
  try {
    const parts = await whileAdvancing(signal, phoneStalled, () => files.listParts(item.localId));
    if (parts[0]?.role !== 'original') return 'unreadable';
    for (const [index, { ref }] of parts.entries()) {
      const { sha256 } = await whileAdvancing(signal, phoneStalled, (reading, advanced) =>
        photos.measure(ref, {
          signal: reading,
          onProgress(_step, fraction) {
            advanced();
            onProgress((index + fraction) / parts.length);
          },
        }),
      );
      if (index === 0 && sha256 !== contentHashes[0]) return 'changed';
      if (!contentHashes.includes(sha256)) return 'partMissing';
    }
    return null;
  } catch (error) {
    if (hasErrorCode(error, 'FILE_IN_CLOUD')) return 'inCloud';
    if (hasErrorCode(error, 'FILE_MISSING', 'FILE_UNREADABLE', 'FILE_READ_TIMEOUT')) {
      return 'unreadable';
    }
    throw error;
  }
}
