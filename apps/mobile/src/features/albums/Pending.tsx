import { hasErrorCode } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, Screen } from '../../components';
import { describeError } from '../../i18n';
import { useAccountServices } from '../../services';

/** Stands in for whatever needs these lists, until they are there. */
export function Pending({ queries }: { queries: UseQueryResult[] }) {
  const { t } = useTranslation();
  const { session } = useAccountServices();
  const error = queries.find((query) => query.error && !query.isFetching)?.error;
  if (!error) return <Loading />;

  function tryAgain() {
    session.reconnect();
    for (const query of queries) void query.refetch();
  }
  const trouble = hasErrorCode(error, 'DEVICE_UNREACHABLE')
    ? { icon: WifiOff, title: t('errors.DEVICE_UNREACHABLE'), message: t('albums.offline') }
    : { icon: CircleAlert, title: t('albums.loadFailed'), message: describeError(error) };
  return (
    <EmptyState
      tone="warning"
      {...trouble}
      action={{ label: t('common.tryAgain'), onPress: tryAgain }}
    />
  );
}

interface NotListedProps {
  list: UseQueryResult;
  icon: LucideIcon;
  title: string;
  message: string;
}

/** The screen of an album or folder that its list lacks: because it has gone, or has not loaded. */
export function NotListed({ list, ...gone }: NotListedProps) {
  const navigation = useNavigation();
  return (
    <Screen title="" onBack={navigation.goBack}>
      {list.isSuccess ? <EmptyState tone="neutral" {...gone} /> : <Pending queries={[list]} />}
    </Screen>
  );
}
