import { spacing } from '@hearthroll/design-tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { List, NotLoaded, useTabBarInset, type AwaitedQuery } from '../../components';
import type { PagedList } from './queries';

const LEAST_COLUMNS = 3;
const COLUMN_POINTS = 116;

interface PortraitGridProps<Item extends { id: string }> {
  list: PagedList<Item>;
  without?: string;
  header?: ReactNode;
  empty: ReactNode;
  render: (item: Item, width: number, index: number) => ReactNode;
}

export function PeopleNotLoaded({ query }: { query: AwaitedQuery }) {
  const { t } = useTranslation();
  return (
    <NotLoaded
      shape="faces"
      queries={[query]}
      words={{ offline: t('people.offline'), failed: t('people.failed') }}
    />
  );
}

/** People or faces, page after page, with their loading and failed states. */
export function PortraitGrid<Item extends { id: string }>(props: PortraitGridProps<Item>) {
  const { list, without, empty, render } = props;
  const paddingBottom = useTabBarInset();
  const [width, setWidth] = useState(0);
  const columns = Math.max(LEAST_COLUMNS, Math.floor(width / COLUMN_POINTS));
  const items = list.data?.filter(({ id }) => id !== without);
  const header = <View style={styles.header}>{props.header}</View>;
  const notLoaded = (
    <View style={styles.notLoaded}>
      <PeopleNotLoaded query={list} />
    </View>
  );

  // The list tells of its end only once, which may be while earlier pages are being fetched again.
  const [countAtEnd, setCountAtEnd] = useState(-1);
  const wantsMore =
    countAtEnd === items?.length && list.hasNextPage && !list.isFetching && !list.isError;
  const { fetchNextPage } = list;
  useEffect(() => void (wantsMore && fetchNextPage()), [wantsMore, fetchNextPage]);

  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {items?.length ? (
        width > 0 && (
          <List
            data={items}
            numColumns={columns}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <View style={styles.cell}>{render(item, width / columns - spacing.gap, index)}</View>
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={{ paddingBottom }}
            onEndReached={() => setCountAtEnd(items.length)}
            ListHeaderComponent={header}
            ListFooterComponent={list.hasNextPage ? notLoaded : null}
          />
        )
      ) : (
        <ScrollView contentContainerStyle={[styles.blank, { paddingBottom }]}>
          {header}
          {items ? empty : notLoaded}
        </ScrollView>
      )}
    </View>
  );
}

const EDGE = spacing.gap / 2;

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: spacing.gutter - EDGE },
  header: { paddingHorizontal: EDGE, paddingBottom: spacing.card },
  cell: { alignItems: 'center', paddingBottom: spacing.card },
  blank: { flexGrow: 1 },
  notLoaded: { flexGrow: 1, paddingHorizontal: EDGE },
});
