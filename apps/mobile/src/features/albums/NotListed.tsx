import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import { EmptyState, NotLoaded, Screen } from '../../components';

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
      {list.isSuccess ? (
        <EmptyState tone="neutral" {...gone} />
      ) : (
        <NotLoaded shape="tiles" queries={[list]} />
      )}
    </Screen>
  );
}
