import type { NearbyDevice } from '@hearthroll/client';
import { hasErrorCode, SETUP_ADVERTISED_UUIDS } from '@hearthroll/contracts';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import SearchX from 'lucide-react-native/icons/search-x';
import Server from 'lucide-react-native/icons/server';
import Signal from 'lucide-react-native/icons/signal';
import SignalHigh from 'lucide-react-native/icons/signal-high';
import SignalLow from 'lucide-react-native/icons/signal-low';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, EmptyState, Row, showError } from '../../components';
import { describeError } from '../../i18n';
import { usePlatform } from '../../services';
import { useTimedScan, type Scanner } from '../discovery/use-timed-scan';
import { Intro } from '../onboarding/Intro';
import { ScanCard } from './ScanCard';

const STRONG_DBM = -65;
const FAIR_DBM = -80;

function strengthOf(signalDbm: number) {
  if (signalDbm >= STRONG_DBM) return { level: 'strong', icon: Signal, tone: 'success' } as const;
  if (signalDbm >= FAIR_DBM) return { level: 'fair', icon: SignalHigh, tone: 'info' } as const;
  return { level: 'weak', icon: SignalLow, tone: 'warning' } as const;
}

interface ScanStepProps {
  wanted: keyof typeof SETUP_ADVERTISED_UUIDS;
  onChoose: (device: NearbyDevice) => void;
  children?: ReactNode;
}

export function ScanStep({ wanted, onChoose, children }: ScanStepProps) {
  const { t } = useTranslation();
  const { photos, radio } = usePlatform();
  const uuid = SETUP_ADVERTISED_UUIDS[wanted];
  const scanner = useMemo<Scanner<NearbyDevice>>(
    () => ({
      ready: () => radio.ready(),
      scan: (onFound, signal) => radio.scan(uuid, (found) => onFound(found.radioId, found), signal),
    }),
    [radio, uuid],
  );
  const { isScanning, devices, error, scanAgain } = useTimedScan(scanner);
  const count = devices.length;
  const isDenied = hasErrorCode(error, 'BLUETOOTH_DENIED');
  const fault = isDenied ? 'denied' : hasErrorCode(error, 'BLUETOOTH_OFF') ? 'off' : 'failed';
  const openSettings = {
    label: t('setup.scan.openSettings'),
    onPress: () => void photos.openSystemSettings().catch(showError),
  };

  const rows = devices.map((device) => {
    const { level, ...look } = strengthOf(device.signalDbm);
    return (
      <Row
        key={device.radioId}
        icon={Server}
        title={device.name}
        subtitle={t('setup.scan.choose')}
        trailing={<Badge label={t(`setup.scan.${level}`)} {...look} />}
        onPress={() => onChoose(device)}
      />
    );
  });
  const empty = error ? (
    <EmptyState
      icon={BluetoothOff}
      tone="warning"
      title={t(`setup.scan.${fault}`)}
      message={describeError(error)}
      action={isDenied ? openSettings : undefined}
    />
  ) : (
    <EmptyState
      icon={SearchX}
      title={t('setup.scan.none')}
      message={t(`setup.scan.${wanted}.none`)}
    />
  );

  return (
    <>
      <Intro title={t(`setup.scan.${wanted}.title`)} message={t(`setup.scan.${wanted}.message`)} />
      <ScanCard
        title={t('setup.scan.nearby')}
        status={
          isScanning
            ? { label: t('setup.scan.scanning'), tone: 'info', icon: BluetoothSearching }
            : {
                label: t('setup.scan.found', { number: count }),
                tone: count ? 'success' : 'neutral',
              }
        }
        isWaiting={isScanning && count === 0}
      >
        {count > 0 ? rows : empty}
      </ScanCard>
      {children}
      {!isScanning && (
        <Button label={t('setup.scan.again')} variant="secondary" onPress={scanAgain} />
      )}
    </>
  );
}
