import { BACKDROP_OFFSETS } from '@hearthroll/design-tokens';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme';

export function Backdrop() {
  const { colors } = useTheme();
  const id = useId();
  return (
    <View testID="backdrop" aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            {BACKDROP_OFFSETS.map((offset, index) => (
              <Stop key={offset} offset={offset} stopColor={colors.backdrop[index]} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
