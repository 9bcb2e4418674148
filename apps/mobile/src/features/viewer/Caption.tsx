import { onPhoto, spacing } from '@hearthroll/design-tokens';
import { StyleSheet } from 'react-native';
import { Text, TIGHT_TEXT_SCALE } from '../../components';

/** Its start. The info panel has all of it. */
export function Caption({ text }: { text: string }) {
  return (
    <Text
      centered
      numberOfLines={2}
      maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      style={styles.caption}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.gutter, paddingTop: spacing.snug, color: onPhoto.text },
});
