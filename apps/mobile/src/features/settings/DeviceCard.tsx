import type { DiskState } from '@hearthroll/contracts';
import { radii, spacing } from '@hearthroll/design-tokens';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge, Card, Text } from '../../components';
import { DeviceHeading } from '../../components/DeviceHeading';
import { useAccountServices } from '../../services';
import { makeStyles, useTheme } from '../../theme';
import { DISK_TONES } from '../disks/verdict';

const CONNECTION_LOOKS = {
  connecting: { tone: 'neutral', icon: RefreshCw },
  online: { tone: 'success', icon: Wifi },
  offline: { tone: 'warning', icon: WifiOff },
} as const;

const READING_TONES = { ...DISK_TONES, checking: 'neutral', unknown: 'neutral' } as const;

export type DiskReading = DiskState | 'checking' | 'unknown';

export function DeviceCard({ disks }: { disks: DiskReading[] }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const { device, account, live } = useAccountServices().session;
  const connection = useStore(live, (state) => state.connection);

  return (
    <Card variant="hero">
      <DeviceHeading device={device}>
        <Badge {...CONNECTION_LOOKS[connection]} label={t(`settings.connection.${connection}`)} />
      </DeviceHeading>
      <View style={styles.disks}>
        {disks.map((disk, index) => (
          <Card key={index} accessible variant="inset" style={styles.disk}>
            <HardDrive size={20} color={tones[READING_TONES[disk]].ink} />
            <View style={styles.words}>
              <Text variant="label" tone="neutral">
                {t('settings.disk.name', { number: index + 1 })}
              </Text>
              <Text variant="row">{t(`settings.disk.${disk}`)}</Text>
            </View>
          </Card>
        ))}
      </View>
      <View accessible style={styles.account}>
        <View aria-hidden style={styles.avatar}>
          <Text variant="heading" maxFontSizeMultiplier={1} style={styles.initial}>
            {account.username.charAt(0).toUpperCase()}
          </Text>
        </View>
        <View style={styles.words}>
          <Text variant="row">{account.username}</Text>
          <Text tone="neutral">{t(`settings.role.${account.role}`)}</Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  disks: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.snug },
  disk: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    gap: spacing.snug,
    padding: spacing.gap,
  },
  words: { flexShrink: 1 },
  account: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.button,
  },
  initial: { color: colors.buttonLabel },
}));
