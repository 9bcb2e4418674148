import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, Notice, Screen, Section, Skeleton, Text } from '../../components';
import { describeError } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { RestartNotice } from './RestartNotice';
import { RouteForm } from './RouteForm';
import { WayRow } from './WayRow';

export function ConnectionRouteScreen({ navigation, route }: RootScreenProps<'ConnectionRoute'>) {
  const { t } = useTranslation();
  const { routes } = useAccountServices().session;
  const isLocked = useStore(routes.state, (state) => state.isLocked);
  const status = useQuery({
    queryKey: ['route'],
    queryFn: () => routes.status(),
    enabled: !isLocked,
  });
  const isFirstRun = route.params?.isFirstRun;
  const leave = () => navigation.goBack();
  const next = isFirstRun && <Button label={t('route.continue')} onPress={leave} />;

  return (
    <Screen
      title={t('route.title')}
      onBack={isFirstRun ? undefined : leave}
      footer={!status.data && next}
    >
      <Section footer={t('route.homeWins')}>
        <WayRow title={t('route.thisPhone')} />
      </Section>
      <RestartNotice />
      {status.data && (
        <RouteForm status={status.data} onChanged={() => status.refetch()} next={next} />
      )}
      {status.isLoading && <Skeleton shape="rows" />}
      {status.isLoadingError && !isLocked && (
        <Notice
          tone="warning"
          title={t('route.notLoaded')}
          message={describeError(status.error)}
          action={{ label: t('common.tryAgain'), onPress: () => void status.refetch() }}
        />
      )}
      <Text tone="neutral">{t('route.firebase')}</Text>
    </Screen>
  );
}
