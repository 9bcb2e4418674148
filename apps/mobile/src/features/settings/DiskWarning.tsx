import type { DiskState } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components';
import { useAccountServices } from '../../services';
import { warningOf } from '../disks/verdict';

export function DiskWarning({ disks }: { disks: DiskState[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRebuilding = useStore(useAccountServices().session.live, ({ tasks }) =>
    tasks.some(({ kind, state }) => kind === 'mirrorRebuild' && state === 'running'),
  );
  const warning = warningOf(disks);
  if (!warning) return null;
  const { number, tone } = warning;
  const fault = isRebuilding && warning.fault === 'degraded' ? 'rebuilding' : warning.fault;
  return (
    <Notice
      tone={tone}
      title={t(`disks.verdict.${fault}.title`, { number })}
      message={t(`disks.verdict.${fault}.message`)}
      action={{ label: t('disks.seeWhatToDo'), onPress: () => navigation.navigate('DiskHealth') }}
    />
  );
}
