import type { DiskProblem, Smart } from '@hearthroll/contracts';

/** A knocked cable makes one or two. */
const MAX_ERRORS = 2;
/** A disk is made with spare sectors, and may use a few in a long and healthy life. */
const MAX_REPLACED_SECTORS = 50;

/** Why a disk that works should not be relied on, the gravest reason first. */
export function wearOf(smart: Smart | null, errorCount: number): DiskProblem | null {
  if (smart?.passed === false) return 'failing';
  const isWorn =
    (smart?.unreadableSectors ?? 0) > 0 ||
    (smart?.replacedSectors ?? 0) > MAX_REPLACED_SECTORS ||
    (smart?.lifeUsedPercent ?? 0) >= 100;
  if (isWorn) return 'worn';
  return errorCount > MAX_ERRORS ? 'errors' : null;
}
