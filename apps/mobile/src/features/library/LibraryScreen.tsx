import type { TimelineItem } from '@hearthroll/client';
import { sizes, spacing } from '@hearthroll/design-tokens';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Screen, useTabBarInset } from '../../components';
import { useAccountServices } from '../../services';
import { AwayBanner, useIsAway } from '../backup/AwayBanner';
import { BackupNotices } from '../backup/BackupNotices';
import { BackupStatusLine } from '../backup/BackupStatusLine';
import { useSelectionHeader } from '../grid/SelectButton';
import { DiskNotices } from '../disks/DiskNotices';
import { OnThisDay } from '../rediscover/OnThisDay';
import { RestartNotice } from '../route/RestartNotice';
import { GridControls } from './GridControls';
import { GRID_GUTTER } from './layout';
import { NoPhotos } from './NoPhotos';
import { OfflineNotice } from './OfflineNotice';
import { PhotoGrid } from './PhotoGrid';
import { createSelection } from './selection';
import { SelectionBar } from './SelectionBar';
import { useViewport } from './use-viewport';
import { useZoom } from './use-zoom';

/** The status line alone. */
const USUAL_HEADER_POINTS = spacing.tight + sizes.touchTarget;

export function LibraryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { library } = useAccountServices();
  const isAway = useIsAway();
  const selection = useMemo(() => createSelection(library), [library]);
  const hasItems = useStore(library.state, ({ count }) => count > 0);
  const isSelecting = useStore(selection.state, ({ isActive }) => isActive);
  const selectionHeader = useSelectionHeader(selection);
  // The selection bar may carry a note above its buttons.
  const bottomInset = useTabBarInset() + (isSelecting ? sizes.touchTarget : spacing.gap);
  const viewport = useViewport({ headerHeight: USUAL_HEADER_POINTS, bottomInset });
  const zoom = useZoom(viewport);

  const open = useCallback(
    ({ key }: TimelineItem) => navigation.navigate('Viewer', { itemKey: key }),
    [navigation],
  );

  const header = (
    <View style={styles.header}>
      <BackupStatusLine />
      {isAway && <AwayBanner />}
      <RestartNotice />
      <DiskNotices />
      <BackupNotices />
      {hasItems && <OfflineNotice />}
      {hasItems && <OnThisDay isSelecting={isSelecting} />}
    </View>
  );

  return (
    <Screen
      scroll={false}
      title={t('common.tabs.Library')}
      actions={
        hasItems && <GridControls viewport={viewport} onZoom={zoom} onSelect={selection.begin} />
      }
      {...selectionHeader}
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

const styles = StyleSheet.create({
  header: { gap: spacing.snug, paddingHorizontal: GRID_GUTTER, paddingTop: spacing.tight },
  blank: { flexGrow: 1 },
});
