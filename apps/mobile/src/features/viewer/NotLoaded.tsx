import { onPhoto } from '@hearthroll/design-tokens';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAccountServices } from '../../services';
import { StageNote } from './StageNote';

/** A page in a part of the timeline that this phone does not have yet. */
export function NotLoaded() {
  const { t } = useTranslation();
  const { library } = useAccountServices();
  const outOfReach = useStore(library.state, (state) => state.outOfReach);

  return outOfReach ? (
    <StageNote
      icon={WifiOff}
      title={t('errors.DEVICE_UNREACHABLE')}
      message={t('viewer.notLoaded')}
      action={{ label: t('common.tryAgain'), onPress: () => void library.refresh() }}
    />
  ) : (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={onPhoto.text}
      style={StyleSheet.absoluteFill}
    />
  );
}
