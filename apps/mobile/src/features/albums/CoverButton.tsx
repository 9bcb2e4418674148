import type { Asset } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text, TIGHT_TEXT_SCALE } from '../../components';
import { touchStyles } from '../../theme';
import { Cover } from './Cover';

export interface Covered {
  cover: Asset | null;
  icon: LucideIcon;
  title: string;
  detail: string;
  onPress: () => void;
  /** Lies over the cover. */
  mark?: ReactNode;
}

interface CoverButtonProps extends Covered {
  /** A card has its words under the cover, and a row beside it. */
  shape: 'card' | 'row';
  disabled?: boolean;
}

export function CoverButton(props: CoverButtonProps) {
  const { cover, icon, title, detail, mark, shape, disabled, onPress } = props;
  const maxScale = shape === 'card' ? TIGHT_TEXT_SCALE : undefined;
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${detail}`}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles[shape],
        pressed && touchStyles.pressed,
        disabled && touchStyles.disabled,
      ]}
    >
      <View>
        <Cover asset={cover} icon={icon} large={shape === 'card'} />
        {mark}
      </View>
      <View style={shape === 'card' ? styles.under : styles.beside}>
        <Text variant="row" numberOfLines={2} maxFontSizeMultiplier={maxScale}>
          {title}
        </Text>
        <Text tone="neutral" numberOfLines={2} maxFontSizeMultiplier={maxScale}>
          {detail}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.snug },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.snug,
  },
  under: { paddingHorizontal: spacing.tight },
  beside: { flex: 1, gap: spacing.hair },
});
