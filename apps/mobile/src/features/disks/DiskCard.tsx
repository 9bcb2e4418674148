import type { DiskReport } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import { isNotNil } from 'es-toolkit';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, IconTile, Text } from '../../components';
import { TONE_ICONS } from '../../components/tone-icons';
import { formatBytes, formatCount, formatTimeSpan } from '../../utils/format';
import { DISK_TONES } from './verdict';

const HOUR_S = 3600;

function Facts({ disk: { space, smart, errorCount } }: { disk: DiskReport }) {
  const { t } = useTranslation();
  // Counts of faults are shown only once there are some.
  const facts = [
    ['used', space?.usedBytes, formatBytes],
    ['free', space?.freeBytes, formatBytes],
    ['temperature', smart?.temperatureC, (degrees: number) => t('disks.degrees', { degrees })],
    ['poweredOn', smart?.poweredOnHours || null, (hours: number) => formatTimeSpan(hours * HOUR_S)],
    ['lifeUsed', smart?.lifeUsedPercent, (percent: number) => t('disks.percent', { percent })],
    ['unreadable', smart?.unreadableSectors || null, formatCount],
    ['replaced', smart?.replacedSectors || null, formatCount],
    ['errors', errorCount || null, formatCount],
  ] as const;
  if (!facts.some(([, value]) => isNotNil(value))) return null;
  return (
    <Card variant="inset" style={styles.facts}>
      {facts.map(
        ([name, value, format]) =>
          isNotNil(value) && (
            <View key={name} accessible style={styles.fact}>
              <Text variant="label" tone="neutral">
                {t(`disks.facts.${name}`)}
              </Text>
              <Text variant="row">{format(value)}</Text>
            </View>
          ),
      )}
    </Card>
  );
}

interface DiskCardProps {
  number: number;
  disk: DiskReport;
  children?: ReactNode;
}

export function DiskCard({ number, disk, children }: DiskCardProps) {
  const { t } = useTranslation();
  const { state, problem, name, serial, smart } = disk;
  const tone = DISK_TONES[state];
  return (
    <Card>
      <View accessible style={styles.heading}>
        <IconTile icon={HardDrive} tone={tone} size={44} />
        <View style={styles.words}>
          <View style={styles.titleLine}>
            <Text variant="heading">{t('settings.disk.name', { number })}</Text>
            <Badge tone={tone} icon={TONE_ICONS[tone]} label={t(`settings.disk.${state}`)} />
          </View>
          {name !== null && <Text tone="neutral">{serial ? `${name} · ${serial}` : name}</Text>}
        </View>
      </View>
      {problem && <Text tone={tone}>{t(`disks.problems.${problem}`)}</Text>}
      <Facts disk={disk} />
      {state !== 'failed' && !smart && <Text tone="neutral">{t('disks.noSmart')}</Text>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  words: { flex: 1, gap: spacing.hair },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.tight,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap' },
  fact: { minWidth: '45%', maxWidth: '100%', gap: spacing.hair },
});
