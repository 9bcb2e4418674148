import type { Member } from '@hearthroll/contracts';
import { i18n } from '../../i18n';
import { formatBytes } from '../../utils/format';
import { formatMoment } from '../progress/format-moment';

/** Where an account stands, in a line or two. */
export function describeMember({ hasJoined, storedBytes, lastBackupAt, erasesAt }: Member): string {
  const { t } = i18n;
  if (!hasJoined) return t('family.member.invited');
  const used = t('family.member.used', { size: formatBytes(storedBytes) });
  if (erasesAt) {
    return `${used}\n${t('family.member.erases', { when: formatMoment(Date.parse(erasesAt)) })}`;
  }
  if (!lastBackupAt) return t('family.member.noBackup');
  return `${used}\n${t('family.member.lastBackup', { when: formatMoment(Date.parse(lastBackupAt)) })}`;
}
