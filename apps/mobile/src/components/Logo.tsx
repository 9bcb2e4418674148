import { brand, MARK, onPhoto } from '@hearthroll/design-tokens';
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
        <Rect width={100} height={100} rx={MARK.cornerRadius} fill={`url(#${id})`} />
        <Path
          d={MARK.house}
          fill={onPhoto.text}
          stroke={onPhoto.text}
          strokeWidth={MARK.houseStrokeWidth}
          strokeLinejoin="round"
        />
        <Path d={MARK.flame} fill={brand.ember} />
        <Path d={MARK.glow} fill={brand.glow} />
      </Svg>
    </View>
  );
}
