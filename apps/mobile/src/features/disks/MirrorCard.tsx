import type { DiskHealth, DiskSpace, DiskWork } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, IconTile, ProgressBar, Text } from '../../components';
import { formatBytes } from '../../utils/format';
import { verdictOf } from './verdict';

const NEARLY_FULL = 0.9;

export function WorkProgress({ work: { kind, progress, heldUpBy } }: { work: DiskWork }) {
  const { t } = useTranslation();
  const title = t(`progress.tasks.${kind}`);
  return (
    <View style={styles.meter}>
      <View style={styles.ends}>
        <Text variant="row">{title}</Text>
        <Text tone="neutral">{t('disks.percent', { percent: progress })}</Text>
      </View>
      <ProgressBar
        label={title}
        fraction={progress / 100}
        tone={heldUpBy ? 'warning' : undefined}
      />
      {heldUpBy && <Text tone="warning">{t(`disks.heldUp.${heldUpBy}`)}</Text>}
    </View>
  );
}

function SpaceMeter({ usedBytes, freeBytes }: DiskSpace) {
  const { t } = useTranslation();
  const fraction = usedBytes / (usedBytes + freeBytes);
  return (
    <View style={styles.meter}>
      <View style={styles.ends}>
        <Text variant="row">{t('disks.space.used', { size: formatBytes(usedBytes) })}</Text>
        <Text tone="neutral">{t('disks.space.left', { size: formatBytes(freeBytes) })}</Text>
      </View>
      <ProgressBar
        label={t('disks.facts.used')}
        fraction={fraction}
        tone={fraction > NEARLY_FULL ? 'warning' : undefined}
      />
    </View>
  );
}

/** Whether everything is on two disks, and how much room is left. */
export function MirrorCard({ health }: { health: DiskHealth }) {
  const { t } = useTranslation();
  const { fault, number, tone } = verdictOf(health);
  const calmIcon = fault === 'none' ? ShieldCheck : RefreshCw;
  const { work, space } = health;
  return (
    <Card variant="hero">
      <View style={styles.heading}>
        <IconTile
          icon={fault === 'none' || fault === 'rebuilding' ? calmIcon : ShieldAlert}
          tone={tone}
          size={44}
        />
        <Text role="heading" variant="dialog" style={styles.title}>
          {t(`disks.verdict.${fault}.title`, { number })}
        </Text>
      </View>
      <Text tone="neutral">{t(`disks.verdict.${fault}.message`)}</Text>
      {work?.kind === 'mirrorRebuild' && (
        <Card variant="inset">
          <WorkProgress work={work} />
        </Card>
      )}
      {space && (
        <Card variant="inset">
          <SpaceMeter {...space} />
        </Card>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  title: { flex: 1 },
  meter: { gap: spacing.snug },
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.snug,
  },
});
