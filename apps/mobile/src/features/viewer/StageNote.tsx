import { onPhoto, radii, spacing } from '@hearthroll/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Button, Text, TIGHT_TEXT_SCALE, type Action } from '../../components';

interface StageNoteProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: Action;
  /** At the foot of the stage, so that a poster stays in view. */
  low?: boolean;
}

/** Words on the stage, in place of a picture or over a poster. */
export function StageNote({ icon: Icon, title, message, action, low }: StageNoteProps) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.middle, low && styles.low]}>
      <View style={styles.card}>
        {!low && <Icon size={32} strokeWidth={1.6} color={onPhoto.textSecondary} />}
        <View accessible style={styles.words}>
          <Text
            variant="heading"
            centered
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <Text centered maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.message}>
            {message}
          </Text>
        </View>
        {action && <Button {...action} variant="secondary" compact tight />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center', padding: spacing.gap },
  low: { justifyContent: 'flex-end' },
  card: {
    alignItems: 'center',
    gap: spacing.gap,
    maxWidth: 340,
    padding: spacing.card,
    borderRadius: radii.dialog,
    backgroundColor: onPhoto.shade,
  },
  words: { gap: spacing.tight, alignSelf: 'stretch' },
  title: { color: onPhoto.text },
  message: { color: onPhoto.textSecondary },
});
