import type { Asset } from '@hearthroll/contracts';
import { onPhoto, palettes, radii, spacing } from '@hearthroll/design-tokens';
import { compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import { useId } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Text } from '../../components';
import { makeStyles, touchStyles, useTheme } from '../../theme';
import { CoverPicture } from '../albums/Cover';

/** A card keeps its width, so its words grow only this much. */
const MAX_TEXT_SCALE = 1.3;
/** Offsets and opacities. Behind the words, white text has a contrast of 4.5 on a white photo. */
const SHADE = [
  [0, 0],
  [0.12, 0.09],
  [0.3, 0.4],
  [0.42, 0.55],
  [1, 0.68],
] as const;

interface PhotoCardProps {
  cover: Asset | null;
  /** Wider than a thumbnail has the pixels for. */
  large?: boolean;
  /** For a cover with words of its own, which would show behind the card's. */
  blurred?: boolean;
  icon?: LucideIcon;
  title: string;
  detail: string | undefined;
  disabled?: boolean;
  style: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** A cover with its words written over it, or on a plain tint where there is none. */
export function PhotoCard(props: PhotoCardProps) {
  const { cover, large, blurred, icon: Icon, title, detail, disabled, style, onPress } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const { text, textSecondary } = cover ? { ...onPhoto, textSecondary: onPhoto.text } : colors;
  return (
    <Pressable
      role="button"
      aria-label={compact([title, detail]).join(', ')}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.card,
        style,
        pressed && touchStyles.pressed,
        disabled && touchStyles.disabled,
      ]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <CoverPicture asset={cover} large={large} blurred={blurred} />
        {cover && blurred && <View style={styles.wash} />}
      </View>
      {Icon && (
        <View style={[styles.icon, cover && styles.iconOnPhoto]}>
          <Icon size={16} color={cover ? onPhoto.text : colors.link} />
        </View>
      )}
      <View style={styles.words}>
        {cover && !blurred && <Shade />}
        <Text variant="row" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={{ color: text }}>
          {title}
        </Text>
        <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={{ color: textSecondary }}>
          {detail ?? ' '}
        </Text>
      </View>
    </Pressable>
  );
}

/** Holds a card's place until it is known what it shows. */
export function BlankCard({ style }: Pick<PhotoCardProps, 'style'>) {
  return <View style={[useStyles().card, style]} />;
}

function Shade() {
  const id = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            {SHADE.map(([offset, opacity]) => (
              <Stop key={offset} offset={offset} stopColor={onPhoto.stage} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  card: {
    justifyContent: 'flex-end',
    paddingTop: spacing.card,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: tones.info.tint,
  },
  // Under the shade, a blurred white page would be a grey smear.
  wash: { flex: 1, backgroundColor: palettes.light.link, opacity: 0.9 },
  icon: {
    position: 'absolute',
    top: spacing.snug,
    left: spacing.snug,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  iconOnPhoto: { backgroundColor: onPhoto.shade },
  words: {
    paddingTop: spacing.section,
    paddingBottom: spacing.snug,
    paddingHorizontal: spacing.gap,
  },
}));
