import type { TimelineItem } from '@hearthroll/client';
import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';
import { makeStyles } from '../../theme';
import { GridContent } from './GridContent';
import type { Point } from './layout';
import { Scrubber } from './Scrubber';
import type { Selection } from './selection';
import { createSweeper } from './sweeper';
import { useGridGestures } from './use-grid-gestures';
import type { Viewport } from './viewport';

interface PhotoGridProps {
  viewport: Viewport;
  selection: Selection;
  /** Scrolls away with the photos. */
  header: ReactNode;
  onOpen: (item: TimelineItem) => void;
  onZoom: (wantedTileSize: number, focus: Point) => void;
}

export function PhotoGrid({ viewport, selection, header, onOpen, onZoom }: PhotoGridProps) {
  const styles = useStyles();
  const isScrolled = useStore(viewport.offset, (offset) => offset >= 1);
  const scrollView = useRef<ScrollView>(null);
  const sweeper = useMemo(() => createSweeper(viewport, selection), [viewport, selection]);
  const isSelecting = useStore(selection.state, ({ isActive }) => isActive);
  const { gestures, scrolling, pinchStyle } = useGridGestures({
    viewport,
    sweeper,
    isSelecting,
    onZoom,
  });
  useEffect(() => sweeper.end, [sweeper]);
  // A leap, since gliding to the top would load every month on the way.
  useScrollToTop(
    useMemo(() => ({ current: { scrollToTop: () => viewport.scrollTo(0) } }), [viewport]),
  );

  const press = useCallback(
    (item: TimelineItem) => {
      if (sweeper.holdsTouch()) return;
      if (selection.state.getState().isActive) selection.toggle(item);
      else onOpen(item);
    },
    [sweeper, selection, onOpen],
  );

  // A screen that is out of sight may be measured as having no size.
  const measureGrid = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) viewport.reshape({ width: layout.width, height: layout.height });
  };
  const measureHeader = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) viewport.reshape({ headerHeight: layout.height });
  };

  return (
    <View style={styles.clip} onLayout={measureGrid}>
      <GestureDetector gesture={gestures} touchAction="pan-y">
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, pinchStyle]}>
            <GestureDetector gesture={scrolling} touchAction="pan-y">
              <ScrollView
                ref={scrollView}
                testID="photo-grid"
                showsVerticalScrollIndicator={false}
                scrollEventThrottle={16}
                onScroll={({ nativeEvent }) => viewport.scrolled(nativeEvent.contentOffset.y)}
              >
                <View style={styles.header} onLayout={measureHeader}>
                  {header}
                </View>
                <GridContent
                  viewport={viewport}
                  selection={selection}
                  scrollView={scrollView}
                  onPress={press}
                />
              </ScrollView>
            </GestureDetector>
          </Animated.View>
        </View>
      </GestureDetector>
      {isScrolled && <View style={styles.edge} />}
      <Scrubber viewport={viewport} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  clip: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  edge: { position: 'absolute', width: '100%', height: 1, backgroundColor: colors.divider },
}));
