import { radii, sizes, spacing } from '@hearthroll/design-tokens';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Text, TIGHT_TEXT_SCALE } from '../../components';
import { makeStyles, touchStyles } from '../../theme';

const NAMED = ['free', 'original', 'square'] as const;
const SHAPES = [...NAMED, '16:9', '3:2', '7:5', '4:3', '5:4'] as const;
export type Shape = (typeof SHAPES)[number];

/** Its long edge over its short one. */
export function proportionOf(shape: Exclude<Shape, 'free'>, pictureRatio: number): number {
  if (shape === 'original') return Math.max(pictureRatio, 1 / pictureRatio);
  const [long = 1, short = 1] = shape === 'square' ? [] : shape.split(':').map(Number);
  return long / short;
}

interface ShapeChipsProps {
  chosen: Shape;
  isTall: boolean;
  onChoose: (shape: Shape) => void;
}

export function ShapeChips({ chosen, isTall, onChoose }: ShapeChipsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  function labelOf(shape: Shape): string {
    const name = NAMED.find((each) => each === shape);
    if (name) return t(`editor.crop.shape.${name}`);
    return isTall ? shape.split(':').reverse().join(':') : shape;
  }

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('editor.crop.shapes')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {SHAPES.map((shape) => (
        <Pressable
          key={shape}
          role="radio"
          aria-checked={shape === chosen}
          onPress={() => onChoose(shape)}
          style={({ pressed }) => [styles.target, pressed && touchStyles.pressed]}
        >
          <View style={[styles.chip, shape === chosen && styles.chosen]}>
            <Text
              variant="row"
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              style={shape === chosen && styles.chosenLabel}
            >
              {labelOf(shape)}
            </Text>
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { flexGrow: 0 },
  chips: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.snug,
    paddingHorizontal: spacing.card,
  },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: spacing.snug,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.text },
  chosenLabel: { color: colors.page },
}));
