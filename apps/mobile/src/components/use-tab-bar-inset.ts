import { sizes, spacing } from '@hearthroll/design-tokens';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_PADDING = 6;
export const TAB_BAR_HEIGHT = sizes.tab + 2 * TAB_BAR_PADDING;

/** How far above the screen's lower edge the tab bar floats. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.card);
}

/** How much of the screen's lower end is covered: by the tab bar, or by the home bar alone. */
export function useTabBarInset(): number {
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const offset = useTabBarOffset();
  const { bottom } = useSafeAreaInsets();
  return inTabs ? offset + TAB_BAR_HEIGHT : bottom;
}
