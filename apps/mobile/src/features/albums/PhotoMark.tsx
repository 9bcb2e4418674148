import { onPhoto, radii, spacing } from '@hearthroll/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';

interface PhotoMarkProps {
  icon?: LucideIcon;
  label?: string;
  spokenLabel?: string;
  edge?: 'top' | 'bottom';
  /** From the picture's corner. */
  inset?: number;
}

/** A small pill in a left corner of a picture. */
export function PhotoMark({
  icon: Icon,
  label,
  spokenLabel,
  edge = 'top',
  inset = spacing.tight,
}: PhotoMarkProps) {
  return (
    <View
      accessible={label !== undefined}
      aria-label={spokenLabel}
      style={[styles.mark, { [edge]: inset, left: inset }]}
    >
      {Icon && <Icon size={14} strokeWidth={2.2} color={onPhoto.text} />}
      {label !== undefined && (
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.label}>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    maxWidth: '70%',
    minHeight: 22,
    paddingHorizontal: 7,
    borderRadius: radii.pill,
    backgroundColor: onPhoto.shade,
  },
  label: { flexShrink: 1, color: onPhoto.text },
});
