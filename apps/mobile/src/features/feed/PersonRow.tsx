import { sizes, spacing } from '@hearthroll/design-tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import { Text } from '../../components';
import { makeStyles, useTheme } from '../../theme';
import { Avatar } from './Avatar';

interface PersonRowProps {
  friendId: string;
  name: string;
  detail: string;
  onPress: () => void;
}

export function PersonRow({ friendId, name, detail, onPress }: PersonRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Avatar name={name} friendId={friendId} size={36} />
      <View style={styles.words}>
        <Text variant="row">{name}</Text>
        <Text tone="neutral" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      <ChevronRight size={18} color={colors.inputOutline} />
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pressed: { backgroundColor: colors.inset },
  words: { flex: 1, paddingVertical: spacing.gap },
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
  },
}));
