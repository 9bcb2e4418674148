import type { DiskReport, Replacement, ReplaceRequest, SetupDisk } from '@hearthroll/contracts';
import { radii, spacing } from '@hearthroll/design-tokens';
import { compact, isEqual } from 'es-toolkit';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Plug from 'lucide-react-native/icons/plug';
import Search from 'lucide-react-native/icons/search';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, ChoiceRow, Dialog, Notice, Row, Section, Text } from '../../components';
import { makeStyles, useTheme } from '../../theme';
import { formatBytes } from '../../utils/format';

interface StepProps {
  index: number;
  title: string;
  message: string;
  children?: ReactNode;
}

function Step({ index, title, message, children }: StepProps) {
  const styles = useStyles();
  return (
    <View style={styles.step}>
      <View style={styles.heading}>
        <View aria-hidden style={styles.index}>
          <Text variant="row" maxFontSizeMultiplier={1} style={styles.digit}>
            {index}
          </Text>
        </View>
        <View style={styles.words}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text tone="neutral">{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const marksOf = (disk?: DiskReport) => compact([disk?.name, disk?.serial]).join(' · ') || undefined;
const nameOf = ({ name, sizeBytes }: SetupDisk) => `${name} · ${formatBytes(sizeBytes)}`;

interface ReplacementStepsProps {
  number: number;
  other: number;
  disks: DiskReport[];
  replacement: Replacement;
  onReplace: (request: ReplaceRequest) => void;
}

export function ReplacementSteps({
  number,
  other,
  disks,
  replacement,
  onReplace,
}: ReplacementStepsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { source, neededBytes, offers } = replacement;
  const [picked, setPicked] = useState<SetupDisk>();
  const [isAsking, setAsking] = useState(false);
  // A disk that has gone or changed since it was picked must be picked again.
  const chosen = offers.find(({ disk }) => isEqual(disk, picked))?.disk;
  const acceptsLoss = source === 'behind';
  const lossNotice = acceptsLoss && (
    <Notice tone="danger" message={t('disks.replace.sources.behind', { number, other })} />
  );

  return (
    <>
      {lossNotice}
      <Step index={1} title={t('disks.replace.unplug')} message={t('disks.replace.unplugNote')}>
        <Section>
          <Row
            icon={Unplug}
            tone="danger"
            title={t('disks.replace.takeOut', { number })}
            subtitle={marksOf(disks[number - 1])}
          />
          <Row
            icon={Plug}
            tone="success"
            title={t('disks.replace.leaveIn', { number: other })}
            subtitle={marksOf(disks[other - 1])}
          />
        </Section>
      </Step>
      <Step
        index={2}
        title={t('disks.replace.plugIn')}
        message={t('disks.replace.plugInNote', { size: formatBytes(neededBytes) })}
      />
      <Step
        index={3}
        title={t('disks.replace.choose')}
        message={t('disks.replace.chooseNote', { other })}
      >
        <Section>
          {offers.map(({ disk, isOld, isTooSmall }) => {
            const contents = isOld ? 'old' : disk.holds;
            return (
              <ChoiceRow
                key={disk.id}
                role="radio"
                icon={HardDrive}
                tone={contents === 'nothing' ? 'info' : 'warning'}
                title={nameOf(disk)}
                subtitle={t(`disks.replace.offers.${isTooSmall ? 'tooSmall' : contents}`)}
                disabled={isTooSmall}
                checked={disk === chosen}
                onPress={() => setPicked(disk)}
              />
            );
          })}
          {offers.every(({ isOld }) => isOld) && (
            <Row
              icon={Search}
              tone="neutral"
              title={t('disks.replace.looking')}
              trailing={<ActivityIndicator aria-hidden color={colors.button} />}
            />
          )}
        </Section>
      </Step>
      <Button label={t('disks.replace.use')} disabled={!chosen} onPress={() => setAsking(true)} />
      {chosen && (
        <Dialog
          visible={isAsking}
          destructive
          icon={HardDrive}
          title={t('disks.replace.eraseTitle')}
          message={t('disks.replace.eraseMessage', { disk: nameOf(chosen) })}
          confirm={{
            label: t('disks.replace.erase'),
            onPress: () => {
              setAsking(false);
              onReplace({ disk: chosen, acceptsLoss });
            },
          }}
          onCancel={() => setAsking(false)}
        >
          {lossNotice}
        </Dialog>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  step: { gap: spacing.gap, paddingBottom: spacing.tight },
  heading: { flexDirection: 'row', gap: spacing.gap },
  index: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.button,
  },
  digit: { color: colors.buttonLabel },
  words: { flex: 1, gap: spacing.tight, paddingTop: spacing.hair },
}));
