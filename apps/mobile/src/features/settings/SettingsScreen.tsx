import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { version } from '../../../package.json';
import { Notice, Screen, Section, Text } from '../../components';
import { describeError } from '../../i18n';
import { useAccountServices } from '../../services';
import { AccountSection } from '../account/AccountSection';
import { DiagnosticsRow } from '../diagnostics/DiagnosticsScreen';
import { DiskHealthRow } from '../disks/DiskHealthRow';
import { DeleteDataRow, FamilyRow } from '../family/SettingsRows';
import { UnlessRemoved } from '../family/UnlessRemoved';
import { LicencesRow } from '../licences/LicencesScreen';
import { RouteRow } from '../route/WayRow';
import { ChangeWifiRow } from '../setup/ChangeWifiScreen';
import { RestoreDeviceRow } from '../setup/RestoreDeviceScreen';
import { UpdateRow } from '../update/UpdateRow';
import { VisionSection } from '../vision/VisionSection';
import { BackupSection } from './BackupSection';
import { DeviceCard } from './DeviceCard';
import { DiskWarning } from './DiskWarning';
import { LanguageRow } from './LanguageRow';
import { SignOutRow } from './SignOutRow';
import { useHomeDevice } from './use-home-device';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { session } = useAccountServices();
  const isOffline = useStore(session.live, (live) => live.connection === 'offline');
  const { data: device, error, refetch } = useHomeDevice();
  // An old "healthy" is not repeated, but an old warning stands until the device withdraws it.
  const isOutOfTouch = isOffline || error !== null;

  return (
    <Screen title={t('common.tabs.Settings')}>
      <DeviceCard
        disks={
          isOutOfTouch ? ['unknown', 'unknown'] : (device?.diskStates ?? ['checking', 'checking'])
        }
      />
      {device && <DiskWarning disks={device.diskStates} />}
      {isOffline && (
        <UnlessRemoved>
          <Notice
            tone="warning"
            icon={WifiOff}
            title={t('errors.DEVICE_UNREACHABLE')}
            message={t('settings.offline')}
          />
        </UnlessRemoved>
      )}
      {error && !isOffline && (
        <Notice
          tone="warning"
          title={t('settings.disk.checkFailed')}
          message={describeError(error)}
          action={{ label: t('common.tryAgain'), onPress: () => void refetch() }}
        />
      )}
      <BackupSection />
      <VisionSection />
      <Section title={t('settings.sections.device')}>
        {session.account.role === 'owner' && <FamilyRow />}
        <RouteRow />
        {session.account.role === 'owner' && <ChangeWifiRow />}
        {session.account.role === 'owner' && <RestoreDeviceRow />}
        <DiskHealthRow />
        <UpdateRow />
      </Section>
      <AccountSection />
      <Section title={t('settings.sections.phone')}>
        <LanguageRow />
        <DiagnosticsRow />
        <LicencesRow />
        <SignOutRow />
      </Section>
      <Section>
        <DeleteDataRow />
      </Section>
      <View>
        <Text tone="neutral" centered selectable>
          {t('settings.versions.app', { version })}
        </Text>
        {device && (
          <Text tone="neutral" centered selectable>
            {t('settings.versions.device', { version: device.serverVersion })}
          </Text>
        )}
      </View>
    </Screen>
  );
}
