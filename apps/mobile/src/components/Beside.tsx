import { spacing } from '@hearthroll/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const LEAST_POINTS = 100;

/** Fills a row with `children`, and puts `end` under them where it would leave them no room. */
export function Beside({ end, children }: { end: ReactNode; children: ReactNode }) {
  return (
    <View style={styles.line}>
      <View style={styles.start}>{children}</View>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.gap,
    rowGap: spacing.snug,
  },
  start: { flexGrow: 1, flexBasis: LEAST_POINTS, gap: spacing.hair },
});
