import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components';
import { useAccountServices } from '../../services';
import { useLasting } from './use-lasting';

export function AwayBanner() {
  const { t } = useTranslation();
  const { backup } = useAccountServices();
  const isAway = useLasting(useStore(backup.status, (status) => status.isAwayFromHome));
  if (!isAway) return null;
  return <Notice icon={House} title={t('route.away.title')} message={t('route.away.message')} />;
}
