import { sizes, spacing } from '@hearthroll/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';

export const PICTURE_SIZE = 44;

interface WorkRowProps {
  picture: ReactNode;
  title: string;
  children?: ReactNode;
}

/** A row with room under its title for a bar, or for a reason and a button. */
export function WorkRow({ picture, title, children }: WorkRowProps) {
  return (
    <View style={styles.row}>
      {picture}
      <View style={styles.body}>
        <Text variant="row" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.gap,
    minHeight: sizes.row,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
  },
  body: { flex: 1, justifyContent: 'center', gap: spacing.tight },
});
