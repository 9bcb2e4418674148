import { typeScale, type TypeRole } from '@hearthroll/design-tokens';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, type Tone } from '../theme';

/** Text that is large already grows less, so that its words still fit on a line. */
const MAX_SCALE: Partial<Record<TypeRole, number>> = { title: 1.5, section: 1.7, tab: 1.3 };

/** For words in a place that can neither grow nor scroll. */
export const TIGHT_TEXT_SCALE = 1.4;

interface TextProps extends NativeTextProps {
  variant?: TypeRole;
  /** `neutral` is the secondary text colour. */
  tone?: Tone;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  centered,
  style,
  maxFontSizeMultiplier = MAX_SCALE[variant],
  ...rest
}: TextProps) {
  const { colors, tones } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      // A browser has no such limit, so it is given as data.
      {...{ dataSet: { maxScale: maxFontSizeMultiplier } }}
      style={[
        typeScale[variant],
        // Unlike a phone, a browser would make a row as wide as its longest word.
        { color: tone ? tones[tone].ink : colors.text, minWidth: 0 },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
