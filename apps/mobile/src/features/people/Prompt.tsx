import { radii, spacing } from '@hearthroll/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components';
import { makeStyles } from '../../theme';
import { Portrait } from './Portrait';

interface PromptProps {
  faceId: string | null;
  text: string;
  children?: ReactNode;
}

/** The face that a choice is about, beside what is asked. */
export function Prompt({ faceId, text, children }: PromptProps) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View style={styles.row}>
        <Portrait faceId={faceId} size={56} />
        <Text style={styles.words}>{text}</Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // A card's shadow would be cut off at the list's edges.
  box: {
    gap: spacing.gap,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  words: { flex: 1 },
}));
