import { hasErrorCode } from '@hearthroll/contracts';
import { useMutation } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import Server from 'lucide-react-native/icons/server';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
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
  const opening = useMutation({ mutationFn: ({ addresses }: Sighting) => onOpen(addresses) });
  const count = devices.length;
  const rescan = {
    label: t('discovery.scanAgain'),
    onPress() {
      opening.reset();
      scanAgain();
    },
  };

  const rows = devices.map((device) => (
    <Row
      key={device.id}
      icon={Server}
      title={device.name}
      subtitle={device.addresses[0]}
      trailing={
        opening.isPending && opening.variables.id === device.id ? (
          <ActivityIndicator aria-label={t('discovery.address.looking')} color={colors.link} />
        ) : undefined
      }
      disabled={opening.isPending}
      onPress={() => opening.mutate(device)}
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
      {opening.isError && (
        <Notice
          tone="danger"
          message={
            hasErrorCode(opening.error, 'DEVICE_UNREACHABLE')
              ? t('discovery.silent', { name: opening.variables.name })
              : describeError(opening.error)
          }
        />
      )}
    </>
  );
}
