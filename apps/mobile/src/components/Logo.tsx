import { brand, onPhoto } from '@hearthroll/design-tokens';
import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

export function Logo({ size }: { size: number }) {
  const id = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={brand.sky} />
            <Stop offset={1} stopColor={brand.blue} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} rx={24} fill={`url(#${id})`} />
        <Path
          d="M50 22 76 44V75H24V44Z"
          fill={onPhoto.text}
          stroke={onPhoto.text}
          strokeWidth={8}
          strokeLinejoin="round"
        />
        <Path
          d="M50 38c2 8 13 12 13 22a13 13 0 0 1-26 0c0-4 2-7 5-10 0 3 1 4 3 5 0-6 1-12 5-17Z"
          fill={brand.ember}
        />
        <Path d="M50 57c2 4 6 6 6 10a6 6 0 0 1-12 0c0-4 4-6 6-10Z" fill={brand.glow} />
      </Svg>
    </View>
  );
}
