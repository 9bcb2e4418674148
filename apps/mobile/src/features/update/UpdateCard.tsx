import type { UpdateStatus } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Server from 'lucide-react-native/icons/server';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, IconTile, ProgressBar, Text } from '../../components';
import { updateStepAt } from './step';

const LOOKS = {
  checking: { icon: RefreshCw, tone: 'neutral' },
  noSource: { icon: Server, tone: 'neutral' },
  unreachable: { icon: CloudOff, tone: 'warning' },
  untrusted: { icon: ShieldAlert, tone: 'danger' },
  upToDate: { icon: CircleCheck, tone: 'success' },
  available: { icon: Download, tone: 'info' },
  updating: { icon: RefreshCw, tone: 'info' },
} as const;

interface UpdateCardProps {
  status: UpdateStatus | undefined;
  progress: number | null;
  isChecking: boolean;
  /** The main button, which long notes must not push out of view. */
  children: ReactNode;
}

export function UpdateCard({ status, progress, isChecking, children }: UpdateCardProps) {
  const { t } = useTranslation();
  const check = !status || isChecking ? 'checking' : status.check;
  const state = progress === null ? check : 'updating';

  return (
    <Card variant="hero">
      <View style={styles.heading}>
        <IconTile {...LOOKS[state]} size={44} />
        <View accessible aria-live="polite" style={styles.words}>
          <Text variant="dialog">
            {t(`update.headline.${state}`, { version: status?.release?.version })}
          </Text>
          {status && (
            <Text tone="neutral">{t('update.installed', { version: status.version })}</Text>
          )}
        </View>
      </View>
      {progress !== null && (
        <Card variant="inset">
          <Text variant="row" aria-live="polite">
            {t(`update.steps.${updateStepAt(progress)}`)}
          </Text>
          <ProgressBar label={t('progress.tasks.update')} fraction={progress / 100} />
        </Card>
      )}
      <Text tone="neutral">{t(`update.advice.${state}`)}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  words: { flex: 1 },
});
