import { radii, sizes } from '@hearthroll/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { Pressable } from 'react-native';
import { Text, type Action } from '../../components';
import { makeStyles, touchStyles, useTheme } from '../../theme';

interface ChipProps extends Action {
  icon?: LucideIcon;
  /** Given for a chip that is switched on and off. */
  chosen?: boolean;
}

export function Chip({ label, icon: Icon, chosen, onPress }: ChipProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Pressable
      role={chosen === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={chosen}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        chosen && styles.chosen,
        pressed && touchStyles.pressed,
      ]}
    >
      {Icon && <Icon size={16} color={chosen ? colors.buttonLabel : colors.link} />}
      <Text variant="row" numberOfLines={1} style={[styles.label, chosen && styles.chosenLabel]}>
        {label}
      </Text>
      {chosen && <X size={16} color={colors.buttonLabel} />}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    maxWidth: 280,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.button, backgroundColor: colors.button },
  label: { flexShrink: 1 },
  chosenLabel: { color: colors.buttonLabel },
}));
