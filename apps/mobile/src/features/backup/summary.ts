import type { BackupStatus } from '@hearthroll/client';
import { compact } from 'es-toolkit';
import { i18n } from '../../i18n';
import type { BackupState } from './backup-state';

export interface Summary {
  headline: string;
  reason: string | null;
  /** Both, as one line. */
  line: string;
}

function wordsFor(state: BackupState, status: BackupStatus): [string, string | null] {
  const { t } = i18n;
  const count = status.remainingCount;
  const left = t('backup.line.left', { count });

  switch (state) {
    case 'checking':
    case 'complete':
    case 'empty':
      return [t(`backup.line.${state}`), null];
    case 'sending':
      return [t('backup.line.sending'), left];
    case 'scanFailed':
    case 'turnedOff':
      return [t(`backup.line.${state}`), count > 0 ? t('backup.line.unsafe', { count }) : null];
    case 'faulted':
      return [left, t('backup.reason.faulted', { count: status.faulted.length })];
    case 'noAlbums':
    case 'photoAccess':
      return [t('backup.line.notRunning'), t(`backup.reason.${state}`)];
    case 'limitedAccess':
    case 'chosenAlbums':
    case 'withoutVideos': {
      const alsoVideos = state !== 'withoutVideos' && !status.settings.includeVideos;
      const reason = t(`backup.reason.${state}`);
      return [
        t(status.doneCount > 0 ? 'backup.line.partly' : 'backup.line.noneYet'),
        alsoVideos ? t('backup.reason.andNoVideos', { reason }) : reason,
      ];
    }
    default:
      return [count > 0 ? left : t('backup.line.paused'), t(`backup.reason.${state}`)];
  }
}

/** A state in words: all backed up, or how many are left and why. */
export function summarize(state: BackupState, status: BackupStatus): Summary {
  const [headline, reason] = wordsFor(state, status);
  return { headline, reason, line: compact([headline, reason]).join(' · ') };
}
