import { spacing } from '@hearthroll/design-tokens';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../components';
import { touchStyles } from '../../theme';
import { formatDate } from '../../utils/format';
import { CHECK_CIRCLE_SIZE, CheckCircle } from './CheckCircle';
import { dayHeading } from './labels';
import { MAX_HEADING_SCALE, type Point } from './layout';
import type { Selection } from './selection';

const CHECK_GAP = 6;

interface DayHeadingProps extends Point {
  day: string;
  count: number;
  width: number;
  height: number;
  fontScale: number;
  selection: Selection;
}

/** A heading, which becomes the checkbox for its whole day while selecting. */
export const DayHeading = memo(function DayHeading(props: DayHeadingProps) {
  const { day, count, x, y, width, height, fontScale, selection } = props;
  const { t } = useTranslation();
  const chosenCount = useStore(selection.state, ({ isActive, countByDay }) =>
    isActive ? (countByDay[day] ?? 0) : null,
  );
  const frame = { left: x, top: y, width, height };
  const room = width - (chosenCount === null ? 0 : spacing.tight + CHECK_CIRCLE_SIZE + CHECK_GAP);
  const title = (
    <Text variant="row" tone="neutral" numberOfLines={1} maxFontSizeMultiplier={MAX_HEADING_SCALE}>
      {dayHeading(day, room / Math.min(fontScale, MAX_HEADING_SCALE), t)}
    </Text>
  );

  if (chosenCount === null) {
    return (
      <View accessible role="heading" aria-label={formatDate(day)} style={[styles.heading, frame]}>
        {title}
      </View>
    );
  }
  const isWhole = chosenCount >= count;
  return (
    <Pressable
      role="checkbox"
      aria-label={t('library.selectDay', { date: formatDate(day) })}
      aria-checked={isWhole || (chosenCount > 0 && 'mixed')}
      onPress={() => void selection.toggleDay(day)}
      style={({ pressed }) => [styles.heading, styles.box, frame, pressed && touchStyles.pressed]}
    >
      <CheckCircle checked={isWhole} />
      {title}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  heading: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.snug,
  },
  box: { gap: CHECK_GAP, paddingLeft: spacing.tight },
});
