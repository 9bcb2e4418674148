import { spacing } from '@hearthroll/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme';
import { Button, type Action } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

/** Fills the space where there is nothing to show, or where loading failed. */
export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.space}>
      <IconTile icon={icon} tone={tone} size={72} />
      <View style={styles.words}>
        <Text role="heading" variant="dialog" centered>
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="neutral" centered>
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} compact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  space: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    padding: spacing.section,
  },
  words: { gap: spacing.snug, width: '100%', maxWidth: 320 },
  action: { minWidth: 128 },
});
