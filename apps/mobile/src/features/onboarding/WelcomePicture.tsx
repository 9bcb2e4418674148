import { brand, onPhoto, palettes } from '@hearthroll/design-tokens';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { useTheme } from '../../theme';
import { FamilyAtSunset, Mountains, Sailing, SCENE_SIZE } from './Scenes';

const SHADE = palettes.dark.linkTint;

/** A photo in a white border, with its middle at the origin of `place`. */
function Print({ place, children }: { place: string; children: ReactNode }) {
  const id = useId();
  const { width, height } = SCENE_SIZE;
  return (
    <G transform={`${place} translate(${-width / 2} ${-height / 2})`}>
      <Defs>
        <ClipPath id={id}>
          <Rect {...SCENE_SIZE} rx={8} />
        </ClipPath>
      </Defs>
      {[9, 12, 15, 18].map((spread) => (
        <Rect
          key={spread}
          {...SCENE_SIZE}
          y={3}
          rx={8}
          stroke={SHADE}
          strokeWidth={spread}
          opacity={0.03}
        />
      ))}
      <Rect {...SCENE_SIZE} rx={8} stroke={onPhoto.text} strokeWidth={8} />
      <G clipPath={`url(#${id})`}>{children}</G>
    </G>
  );
}

function Disk({ x }: { x: number }) {
  return (
    <G transform={`translate(${x} 214)`}>
      <Rect width={52} height={22} rx={7} fill={onPhoto.text} opacity={0.2} />
      <Path d="M10 11h18" stroke={onPhoto.text} strokeWidth={3} strokeLinecap="round" />
      <Circle cx={41} cy={11} r={3.5} fill={brand.glow} />
    </G>
  );
}

/** A family's photos under its own roof, above the two-disk device that keeps them. */
export function WelcomePicture() {
  const { scheme, colors } = useTheme();
  const glow = useId();
  return (
    <View aria-hidden style={styles.space}>
      <Svg width="100%" height="100%" viewBox="0 0 340 270" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={glow}>
            <Stop offset={0} stopColor={brand.ember} stopOpacity={0.5} />
            <Stop offset={1} stopColor={brand.ember} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={170} cy={136} r={132} fill={colors.linkTint} opacity={0.7} />
        <Path
          d="M170 18 278 100V240a22 22 0 0 1-22 22H84a22 22 0 0 1-22-22V100Z"
          fill={scheme === 'dark' ? colors.inset : colors.card}
          stroke={colors.divider}
        />
        <Path
          d="M48 106 160 20q10-7 20 0l112 86"
          fill="none"
          stroke={brand.blue}
          strokeWidth={11}
          strokeLinecap="round"
        />
        <Ellipse cx={170} cy={192} rx={104} ry={68} fill={`url(#${glow})`} />
        <Print place="translate(86 152) rotate(-13) scale(0.86)">
          <Mountains />
        </Print>
        <Print place="translate(254 152) rotate(13) scale(0.86)">
          <Sailing />
        </Print>
        <Print place="translate(170 128) scale(1.08)">
          <FamilyAtSunset />
        </Print>
        <Rect x={106} y={205} width={128} height={40} rx={14} fill={brand.blue} />
        <Disk x={115} />
        <Disk x={173} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ space: { flexGrow: 1, minHeight: 120, maxHeight: 520 } });
