import type { FreeingProgress } from '@hearthroll/client';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Button, ProgressBar, Text } from '../../components';
import { formatBytes, formatCount } from '../../utils/format';
import { Headline } from './Headline';

interface CheckingProps {
  progress?: FreeingProgress;
  totalCount: number;
  onStop: () => void;
}

export function Checking({ progress, totalCount, onStop }: CheckingProps) {
  const { t } = useTranslation();
  const { step = 'checking', fraction = 0, checkedCount = 0, freedBytes = 0 } = progress ?? {};
  return (
    <Headline
      icon={ShieldCheck}
      title={t(`space.running.${step}`)}
      subtitle={t('space.running.checked', {
        part: formatCount(checkedCount),
        whole: formatCount(totalCount),
      })}
    >
      <ProgressBar label={t('space.running.checking')} fraction={fraction} />
      {freedBytes > 0 && (
        <Text variant="row">{t('space.running.removed', { size: formatBytes(freedBytes) })}</Text>
      )}
      <Text tone="neutral">{t('space.running.advice')}</Text>
      <Button variant="secondary" label={t('space.running.stop')} onPress={onStop} />
    </Headline>
  );
}
