import Images from 'lucide-react-native/icons/images';
import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { describeTrouble, EmptyState, Skeleton } from '../../components';
import { useAccountServices } from '../../services';
import { GRID_GUTTER } from './layout';

export function NoPhotos() {
  const { t } = useTranslation();
  const { library, session } = useAccountServices();
  const phase = useStore(library.state, (state) => state.phase);
  const isOutOfReach = useStore(session.live, (live) => live.connection !== 'online');
  const [isRetrying, startRetry] = useTransition();

  if (phase === 'loading' || isRetrying) {
    return (
      <View style={styles.grid}>
        <Skeleton shape="tiles" label={t('library.loading')} />
      </View>
    );
  }
  if (phase === 'ready') {
    return <EmptyState icon={Images} title={t('library.empty')} message={t('library.emptyHint')} />;
  }
  const retry = () => {
    session.reconnect();
    startRetry(() => library.refresh());
  };
  const words = { offline: t('library.unavailableHint') };
  return (
    <EmptyState
      tone="warning"
      {...describeTrouble({ code: 'INTERNAL' }, words, isOutOfReach)}
      title={t('library.unavailable')}
      action={{ label: t('common.tryAgain'), onPress: retry }}
    />
  );
}

const styles = StyleSheet.create({ grid: { padding: GRID_GUTTER } });
