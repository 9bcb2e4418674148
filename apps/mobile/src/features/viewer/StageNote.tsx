import { onPhoto, radii, spacing } from '@hearthroll/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Button, Text, type Action } from '../../components';

/** The stage cannot scroll, so what is written on it grows only this far. */
export const MAX_TEXT_SCALE = 1.4;

interface StageNoteProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: Action;
}

/** Words in the middle of the stage, in place of a picture or over a poster. */
export function StageNote({ icon: Icon, title, message, action }: StageNoteProps) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.middle]}>
      <View style={styles.card}>
        <Icon size={32} strokeWidth={1.6} color={onPhoto.textSecondary} />
        <View accessible style={styles.words}>
          <Text
            variant="dialog"
            centered
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <Text centered maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.message}>
            {message}
          </Text>
        </View>
        {action && <Button {...action} compact />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center', padding: spacing.section },
  card: {
    alignItems: 'center',
    gap: spacing.gap,
    maxWidth: 320,
    padding: spacing.gutter,
    borderRadius: radii.dialog,
    backgroundColor: onPhoto.shade,
  },
  words: { gap: spacing.tight, alignSelf: 'stretch' },
  title: { color: onPhoto.text },
  message: { color: onPhoto.textSecondary },
});
