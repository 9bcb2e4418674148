import type { RestoreStep, SetupStep } from '@hearthroll/client';
import { spacing } from '@hearthroll/design-tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card, IconTile, Text, useAnnouncement } from '../../components';
import { useTheme } from '../../theme';

const MARKS = {
  done: { icon: CircleCheck, tone: 'success' },
  failed: { icon: CircleAlert, tone: 'danger' },
  waiting: { icon: CircleDashed, tone: 'neutral' },
} as const;

export interface StepListProps {
  steps: readonly (SetupStep | RestoreStep)[];
  current: SetupStep | RestoreStep | 'ready';
  hasFailed?: boolean;
  usesWifi: boolean;
}

export function StepList({ steps, current, hasFailed, usesWifi }: StepListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const all = [...steps, 'ready' as const];
  const titleOf = (step: typeof current) =>
    t(`setup.steps.${step === 'joiningWifi' && !usesWifi ? 'checkingNetwork' : step}`);
  useAnnouncement(titleOf(current));

  function stateOf(step: typeof current) {
    if (current === 'ready' || all.indexOf(step) < all.indexOf(current)) return 'done';
    if (step !== current) return 'waiting';
    return hasFailed ? 'failed' : 'running';
  }

  return (
    <Card variant="hero" role="list">
      {all.map((step) => {
        const state = stateOf(step);
        const spoken = t(`setup.states.${state}`, { step: titleOf(step) });
        return (
          <View key={step} accessible role="listitem" aria-label={spoken} style={styles.step}>
            {state === 'running' ? (
              <ActivityIndicator aria-hidden color={colors.button} style={styles.spinner} />
            ) : (
              <IconTile {...MARKS[state]} />
            )}
            <Text
              variant="heading"
              tone={state === 'waiting' ? 'neutral' : undefined}
              style={styles.title}
            >
              {titleOf(step)}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  spinner: { width: 36, height: 36 },
  title: { flex: 1 },
});
