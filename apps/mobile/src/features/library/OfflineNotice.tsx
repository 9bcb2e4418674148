import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components';
import { useAccountServices } from '../../services';

/** A shorter break is not worth a banner. */
const GRACE_MS = 2500;

export function OfflineNotice() {
  const { session, library } = useAccountServices();
  const isOffline = useStore(session.live, ({ connection }) => connection === 'offline');
  const outOfReach = useStore(library.state, (state) => state.outOfReach);
  return isOffline || outOfReach ? <LateNotice /> : null;
}

function LateNotice() {
  const { t } = useTranslation();
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), GRACE_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDue ? <Notice tone="neutral" icon={WifiOff} message={t('library.offline')} /> : null;
}
