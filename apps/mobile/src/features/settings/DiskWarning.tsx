import type { DiskState } from '@hearthroll/contracts';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';

export function DiskWarning({ disks }: { disks: DiskState[] }) {
  const { t } = useTranslation();
  const fault = disks.includes('ok') ? disks.find((disk) => disk !== 'ok') : 'both';
  if (!fault) return null;
  const number = disks.findIndex((disk) => disk !== 'ok') + 1;
  return (
    <Notice
      tone={fault === 'degraded' ? 'warning' : 'danger'}
      title={t(`settings.diskWarning.${fault}.title`, { number })}
      message={t(`settings.diskWarning.${fault}.message`)}
    />
  );
}
