import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components';
import { useAccountServices } from '../../services';
import { useLasting } from './use-lasting';

/** Called above any list that is laid out anew, which would begin the wait again. */
export function useIsAway(): boolean {
  const { backup } = useAccountServices();
  return useLasting(useStore(backup.status, (status) => status.isAwayFromHome));
}

export function AwayBanner() {
  const { t } = useTranslation();
  return <Notice icon={House} title={t('route.away.title')} message={t('route.away.message')} />;
}
