import { spacing } from '@hearthroll/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { IconTile, Text } from '../../components';

interface IntroProps {
  icon?: LucideIcon;
  title: string;
  message: string;
}

export function Intro({ icon, title, message }: IntroProps) {
  return (
    <View style={styles.intro}>
      {icon && <IconTile icon={icon} size={56} />}
      <View style={styles.words}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="lead" tone="neutral">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.card, paddingTop: spacing.snug },
  words: { gap: spacing.snug },
});
