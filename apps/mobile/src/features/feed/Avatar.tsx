import { radii } from '@hearthroll/design-tokens';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { useTheme, type Tone } from '../../theme';

const TONES: Tone[] = ['success', 'warning', 'danger'];

interface AvatarProps {
  name: string;
  /** It picks the colour. One's own avatar has none, and is blue. */
  friendId?: string;
  size?: number;
}

export function Avatar({ name, friendId, size = 40 }: AvatarProps) {
  const tone = TONES[parseInt(friendId ?? '', 16) % TONES.length] ?? 'info';
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text variant={size < 36 ? 'row' : 'heading'} tone={tone} maxFontSizeMultiplier={1}>
        {Array.from(name)[0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
