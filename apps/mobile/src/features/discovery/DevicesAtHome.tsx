import { hasErrorCode } from '@hearthroll/contracts';
import SearchX from 'lucide-react-native/icons/search-x';
import Server from 'lucide-react-native/icons/server';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button, EmptyState, Notice, Row, showError } from '../../components';
import { describeError } from '../../i18n';
import { usePlatform } from '../../services';
import { useTheme } from '../../theme';
import { ScanCard } from '../setup/ScanCard';
import { useDiscovery, type Sighting } from './use-discovery';

interface DevicesAtHomeProps {
  onOpen: (addresses: string[]) => Promise<void>;
  onUseCode: () => void;
}

export function DevicesAtHome({ onOpen, onUseCode }: DevicesAtHomeProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { photos } = usePlatform();
  const { devices, isScanning, isDenied, isOffWifi, error, scanAgain } = useDiscovery();
  const [openingId, setOpeningId] = useState<string>();
  const [failure, setFailure] = useState<string>();
  const count = devices.length;
  const rescan = {
    label: t('discovery.scanAgain'),
    onPress() {
      setFailure(undefined);
      scanAgain();
    },
  };

  async function open({ id, name, addresses }: Sighting) {
    setOpeningId(id);
    setFailure(undefined);
    await onOpen(addresses).catch((fault) => {
      const isSilent = hasErrorCode(fault, 'DEVICE_UNREACHABLE');
      setFailure(isSilent ? t('discovery.silent', { name }) : describeError(fault));
    });
    setOpeningId(undefined);
  }

  const rows = devices.map((device) => (
    <Row
      key={device.id}
      icon={Server}
      title={device.name}
      subtitle={device.addresses[0]}
      trailing={
        openingId === device.id ? (
          <ActivityIndicator aria-label={t('discovery.address.looking')} color={colors.link} />
        ) : undefined
      }
      disabled={openingId !== undefined}
      onPress={() => void open(device)}
    />
  ));

  const denied = isDenied && {
    icon: ShieldOff,
    tone: 'warning' as const,
    title: t('discovery.denied.title'),
    message: describeError(error),
    action: {
      label: t('discovery.denied.action'),
      onPress: () => void photos.openSystemSettings().catch(showError),
    },
  };
  const offWifi = isOffWifi && {
    icon: WifiOff,
    title: t('discovery.offWifi.title'),
    message: t('discovery.offWifi.message'),
    action: { label: t('discovery.offWifi.action'), onPress: onUseCode },
  };
  const timedOut = {
    icon: SearchX,
    title: t('discovery.timedOut.title'),
    message: t('discovery.timedOut.message'),
    action: rescan,
  };

  return (
    <>
      <ScanCard
        title={t('discovery.atHome')}
        status={
          isScanning
            ? { label: t('discovery.scanning'), tone: 'info', icon: Wifi }
            : {
                label: t('discovery.found', { number: count }),
                tone: count ? 'success' : 'neutral',
              }
        }
        isWaiting={isScanning && count === 0}
      >
        {count > 0 ? rows : <EmptyState {...(denied || offWifi || timedOut)} />}
        {count > 0 && <Button {...rescan} variant="plain" compact />}
      </ScanCard>
      {failure !== undefined && <Notice tone="danger" message={failure} />}
    </>
  );
}
