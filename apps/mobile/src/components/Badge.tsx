import { radii, spacing } from '@hearthroll/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme, type Tone } from '../theme';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon: Icon }: BadgeProps) {
  const { ink, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {Icon && <Icon size={13} strokeWidth={2.4} color={ink} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.tight,
    paddingHorizontal: 10,
    paddingVertical: spacing.tight,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
