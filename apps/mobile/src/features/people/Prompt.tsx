import { spacing } from '@hearthroll/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../components';
import { Portrait } from './Portrait';

interface PromptProps {
  faceId: string | null;
  text: string;
  children?: ReactNode;
}

/** The face that a choice is about, beside what is asked. */
export function Prompt({ faceId, text, children }: PromptProps) {
  return (
    <Card>
      <View style={styles.row}>
        <Portrait faceId={faceId} size={56} />
        <Text style={styles.words}>{text}</Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  words: { flex: 1 },
});
