import { sizes } from '@hearthroll/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme, type Tone } from '../theme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon: Icon, tone = 'info', size = sizes.iconTile }: IconTileProps) {
  const { ink, tint } = useTheme().tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 3, backgroundColor: tint },
      ]}
    >
      <Icon size={size / 2} color={ink} strokeWidth={1.9} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
