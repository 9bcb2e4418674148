import { keptPixels, sizeAfterTurn, type Crop, type Rotation } from '@hearthroll/contracts';
import { onPhoto, sizes } from '@hearthroll/design-tokens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Size } from '../viewer/geometry';
import { moveCrop, placePicture, resizeCrop, type Grip } from './crop';
import { Handle } from './Handle';
import { useGlide } from './use-glide';

/** Keeps the handles off the screen's edge, where a swipe means Back. */
const MARGIN = 28;
const TARGET = sizes.touchTarget;
const LEAST_POINTS = 64;
const STEP = 0.05;
const MARK = { length: 22, thickness: 3 };

/** Corners last, so that they win where a small frame's handles overlap. */
const GRIPS = [
  ['top', { x: 0, y: -1 }],
  ['bottom', { x: 0, y: 1 }],
  ['left', { x: -1, y: 0 }],
  ['right', { x: 1, y: 0 }],
  ['topLeft', { x: -1, y: -1 }],
  ['topRight', { x: 1, y: -1 }],
  ['bottomLeft', { x: -1, y: 1 }],
  ['bottomRight', { x: 1, y: 1 }],
] as const;

interface CropStageProps {
  space: Size;
  upright: Size;
  rotate: Rotation;
  crop: Crop;
  keepsShape: boolean;
  onChange: (crop: Crop) => void;
  /** The upright picture, filling its parent. */
  children: ReactNode;
}

/** An angle on a corner or a bar on an edge, just outside the frame. */
function markOf({ x, y }: Grip): ViewStyle {
  const { length, thickness } = MARK;
  const inward = length / 2 - thickness;
  return {
    borderLeftWidth: x < 0 ? thickness : 0,
    borderRightWidth: x > 0 ? thickness : 0,
    borderTopWidth: y < 0 ? thickness : 0,
    borderBottomWidth: y > 0 ? thickness : 0,
    transform: [{ translateX: -x * inward }, { translateY: -y * inward }],
  };
}

export function CropStage(props: CropStageProps) {
  const { space, upright, rotate, crop, keepsShape, onChange } = props;
  const { t } = useTranslation();
  const [isHeld, setHeld] = useState(false);
  const stage = { width: space.width - 2 * MARGIN, height: space.height - 2 * MARGIN };
  const place = placePicture(sizeAfterTurn(upright, rotate), stage, useGlide(crop, isHeld));
  const picture = { ...place, left: MARGIN + place.left, top: MARGIN + place.top };
  const frame = {
    left: picture.left + crop.x * picture.width,
    top: picture.top + crop.y * picture.height,
    width: crop.w * picture.width,
    height: crop.h * picture.height,
  };
  const [right, bottom] = [frame.left + frame.width, frame.top + frame.height];

  // The view keeps its size and is scaled, as a phone decodes a picture again for each new size.
  const view = sizeAfterTurn(
    { width: picture.width / picture.zoom, height: picture.height / picture.zoom },
    rotate,
  );
  const rules = {
    keepsShape,
    picture: sizeAfterTurn(upright, rotate),
    least: { w: LEAST_POINTS / picture.width, h: LEAST_POINTS / picture.height },
  };
  const inFractions = ({ x, y }: { x: number; y: number }) => ({
    x: x / picture.width,
    y: y / picture.height,
  });
  const kept = keptPixels({ rotate, crop }, upright);
  const common = { value: crop, onHold: setHeld };
  const shades: ViewStyle[] = [
    { top: 0, left: 0, right: 0, height: Math.max(0, frame.top) },
    { top: bottom, left: 0, right: 0, bottom: 0 },
    { top: frame.top, height: frame.height, left: 0, width: Math.max(0, frame.left) },
    { top: frame.top, height: frame.height, left: right, right: 0 },
  ];

  return (
    <>
      <View
        aria-hidden
        style={{
          position: 'absolute',
          left: picture.left + (picture.width - view.width) / 2,
          top: picture.top + (picture.height - view.height) / 2,
          ...view,
          transform: [{ rotate: `${rotate}deg` }, { scale: picture.zoom }],
        }}
      >
        {props.children}
      </View>
      {shades.map((shade, index) => (
        <View key={index} style={[styles.shade, isHeld && styles.lifted, shade]} />
      ))}
      <Handle
        {...common}
        label={t('editor.crop.frame')}
        valueText={t('editor.crop.position', kept)}
        onDrag={(from, by) => onChange(moveCrop(from, inFractions(by)))}
        onStep={(way) => onChange(moveCrop(crop, { x: way * STEP, y: way * STEP }))}
        style={[styles.frame, frame]}
      >
        <View style={[styles.third, styles.column, isHeld && styles.clear]} />
        <View style={[styles.third, styles.row, isHeld && styles.clear]} />
      </Handle>
      {GRIPS.map(([name, grip]) => {
        const width = grip.x ? TARGET : Math.max(TARGET, frame.width - TARGET);
        const height = grip.y ? TARGET : Math.max(TARGET, frame.height - TARGET);
        const left = frame.left + ((grip.x + 1) * frame.width - width) / 2;
        const top = frame.top + ((grip.y + 1) * frame.height - height) / 2;
        const outward = (way: number) => ({ x: way * grip.x * STEP, y: way * grip.y * STEP });
        return (
          <Handle
            key={name}
            {...common}
            label={t(`editor.crop.grip.${name}`)}
            valueText={t('editor.crop.spokenSize', kept)}
            onDrag={(from, by) => onChange(resizeCrop(from, grip, inFractions(by), rules))}
            onStep={(way) => onChange(resizeCrop(crop, grip, outward(way), rules))}
            style={[styles.grip, { left, top, width, height }]}
          >
            <View style={[styles.mark, markOf(grip)]} />
          </Handle>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', backgroundColor: onPhoto.stage, opacity: 0.68 },
  lifted: { opacity: 0.45 },
  frame: { position: 'absolute', borderWidth: 1, borderColor: onPhoto.text },
  third: { position: 'absolute', borderColor: onPhoto.text, opacity: 0.3 },
  clear: { opacity: 0.75 },
  column: {
    top: 0,
    bottom: 0,
    left: '33.3%',
    right: '33.3%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  row: {
    left: 0,
    right: 0,
    top: '33.3%',
    bottom: '33.3%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  grip: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  mark: { width: MARK.length, height: MARK.length, borderColor: onPhoto.text },
});
