import type { TimelineItem } from '@hearthroll/client';
import { sizes, spacing } from '@hearthroll/design-tokens';
import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useLayoutEffect, useMemo, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState, IconButton, Loading, Screen, useTabBarInset } from '../../components';
import type { TabScreenProps } from '../../navigation/routes';
import { useAccountServices } from '../../services';
import { useAndroidBack } from '../actions/use-android-back';
import { AwayBanner, useIsAway } from '../backup/AwayBanner';
import { BackupNotices } from '../backup/BackupNotices';
import { BackupStatusLine } from '../backup/BackupStatusLine';
import { RestartNotice } from '../route/RestartNotice';
import { GridControls } from './GridControls';
import { GRID_GUTTER } from './layout';
import { OfflineNotice } from './OfflineNotice';
import { PhotoGrid } from './PhotoGrid';
import { createSelection } from './selection';
import { SelectionBar } from './SelectionBar';
import { useZoom } from './use-zoom';
import { createViewport } from './viewport';

/** The status line alone. Assumed until it is measured, so that the grid does not jump then. */
const USUAL_HEADER_POINTS = spacing.tight + sizes.touchTarget;

export function LibraryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<TabScreenProps<'Library'>['navigation']>();
  const { library } = useAccountServices();
  const isAway = useIsAway();
  const viewport = useMemo(
    () =>
      createViewport(library, { ...Dimensions.get('window'), headerHeight: USUAL_HEADER_POINTS }),
    [library],
  );
  const selection = useMemo(() => createSelection(library), [library]);
  const hasItems = useStore(library.state, ({ count }) => count > 0);
  const isSelecting = useStore(selection.state, ({ isActive }) => isActive);
  const chosenCount = useStore(selection.state, ({ chosen }) => chosen.size);
  // The selection bar may carry a note above its buttons.
  const bottomInset = useTabBarInset() + (isSelecting ? sizes.touchTarget : spacing.gap);
  const { fontScale } = useWindowDimensions();
  const zoom = useZoom(viewport);

  useLayoutEffect(
    () => viewport.reshape({ bottomInset, fontScale }),
    [viewport, bottomInset, fontScale],
  );
  useEffect(() => void library.refresh(), [library]);
  useFocusEffect(useCallback(() => viewport.follow(), [viewport]));

  useEffect(() => {
    navigation.setOptions({ tabBarStyle: isSelecting ? { display: 'none' } : undefined });
    return isSelecting ? selection.follow() : undefined;
  }, [navigation, selection, isSelecting]);

  useAndroidBack(useIsFocused() && isSelecting ? selection.end : undefined);

  const open = useCallback(
    ({ key }: TimelineItem) => navigation.navigate('Viewer', { itemKey: key }),
    [navigation],
  );

  const header = (
    <View style={styles.header}>
      <BackupStatusLine />
      {isAway && <AwayBanner />}
      <RestartNotice />
      <BackupNotices />
      {hasItems && <OfflineNotice />}
    </View>
  );

  return (
    <Screen
      scroll={false}
      title={isSelecting ? t('library.selected', { count: chosenCount }) : t('common.tabs.Library')}
      actions={
        isSelecting ? (
          <IconButton icon={X} label={t('library.stopSelecting')} onPress={selection.end} />
        ) : (
          hasItems && <GridControls viewport={viewport} onZoom={zoom} onSelect={selection.begin} />
        )
      }
    >
      {hasItems ? (
        <PhotoGrid
          viewport={viewport}
          selection={selection}
          header={header}
          onOpen={open}
          onZoom={zoom}
        />
      ) : (
        <ScrollView contentContainerStyle={[styles.blank, { paddingBottom: bottomInset }]}>
          {header}
          <NoPhotos />
        </ScrollView>
      )}
      <SelectionBar selection={selection} />
    </Screen>
  );
}

function NoPhotos() {
  const { t } = useTranslation();
  const { library, session } = useAccountServices();
  const phase = useStore(library.state, (state) => state.phase);
  const [isRetrying, startRetry] = useTransition();

  if (phase === 'loading' || isRetrying) return <Loading label={t('library.loading')} />;
  if (phase === 'ready') {
    return <EmptyState icon={Images} title={t('library.empty')} message={t('library.emptyHint')} />;
  }
  const retry = () => {
    session.reconnect();
    startRetry(() => library.refresh());
  };
  return (
    <EmptyState
      icon={WifiOff}
      tone="warning"
      title={t('library.unavailable')}
      message={t('library.unavailableHint')}
      action={{ label: t('common.tryAgain'), onPress: retry }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.snug, paddingHorizontal: GRID_GUTTER, paddingTop: spacing.tight },
  blank: { flexGrow: 1 },
});
