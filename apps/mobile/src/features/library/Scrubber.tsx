import { radii, sizes, spacing } from '@hearthroll/design-tokens';
import { clamp, debounce } from 'es-toolkit';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';
import { Text } from '../../components';
import { makeStyles, useTheme } from '../../theme';
import { formatMonthTitle } from '../../utils/format';
import { lastAbove } from './layout';
import { MonthPicker } from './MonthPicker';
import { heightAtRail, railFractionAt, railStops, yearMarks } from './rail';
import type { Viewport } from './viewport';

/** A library shorter than this many screens is quicker to scroll. */
const MIN_SCREENS = 2.5;
const REST_MS = 1500;
const YEAR_MARK_HEIGHT = 24;
const THUMB_SIZE = sizes.touchTarget;

export function Scrubber({ viewport }: { viewport: Viewport }) {
  const isLong = useStore(viewport.state, (view) => view.contentHeight > MIN_SCREENS * view.height);
  return isLong ? <Rail viewport={viewport} /> : null;
}

/** Drag the thumb through the months, tap it for a list of them, or step it by screen reader. */
function Rail({ viewport }: { viewport: Viewport }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const layout = useStore(viewport.state, (view) => view.layout);
  const travel = useStore(viewport.state, (view) => view.visibleHeight - THUMB_SIZE);
  const stops = useMemo(() => railStops(layout), [layout]);
  // A scroll view rounds its offset, so it may rest a hair above the month that it was sent to.
  const scrolledTo = useStore(viewport.offset, (offset) => lastAbove(layout.months, offset + 1));
  const [draggedTo, setDraggedTo] = useState<number | null>(null);
  const [isPicking, setPicking] = useState(false);
  const isDragging = draggedTo !== null;
  const month = stops[draggedTo ?? scrolledTo]?.month;
  const monthTitle = month && formatMonthTitle(month);

  const fraction = useSharedValue(0);
  // Not a shared value: on a phone one reads as before until the UI thread has taken the change.
  const [grabbedAt] = useState(() => createStore(() => 0));
  const awake = useSharedValue(0);

  useEffect(() => {
    if (isDragging) return awake.set(withTiming(1));
    const place = () => fraction.set(railFractionAt(layout, stops, viewport.offset.getState()));
    const rest = debounce(() => awake.set(withTiming(0)), REST_MS);
    place();
    rest();
    const unsubscribe = viewport.offset.subscribe((offset) => {
      place();
      awake.set(offset > layout.headerHeight ? 1 : 0);
      rest();
    });
    return () => {
      rest.cancel();
      unsubscribe();
    };
  }, [viewport, layout, stops, isDragging, fraction, awake]);

  const gesture = useMemo(() => {
    const follow = ({ translationY }: { translationY: number }) => {
      const reached = clamp(grabbedAt.getState() + translationY / travel, 0, 1);
      fraction.set(reached);
      setDraggedTo(lastAbove(stops, reached));
      viewport.scrollTo(heightAtRail(layout, stops, reached));
    };
    const drag = Gesture.Pan()
      .runOnJS(true)
      .minDistance(spacing.tight)
      .onStart(() => {
        grabbedAt.setState(fraction.get());
        viewport.setScrubbing(true);
      })
      .onUpdate(follow)
      .onEnd((event) => {
        follow(event);
        setDraggedTo(null);
        viewport.setScrubbing(false);
      });
    const tap = Gesture.Tap()
      .runOnJS(true)
      .onStart(() => setPicking(true));
    return Gesture.Race(drag, tap);
  }, [viewport, layout, stops, travel, fraction, grabbedAt]);

  const act = ({ nativeEvent: { actionName } }: AccessibilityActionEvent) => {
    if (actionName === 'activate') return setPicking(true);
    const next = layout.months[scrolledTo + (actionName === 'increment' ? -1 : 1)];
    if (next) viewport.scrollTo(next.top);
  };

  const placed = useAnimatedStyle(() => ({ transform: [{ translateY: fraction.get() * travel }] }));
  const woken = useAnimatedStyle(() => ({ opacity: awake.get() }));

  return (
    <View style={styles.rail}>
      {isDragging &&
        yearMarks(stops, (YEAR_MARK_HEIGHT + spacing.tight) / travel).map(({ year, top }) => (
          <View key={year} aria-hidden style={[styles.float, styles.year, { top: top * travel }]}>
            <Text variant="label" tone="neutral" maxFontSizeMultiplier={1.3}>
              {year}
            </Text>
          </View>
        ))}
      <Animated.View aria-hidden style={[styles.caption, placed, woken]}>
        <View style={[styles.float, styles.bubble, isDragging && styles.clearOfFinger]}>
          <Text variant={isDragging ? 'heading' : 'row'}>{monthTitle}</Text>
        </View>
      </Animated.View>
      <Animated.View style={[styles.carriage, placed]}>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="slider"
            aria-label={t('library.goToMonth')}
            aria-valuetext={monthTitle}
            accessibilityActions={[
              { name: 'increment' },
              { name: 'decrement' },
              { name: 'activate' },
            ]}
            onAccessibilityAction={act}
            style={styles.thumb}
          >
            <View style={styles.notch} />
            <Animated.View style={[styles.float, styles.grip, woken]}>
              <ChevronsUpDown size={18} color={colors.link} />
            </Animated.View>
          </View>
        </GestureDetector>
      </Animated.View>
      <MonthPicker
        visible={isPicking}
        months={layout.months}
        onClose={() => setPicking(false)}
        onPick={({ top }) => {
          setPicking(false);
          viewport.scrollTo(top);
        }}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  rail: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  carriage: { position: 'absolute', right: 0 },
  caption: {
    position: 'absolute',
    left: 0,
    right: THUMB_SIZE,
    minHeight: THUMB_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  float: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.row,
    pointerEvents: 'none',
  },
  year: {
    position: 'absolute',
    right: THUMB_SIZE,
    height: YEAR_MARK_HEIGHT,
    marginTop: (THUMB_SIZE - YEAR_MARK_HEIGHT) / 2,
    paddingHorizontal: spacing.snug,
  },
  bubble: { paddingHorizontal: spacing.card, paddingVertical: spacing.snug },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  clearOfFinger: { marginRight: 56 },
  notch: {
    width: 4,
    height: 32,
    marginRight: spacing.snug,
    borderRadius: radii.pill,
    backgroundColor: colors.inputOutline,
  },
  grip: { position: 'absolute', right: spacing.tight, width: 32, height: THUMB_SIZE },
}));
