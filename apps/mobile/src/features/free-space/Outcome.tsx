import type { FreeingResult } from '@hearthroll/client';
import { compact } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Notice, Text, useAnnouncement } from '../../components';
import { describeError } from '../../i18n';
import { formatBytes } from '../../utils/format';
import { Headline } from './Headline';
import { Stayers } from './Stayers';

interface OutcomeProps {
  result: FreeingResult;
  onAgain: () => void;
  onDone: () => void;
}

export function Outcome({ result, onAgain, onDone }: OutcomeProps) {
  const { t } = useTranslation();
  const { ending, fault, freedCount, freedBytes, unreachedCount } = result;
  const hasFreed = freedCount > 0;
  const title = hasFreed
    ? t('space.result.title', { size: formatBytes(freedBytes) })
    : t('space.result.none');
  useAnnouncement(title);

  return (
    <>
      <Headline
        icon={hasFreed ? CircleCheck : Smartphone}
        tone={hasFreed ? 'success' : 'neutral'}
        title={title}
        subtitle={
          hasFreed ? t('space.result.items', { count: freedCount }) : t('space.result.same')
        }
      >
        {hasFreed && Platform.OS !== 'android' && (
          <Text tone="neutral">{t('space.ios.afterwards')}</Text>
        )}
        <Button label={t('space.result.done')} onPress={onDone} />
      </Headline>
      {ending !== 'finished' && (
        <Notice
          tone={fault ? 'warning' : 'info'}
          title={t(`space.endings.${ending}`)}
          message={compact([
            fault && describeError(fault),
            t('space.result.unreached', { count: unreachedCount }),
          ]).join('\n')}
          action={{ label: t('space.result.again'), onPress: onAgain }}
        />
      )}
      <Stayers title={t('space.result.left')} stayers={result.stayers} />
    </>
  );
}
