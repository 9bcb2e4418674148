import type { DiskState } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { warningOf } from '../disks/verdict';

export function DiskWarning({ disks }: { disks: DiskState[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const warning = warningOf(disks);
  if (!warning) return null;
  const { fault, number, tone } = warning;
  return (
    <Notice
      tone={tone}
      title={t(`disks.verdict.${fault}.title`, { number })}
      message={t(`disks.verdict.${fault}.message`)}
      action={{ label: t('disks.seeWhatToDo'), onPress: () => navigation.navigate('DiskHealth') }}
    />
  );
}
