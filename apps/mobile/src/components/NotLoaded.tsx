import { hasErrorCode } from '@hearthroll/contracts';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { describeError, i18n } from '../i18n';
import { useAccountServices } from '../services/context';
import { EmptyState } from './EmptyState';
import { Skeleton, type SkeletonShape } from './Skeleton';

/** In place of the general words. */
export interface TroubleWords {
  offline?: string;
  failed?: string;
}

/** Why something did not load. */
export function describeTrouble(error: unknown, words: TroubleWords = {}, isOffline = false) {
  const { offline = i18n.t('common.offline'), failed = i18n.t('common.loadFailed') } = words;
  return isOffline || hasErrorCode(error, 'DEVICE_UNREACHABLE')
    ? { icon: WifiOff, title: i18n.t('errors.DEVICE_UNREACHABLE'), message: offline }
    : { icon: CircleAlert, title: failed, message: describeError(error) };
}

export interface AwaitedQuery {
  error: Error | null;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

interface NotLoadedProps {
  queries: AwaitedQuery[];
  shape?: SkeletonShape;
  words?: TroubleWords;
}

/** Stands in for whatever needs the device's answers, or says why they have not come. */
export function NotLoaded({ queries, shape = 'rows', words }: NotLoadedProps) {
  const { t } = useTranslation();
  const { session } = useAccountServices();
  const error = queries.find((query) => query.error && !query.isFetching)?.error;
  if (!error) return <Skeleton shape={shape} />;

  function tryAgain() {
    session.reconnect();
    for (const query of queries) void query.refetch();
  }
  return (
    <EmptyState
      tone="warning"
      {...describeTrouble(error, words)}
      action={{ label: t('common.tryAgain'), onPress: tryAgain }}
    />
  );
}
