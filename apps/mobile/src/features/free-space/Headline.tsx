import { spacing } from '@hearthroll/design-tokens';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, IconTile, Text } from '../../components';

interface HeadlineProps extends Pick<ComponentProps<typeof IconTile>, 'icon' | 'tone'> {
  title: string;
  subtitle: string;
  children?: ReactNode;
}

/** The card that leads each step. */
export function Headline({ icon, tone, title, subtitle, children }: HeadlineProps) {
  return (
    <Card variant="hero">
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={44} />
        <View accessible style={styles.words}>
          <Text variant="section">{title}</Text>
          <Text tone="neutral">{subtitle}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  words: { flex: 1 },
});
