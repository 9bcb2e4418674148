import { sizes, spacing } from '@hearthroll/design-tokens';
import { Children, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Text, type Action } from '../../components';

/** A row that scrolls sideways, from one edge of the screen to the other. */
export function Strip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.items}
    >
      {children}
    </ScrollView>
  );
}

interface ShelfProps {
  title: string;
  action?: Action & { spokenLabel: string };
  wraps?: boolean;
  children: ReactNode;
}

/** Tiles or chips under a heading. With none, it is not there at all. */
export function Shelf({ title, action, wraps, children }: ShelfProps) {
  if (Children.count(children) === 0) return null;
  return (
    <View role="group" aria-label={title}>
      <View style={styles.header}>
        <Text role="heading" variant="dialog" style={styles.title}>
          {title}
        </Text>
        {action && <Button {...action} variant="plain" compact tight />}
      </View>
      {wraps ? (
        <View style={[styles.items, styles.wrapped]}>{children}</View>
      ) : (
        <Strip>{children}</Strip>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.gutter - spacing.card,
  },
  title: { flex: 1 },
  strip: { flexGrow: 0, flexShrink: 0 },
  items: { gap: spacing.snug, paddingHorizontal: spacing.gutter },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
});
