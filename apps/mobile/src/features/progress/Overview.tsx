import type { BackupStatus } from '@hearthroll/client';
import { spacing } from '@hearthroll/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, IconTile, ProgressBar, Text } from '../../components';
import { useAccountServices } from '../../services';
import { formatBytes, formatCount, formatTimeSpan } from '../../utils/format';
import { fractionOf, type BackupState } from '../backup/backup-state';
import { useBackupSummary } from '../backup/use-backup-summary';
import { formatMoment } from './format-moment';

/** These lift by themselves, but whoever has just put one right need not wait for that. */
const WORTH_TRYING: BackupState[] = [
  'deviceFull',
  'phoneFull',
  'noSoundDisk',
  'inCloud',
  'scanFailed',
];

type Figure = [
  name: 'speed' | 'timeLeft' | 'done' | 'sizeLeft' | 'backedUp' | 'last',
  value: string | null,
];

function Figures({ figures }: { figures: Figure[] }) {
  const { t } = useTranslation();
  return (
    <View style={styles.figures}>
      {figures.map(([name, value]) => (
        <View key={name} accessible style={styles.figure}>
          <Text variant="label" tone="neutral">
            {t(`progress.figures.${name}`)}
          </Text>
          <Text variant="heading" aria-label={value ?? t('progress.unknown')} style={styles.digits}>
            {value ?? '—'}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Round({ status, isSending }: { status: BackupStatus; isSending: boolean }) {
  const { t } = useTranslation();
  const {
    bytesPerSecond,
    secondsLeft,
    roundDoneCount: done,
    remainingCount,
    remainingBytes,
  } = status;
  const size = formatBytes(remainingBytes);
  const sizeLeft = status.unsizedCount > 0 ? t('progress.over', { size }) : size;
  return (
    <Card variant="inset">
      <ProgressBar
        label={t('progress.overall')}
        fraction={fractionOf(status)}
        tone={isSending ? undefined : 'neutral'}
      />
      <Figures
        figures={[
          [
            'done',
            t('progress.of', {
              part: formatCount(done),
              whole: formatCount(done + remainingCount),
            }),
          ],
          ['sizeLeft', remainingBytes > 0 ? sizeLeft : null],
        ]}
      />
      {isSending && (
        <Figures
          figures={[
            [
              'speed',
              bytesPerSecond ? t('progress.speed', { size: formatBytes(bytesPerSecond) }) : null,
            ],
            ['timeLeft', secondsLeft === null ? null : formatTimeSpan(secondsLeft)],
          ]}
        />
      )}
    </Card>
  );
}

/** The backup as a whole: its state, what that means, and the figures. */
export function Overview() {
  const { t } = useTranslation();
  const { backup } = useAccountServices();
  const { status, state, headline, reason, icon, tone } = useBackupSummary();
  const { remainingCount, doneCount, lastDoneAtMs } = status;

  return (
    <Card variant="hero">
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={44} />
        <View accessible style={styles.words}>
          <Text variant="dialog">{headline}</Text>
          {reason !== null && <Text tone="neutral">{reason}</Text>}
        </View>
      </View>
      {remainingCount > 0 && <Round status={status} isSending={state === 'sending'} />}
      {remainingCount === 0 && doneCount > 0 && lastDoneAtMs !== null && (
        <Card variant="inset">
          <Figures
            figures={[
              ['backedUp', formatCount(doneCount)],
              ['last', formatMoment(lastDoneAtMs)],
            ]}
          />
        </Card>
      )}
      <Text tone="neutral">{t(`progress.advice.${state}`)}</Text>
      {WORTH_TRYING.includes(state) && (
        <Button
          compact
          variant="secondary"
          label={t('progress.tryNow')}
          onPress={() => backup.retry()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  words: { flex: 1 },
  // Two even columns, or one where a figure needs more than half of the line.
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.gap },
  figure: { minWidth: '50%', maxWidth: '100%', paddingEnd: spacing.snug, gap: spacing.hair },
  digits: { fontVariant: ['tabular-nums'] },
});
