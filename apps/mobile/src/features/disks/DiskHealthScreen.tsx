import type { DiskHealth, DiskReport } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Notice,
  NotLoaded,
  Row,
  Screen,
  Section,
  showError,
  showToast,
} from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { formatTimeSpan } from '../../utils/format';
import { formatMoment } from '../progress/format-moment';
import { DiskCard } from './DiskCard';
import { DamageNotices } from './DiskNotices';
import { MirrorCard, WorkProgress } from './MirrorCard';
import { useDiskHealth, useDiskRequest } from './use-disks';

const needsReplacing = ({ problem }: DiskReport) => problem !== null && problem !== 'behind';

function OwnersButtons({ number, disk }: { number: number; disk: DiskReport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const look = useDiskRequest((disks) => disks.look());
  const tellIfStillFailed = ({ disks }: DiskHealth) => {
    if (disks[number - 1]?.state === 'failed') {
      showToast(t('disks.stillFailed', { number }), { tone: 'warning' });
    }
  };
  return (
    <View style={styles.buttons}>
      {disk.state === 'failed' && (
        <Button
          compact
          variant="secondary"
          label={t('disks.lookAgain')}
          busy={look.isPending}
          onPress={() =>
            look.mutate(undefined, { onSuccess: tellIfStillFailed, onError: showError })
          }
          style={styles.button}
        />
      )}
      <Button
        compact
        variant={needsReplacing(disk) ? 'primary' : 'plain'}
        label={t('disks.replace.title', { number })}
        onPress={() => navigation.navigate('ReplaceDisk', { number })}
        style={styles.button}
      />
    </View>
  );
}

function Checks({ health, asOfMs }: { health: DiskHealth; asOfMs: number }) {
  const { t } = useTranslation();
  const { lastCheck, nextCheckAt, work } = health;
  const secondsLeft = (Date.parse(nextCheckAt) - asOfMs) / 1000;
  return (
    <Section title={t('disks.check.title')} footer={t('disks.check.about')}>
      <Row
        icon={ListChecks}
        title={
          lastCheck
            ? t('disks.check.last', { when: formatMoment(Date.parse(lastCheck.endedAt)) })
            : t('disks.check.never')
        }
        subtitle={
          lastCheck
            ? t('disks.check.result', { count: lastCheck.fileCount, mended: lastCheck.mendedCount })
            : undefined
        }
      />
      {work?.kind === 'diskCheck' ? (
        <View style={styles.work}>
          <WorkProgress work={work} />
        </View>
      ) : (
        <Row
          icon={CalendarClock}
          title={
            secondsLeft > 0
              ? t('disks.check.next', { span: formatTimeSpan(secondsLeft) })
              : t('disks.check.waiting')
          }
        />
      )}
    </Section>
  );
}

export function DiskHealthScreen({ navigation }: RootScreenProps<'DiskHealth'>) {
  const { t } = useTranslation();
  const isOwner = useAccountServices().session.account.role === 'owner';
  const query = useDiskHealth();
  const check = useDiskRequest((disks) => disks.check());
  // An old "healthy" is not repeated once the device has stopped answering.
  const health = query.error ? undefined : query.data;

  return (
    <Screen title={t('disks.title')} onBack={() => navigation.goBack()}>
      {health ? (
        <>
          <MirrorCard health={health} />
          {health.isFull && (
            <Notice
              tone="warning"
              title={t('disks.space.fullTitle')}
              message={t('disks.space.fullMessage')}
              action={{
                label: t('deleted.title'),
                onPress: () => navigation.navigate('RecentlyDeleted'),
              }}
            />
          )}
          <DamageNotices />
          {!isOwner && health.disks.some(needsReplacing) && (
            <Notice message={t('disks.tellOwner')} />
          )}
          {health.disks.map((disk, index) => (
            <DiskCard key={index} number={index + 1} disk={disk}>
              {isOwner && <OwnersButtons number={index + 1} disk={disk} />}
            </DiskCard>
          ))}
          <Checks health={health} asOfMs={query.dataUpdatedAt} />
          {isOwner && !health.work && health.space && (
            <Button
              variant="secondary"
              label={t('disks.check.now')}
              busy={check.isPending}
              onPress={() => check.mutate(undefined, { onError: showError })}
            />
          )}
        </>
      ) : (
        <NotLoaded queries={[query]} words={{ failed: t('settings.disk.checkFailed') }} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.snug },
  button: { flexGrow: 1 },
  work: { padding: spacing.card },
});
