import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components';
import { useAccountServices } from '../../services';
import { useLasting } from '../backup/use-lasting';
import { UnlessRemoved } from '../family/UnlessRemoved';

export function OfflineNotice() {
  const { t } = useTranslation();
  const { session, library, backup } = useAccountServices();
  const isOffline = useStore(session.live, ({ connection }) => connection === 'offline');
  const outOfReach = useStore(library.state, (state) => state.outOfReach);
  // These two have notices of their own.
  const isAway = useStore(backup.status, (status) => status.isAwayFromHome);
  const isLocked = useStore(session.routes.state, (state) => state.isLocked);
  const isDue = useLasting((isOffline || outOfReach) && !isAway && !isLocked);
  return isDue ? (
    <UnlessRemoved>
      <Notice tone="neutral" icon={WifiOff} message={t('library.offline')} />
    </UnlessRemoved>
  ) : null;
}
