import { radii, sizes, spacing } from '@hearthroll/design-tokens';
import { Pressable, View } from 'react-native';
import { Text, TIGHT_TEXT_SCALE } from '../../components';
import { makeStyles, touchStyles } from '../../theme';

interface SegmentsProps<Option> {
  options: readonly Option[];
  value: Option;
  labelOf: (option: Option) => string;
  onChange: (option: Option) => void;
}

/** A choice among a few views of one list. */
export function Segments<Option extends string>({
  options,
  value,
  labelOf,
  onChange,
}: SegmentsProps<Option>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={({ pressed }) => [
            styles.segment,
            option === value && styles.chosen,
            pressed && touchStyles.pressed,
          ]}
        >
          <Text
            variant="row"
            tone={option === value ? 'info' : 'neutral'}
            centered
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
          >
            {labelOf(option)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.hair,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.inset,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.tight,
    borderRadius: radii.tile,
  },
  chosen: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
}));
