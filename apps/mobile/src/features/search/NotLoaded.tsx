import { hasErrorCode } from '@hearthroll/contracts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading } from '../../components';
import { describeError } from '../../i18n';
import { useAccountServices } from '../../services';

interface NotLoadedProps {
  query: { error: Error | null; refetch(): Promise<unknown> };
  /** In place of those about searching. */
  words?: { offline: string; failed: string };
}

export function NotLoaded({ query, words: given }: NotLoadedProps) {
  const { t } = useTranslation();
  const { session } = useAccountServices();
  if (!query.error) return <Loading />;
  const words = hasErrorCode(query.error, 'DEVICE_UNREACHABLE')
    ? {
        icon: WifiOff,
        title: t('errors.DEVICE_UNREACHABLE'),
        message: given?.offline ?? t('search.offline'),
      }
    : {
        icon: CircleAlert,
        title: given?.failed ?? t('search.failed'),
        message: describeError(query.error),
      };
  function tryAgain() {
    session.reconnect();
    void query.refetch();
  }
  return (
    <EmptyState
      tone="warning"
      {...words}
      action={{ label: t('common.tryAgain'), onPress: tryAgain }}
    />
  );
}
