import type { TimelineItem } from '@hearthroll/client';
import type { Asset } from '@hearthroll/contracts';
import { sizes, spacing } from '@hearthroll/design-tokens';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  describeTrouble,
  EmptyState,
  List,
  Loading,
  Notice,
  Skeleton,
  TAB_BAR_HEIGHT,
  useTabBarInset,
  type TroubleWords,
} from '../../components';
import { useAccountServices } from '../../services';
import type { ListActions } from '../actions/asset-action';
import { GRID_GUTTER } from '../library/layout';
import { SelectionBar } from '../library/SelectionBar';
import { Tile } from '../library/Tile';
import { itemOf } from './asset-list';
import type { PagedAssets } from './use-paged-assets';

const LEAST_COLUMNS = 3;
const TILE_POINTS = 124;
const EDGE = spacing.hair / 2;

interface AssetGridProps extends ListActions {
  assets: PagedAssets;
  /** Shown once it is known that there are none. */
  empty: ReactNode;
  /** Scrolls away with the photos. It is mounted anew when the first arrives, so it holds no field. */
  header?: ReactNode;
  /** Drawn over the tile. */
  tileMark?: (asset: Asset) => ReactNode;
  /** For tiles that do something other than open and select. `size` includes the gap. */
  renderTile?: (asset: Asset, size: number) => ReactElement;
  words?: TroubleWords;
}

/** A list of assets as square tiles, with its loading and failed states. It fills a `Screen`. */
export function AssetGrid(props: AssetGridProps) {
  const { t } = useTranslation();
  const { empty, header, extraAction, singleAction, tileMark, renderTile, words } = props;
  const { query, assets, list, selection, view, loadMore } = props.assets;
  const { session } = useAccountServices();
  const isOffline = useStore(session.live, ({ connection }) => connection === 'offline');
  const isSelecting = useStore(selection.state, ({ isActive }) => isActive);
  const paddingBottom = useTabBarInset() + (isSelecting ? TAB_BAR_HEIGHT + sizes.touchTarget : 0);

  const [width, setWidth] = useState(0);
  const columns = Math.max(LEAST_COLUMNS, Math.floor(width / TILE_POINTS));
  const size = width / columns;

  // The list tells of its end only once, which may be while earlier pages are being fetched again.
  const [countAtEnd, setCountAtEnd] = useState<number>();
  const isAtEnd = countAtEnd === assets.length;
  useEffect(() => (isAtEnd ? loadMore() : undefined), [isAtEnd, loadMore]);

  useEffect(
    () => list.actions.setState({ extraAction, singleAction }),
    [list, extraAction, singleAction],
  );

  const press = useCallback(
    (item: TimelineItem) =>
      selection.state.getState().isActive ? selection.toggle(item) : view(item.key),
    [selection, view],
  );
  const renderItem = ({ item: asset }: { item: Asset }) =>
    renderTile?.(asset, size) ?? (
      <View style={{ height: size }}>
        <Tile
          item={itemOf(asset)}
          x={EDGE}
          y={EDGE}
          size={size - 2 * EDGE}
          selection={selection}
          selectsOnHold
          onPress={press}
        />
        {tileMark && !isSelecting && <View style={styles.mark}>{tileMark(asset)}</View>}
      </View>
    );

  const { error } = query;
  const tryAgain = {
    label: t('common.tryAgain'),
    onPress() {
      session.reconnect();
      void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
    },
  };
  const offline = assets.length > 0 ? t('library.savedOnly') : undefined;
  const trouble = (isOffline || error) && describeTrouble(error, { offline, ...words }, isOffline);
  const notice = trouble && <Notice tone="warning" {...trouble} action={tryAgain} />;

  return (
    <>
      <View
        style={styles.grid}
        // A screen that is out of sight may be measured as having no size.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        {assets.length === 0 ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.blank, { paddingBottom }]}
          >
            <View style={styles.header}>{header}</View>
            {trouble ? (
              <EmptyState tone="warning" {...trouble} action={tryAgain} />
            ) : query.isPending ? (
              <Skeleton shape="tiles" />
            ) : (
              empty
            )}
          </ScrollView>
        ) : (
          width > 0 && (
            <List
              testID="asset-grid"
              data={assets}
              numColumns={columns}
              keyExtractor={({ id }) => id}
              renderItem={renderItem}
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ disabled: true }}
              showsVerticalScrollIndicator={false}
              contentContainerStyle={{ paddingBottom }}
              onEndReachedThreshold={2}
              onEndReached={() => setCountAtEnd(assets.length)}
              ListHeaderComponent={
                <View style={styles.header}>
                  {header}
                  {!query.isFetchNextPageError && notice}
                </View>
              }
              ListFooterComponent={
                <View style={styles.footer}>
                  {query.isFetchingNextPage ? <Loading /> : query.isFetchNextPageError && notice}
                </View>
              }
            />
          )
        )}
      </View>
      <SelectionBar selection={selection} extraAction={extraAction} singleAction={singleAction} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: GRID_GUTTER },
  mark: { position: 'absolute', inset: EDGE, pointerEvents: 'none' },
  blank: { flexGrow: 1 },
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  footer: { paddingVertical: spacing.snug },
});
