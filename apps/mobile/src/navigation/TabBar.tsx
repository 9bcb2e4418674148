import { radii, spacing } from '@hearthroll/design-tokens';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TAB_BAR_HEIGHT, TAB_BAR_PADDING, Text, useTabBarOffset } from '../components';
import { makeStyles, touchStyles, useTheme } from '../theme';

/** The floating pill. A screen hides it with the option `tabBarStyle: { display: 'none' }`. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const { tones } = useTheme();
  const styles = useStyles();
  const bottom = useTabBarOffset();
  const tabs = state.routes.map((route) => ({ route, options: descriptors[route.key]?.options }));
  const requested = tabs[state.index]?.options?.tabBarStyle as StyleProp<ViewStyle>;
  if (StyleSheet.flatten(requested)?.display === 'none') return null;

  return (
    <View style={[styles.place, { bottom }]}>
      <View role="tablist" style={styles.bar}>
        {tabs.map(({ route, options }, index) => {
          const focused = index === state.index;
          const tone = focused ? 'info' : 'neutral';
          const open = () => {
            const press = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!focused && !press.defaultPrevented) navigation.navigate(route.name, route.params);
          };
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={options?.tabBarAccessibilityLabel ?? options?.title}
              aria-selected={focused}
              onPress={open}
              style={({ pressed }) => [
                styles.tab,
                focused && styles.focused,
                pressed && touchStyles.pressed,
              ]}
            >
              {options?.tabBarIcon?.({ focused, color: tones[tone].ink, size: 22 })}
              <Text variant="tab" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
                {options?.title}
              </Text>
              {options?.tabBarBadge !== undefined && (
                <View style={styles.badge}>
                  <Text variant="tab" maxFontSizeMultiplier={1} style={styles.badgeLabel}>
                    {options.tabBarBadge}
                  </Text>
                </View>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ scheme, colors, shadows }) => ({
  place: {
    position: 'absolute',
    left: spacing.card,
    right: spacing.card,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 480,
    height: TAB_BAR_HEIGHT,
    padding: TAB_BAR_PADDING - 1,
    borderWidth: 1,
    borderRadius: radii.tabBar,
    borderColor: colors.glassBorder,
    backgroundColor: colors.page,
    boxShadow: shadows.tabBar,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.hair,
    borderRadius: radii.tab,
  },
  badge: {
    position: 'absolute',
    top: spacing.hair,
    left: '56%',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.tight,
    paddingVertical: spacing.hair,
    borderRadius: radii.pill,
    backgroundColor: colors.button,
  },
  badgeLabel: { color: colors.buttonLabel },
  focused: {
    backgroundColor: scheme === 'dark' ? colors.inset : colors.card,
    boxShadow: shadows.row,
  },
}));
