import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loading } from '../../components';
import { describeError } from '../../i18n';
import type { useMembers } from './use-family';

/** Stands in for whatever needs the list of members, until that is there. */
export function MembersPending({ members }: { members: ReturnType<typeof useMembers> }) {
  const { t } = useTranslation();
  if (!members.error || members.isFetching) return <Loading />;
  return (
    <EmptyState
      icon={WifiOff}
      tone="warning"
      title={t('family.loadFailed')}
      message={describeError(members.error)}
      action={{ label: t('common.tryAgain'), onPress: () => void members.refetch() }}
    />
  );
}
