import { spacing } from '@hearthroll/design-tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTabBarInset } from './use-tab-bar-inset';

/** Takes the place of a screen's own list while it has none, and scrolls under large text. */
export function Blank({ children }: { children: ReactNode }) {
  const paddingBottom = useTabBarInset() + spacing.gutter;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.snug },
});
