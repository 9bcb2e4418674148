import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading } from '../../components';
import { describeError } from '../../i18n';

/** Fills a screen until the device has answered, or says why it has not. */
export function Unanswered({ query }: { query: { error: Error | null; refetch(): unknown } }) {
  const { t } = useTranslation();
  if (!query.error) return <Loading />;
  return (
    <EmptyState
      icon={WifiOff}
      tone="warning"
      title={t('settings.disk.checkFailed')}
      message={describeError(query.error)}
      action={{ label: t('common.tryAgain'), onPress: () => void query.refetch() }}
    />
  );
}
