import House from 'lucide-react-native/icons/house';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components';
import { useAccountServices } from '../../services';
import { AWAY_GRACE_MS } from './backup-state';

/** True once `isSo` has held for a moment, and false as soon as it stops. */
export function useLasting(isSo: boolean): boolean {
  const [hasLasted, setLasted] = useState(false);
  if (hasLasted && !isSo) setLasted(false);
  useEffect(() => {
    if (!isSo) return;
    const timer = setTimeout(() => setLasted(true), AWAY_GRACE_MS);
    return () => clearTimeout(timer);
  }, [isSo]);
  return hasLasted;
}

export function AwayBanner() {
  const { t } = useTranslation();
  const { backup } = useAccountServices();
  const isAway = useLasting(useStore(backup.status, (status) => status.isAwayFromHome));
  if (!isAway) return null;
  return <Notice icon={House} title={t('route.away.title')} message={t('route.away.message')} />;
}
