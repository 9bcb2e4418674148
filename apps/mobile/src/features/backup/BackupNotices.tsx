import type { BackupStatus } from '@hearthroll/client';
import { spacing } from '@hearthroll/design-tokens';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '../../components';
import { useAccountServices } from '../../services';
import { AccessNotices } from './AccessNotices';
import { stateOf } from './backup-state';
import { KeepAwakeOffer } from './KeepAwakeOffer';

/** A round of this many items outlasts the time in which a phone's screen turns off. */
const LONG_BACKUP_COUNT = 100;

const lacksAccess = ({ access }: BackupStatus) => access.level !== 'full' || !access.keepsLocation;

const isWorthStayingAwake = (status: BackupStatus) =>
  status.settings.keepAwake === null &&
  stateOf(status) === 'sending' &&
  status.roundDoneCount + status.remainingCount >= LONG_BACKUP_COUNT;

/** The Library's cards for what backup needs from the person. With none, it takes no space. */
export function BackupNotices() {
  const { t } = useTranslation();
  const { backup } = useAccountServices();
  const showsAccess = useStore(backup.status, lacksAccess);
  const showsOffer = useStore(backup.status, isWorthStayingAwake);
  const inCloudCount = useStore(backup.status, (status) =>
    status.pauseReason ? 0 : status.inCloudCount,
  );
  if (!showsAccess && !showsOffer && inCloudCount === 0) return null;

  return (
    <View style={styles.notices}>
      <AccessNotices />
      {inCloudCount > 0 && (
        <Notice
          icon={CloudDownload}
          title={t('backup.inCloud.title', { count: inCloudCount })}
          message={t('backup.inCloud.message')}
          action={{ label: t('common.tryAgain'), onPress: () => backup.retry() }}
        />
      )}
      {showsOffer && <KeepAwakeOffer />}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.snug } });
