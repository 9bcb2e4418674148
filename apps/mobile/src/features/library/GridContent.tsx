import type { TimelineItem } from '@hearthroll/client';
import { sortBy } from 'es-toolkit';
import { useLayoutEffect, type RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../components';
import { formatMonthTitle } from '../../utils/format';
import { DayHeading } from './DayHeading';
import { GRID_GUTTER, MAX_HEADING_SCALE } from './layout';
import type { Selection } from './selection';
import { Tile } from './Tile';
import type { Viewport } from './viewport';

interface GridContentProps {
  viewport: Viewport;
  selection: Selection;
  scrollView: RefObject<ScrollView | null>;
  onPress: (item: TimelineItem) => void;
}

/** As tall as the whole library, but holding only the headings and tiles near the screen. */
export function GridContent({ viewport, selection, scrollView, onPress }: GridContentProps) {
  const { layout, months, days, tiles, items, contentHeight, jump } = useStore(viewport.state);

  useLayoutEffect(() => {
    if (jump) scrollView.current?.scrollTo({ y: viewport.offset.getState(), animated: false });
  }, [jump, scrollView, viewport]);

  const pieces = [
    ...months.map(({ month, top, start }) => ({
      start,
      element: (
        <View key={month} style={[styles.month, { top, height: layout.monthHeight }]}>
          <Text
            role="heading"
            variant="section"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADING_SCALE}
            style={styles.monthTitle}
          >
            {formatMonthTitle(month)}
          </Text>
        </View>
      ),
    })),
    ...days.map(({ start, ...day }) => ({
      start,
      element: (
        <DayHeading
          key={day.day}
          {...day}
          height={layout.dayHeight}
          fontScale={layout.fontScale}
          selection={selection}
        />
      ),
    })),
    ...tiles.map(({ index, x, y }, position) => ({
      start: index,
      element: (
        <Tile
          key={items[position]?.key ?? index}
          item={items[position]}
          x={x}
          y={y}
          size={layout.tileSize}
          selection={selection}
          onPress={onPress}
        />
      ),
    })),
  ];

  // In reading order, for screen readers: each heading comes just before its first tile.
  return (
    <View style={{ height: contentHeight }}>
      {sortBy(pieces, ['start']).map(({ element }) => element)}
    </View>
  );
}

const styles = StyleSheet.create({
  month: { position: 'absolute', left: 0, right: 0, justifyContent: 'flex-end' },
  monthTitle: { paddingHorizontal: GRID_GUTTER },
});
