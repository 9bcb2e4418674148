/** The three photos of the welcome picture. Each fills 84 by 100, and is the same in both themes. */
import { brand, onPhoto, palettes } from '@hearthroll/design-tokens';
import { useId } from 'react';
import { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

export const SCENE_SIZE = { width: 84, height: 100 };

const WHITE = onPhoto.text;
const NAVY = palettes.dark.linkTint;
const CORAL = palettes.dark.danger;
const GRASS = palettes.dark.success;
const PINE = palettes.light.success;

function Sky({ top, horizon }: { top: string; horizon: string }) {
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="0.75">
          <Stop offset={0} stopColor={top} />
          <Stop offset={1} stopColor={horizon} />
        </LinearGradient>
      </Defs>
      <Rect {...SCENE_SIZE} fill={`url(#${id})`} />
    </>
  );
}

/** Stands with its feet at `x`, `y`. */
function Person({ x, y, scale }: { x: number; y: number; scale: number }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`} fill={NAVY}>
      <Circle cy={-31} r={4} />
      <Rect x={-4.5} y={-25.5} width={9} height={15} rx={4} />
      <Path d="M-2.4-13V0M2.4-13V0" stroke={NAVY} strokeWidth={3.6} strokeLinecap="round" />
    </G>
  );
}

export function FamilyAtSunset() {
  return (
    <>
      <Sky top={CORAL} horizon={brand.glow} />
      <Circle cx={42} cy={62} r={30} fill={WHITE} opacity={0.25} />
      <Circle cx={42} cy={62} r={20} fill={WHITE} opacity={0.75} />
      <Path d="M0 70q18-8 40 4t44-6v32H0Z" fill={brand.ember} />
      <Path d="M0 88q42-12 84 0v12H0Z" fill={NAVY} />
      <Person x={25} y={83} scale={1} />
      <Person x={42} y={82} scale={0.6} />
      <Person x={59} y={83} scale={0.93} />
      <G fill="none" stroke={NAVY} strokeLinecap="round" strokeLinejoin="round">
        <Path d="m28 61 6 10 6-3m4 0 6 3 6-8M22 61l-4 11m44-9 4 10" strokeWidth={2.4} />
        <Path d="M56 20q3-3 5 1 2-4 5-1M66 29q2-2 4 1 2-3 4-1" strokeWidth={1.1} opacity={0.7} />
      </G>
    </>
  );
}

export function Mountains() {
  return (
    <>
      <Sky top={brand.sky} horizon={palettes.light.linkTint} />
      <Circle cx={17} cy={19} r={8} fill={brand.glow} />
      <Path d="m30 80 34-40 32 40Z" fill={brand.sky} />
      <Path d="m-12 84 44-54 44 54Z" fill={brand.blue} />
      <Path d="m32 30 13 16-8-3-5 6-5-6-8 3Z" fill={WHITE} />
      <Path d="M0 76q24-8 46 0t38-2v26H0Z" fill={GRASS} />
      <Path d="M0 92q36-12 84 2v6H0ZM14 62l8 26H6ZM28 70l6 18H22Z" fill={PINE} />
    </>
  );
}

export function Sailing() {
  return (
    <>
      <Sky top={brand.sky} horizon={palettes.light.linkTint} />
      <Ellipse cx={64} cy={19} rx={13} ry={4.5} fill={WHITE} />
      <Circle cx={62} cy={15} r={6} fill={WHITE} />
      <Rect y={66} width={84} height={34} fill={brand.sky} />
      <Path d="M50 30q16 14 19 36H50Z" fill={WHITE} />
      <Path d="M47 38v28H31Z" fill={brand.ember} />
      <Path d="M29 69h42l-7 11H36Z" fill={NAVY} />
      <Path d="M0 78q7-4 14 0t14 0 14 0 14 0 14 0 14 0v22H0Z" fill={brand.blue} />
    </>
  );
}
