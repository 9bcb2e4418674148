import { FILMSTRIP_FRAMES, type Asset, type Trim } from '@hearthroll/contracts';
import { onPhoto, radii, sizes, spacing } from '@hearthroll/design-tokens';
import { clamp, range } from 'es-toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { makeStyles, useTheme } from '../../theme';
import { Handle } from '../editor/Handle';
import { usePicture } from '../pictures/use-picture';
import { ENDS, formatSeconds, moveEnd, stepEnd, type End, type Footage } from './trim';

const HEIGHT = 52;
const RIM = 3;
const TAB_WIDTH = 18;
const TARGET = sizes.touchTarget;
/** How far a handle's target reaches into the kept part. More, and a short trim's would overlap. */
const REACH = 8;
const MARGIN = TARGET - REACH;
const PLAYHEAD_STEP_MS = 1000;

interface TimelineProps {
  asset: Asset;
  footage: Footage;
  trim: Trim;
  timeMs: number;
  onTrim: (trim: Trim, moved: End) => void;
  onSeek: (timeMs: number) => void;
}

export function Timeline({ asset, footage, trim, timeMs, onTrim, onSeek }: TimelineProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [held, setHeld] = useState<End | 'playhead' | null>(null);
  const xOf = (ms: number) => MARGIN + (ms / footage.durationMs) * width;
  const msIn = (points: number) => (points / width) * footage.durationMs;
  const [start, end] = [xOf(trim.trimStartMs), xOf(trim.trimEndMs)];
  const within = (ms: number) => clamp(ms, trim.trimStartMs, trim.trimEndMs);

  return (
    <View
      style={styles.timeline}
      onLayout={({ nativeEvent }) => setWidth(Math.max(0, nativeEvent.layout.width - 2 * MARGIN))}
    >
      <Frames asset={asset} width={width} />
      <View style={[styles.cut, { left: MARGIN, width: start - MARGIN }]} />
      <View style={[styles.cut, { left: end, right: MARGIN }]} />
      <Handle
        label={t('editor.trim.playhead')}
        valueText={formatSeconds(within(timeMs))}
        value={within(timeMs)}
        onHold={(isHeld) => setHeld(isHeld ? 'playhead' : null)}
        onDrag={(from, by) => onSeek(within(from + msIn(by.x)))}
        onStep={(way) => onSeek(within(timeMs + way * PLAYHEAD_STEP_MS))}
        style={[styles.kept, { left: start - 1, width: end - start + 2 }]}
      >
        <View
          style={[
            styles.playhead,
            { left: xOf(within(timeMs)) - start - 1 },
            held === 'playhead' && styles.thick,
          ]}
        />
      </Handle>
      {ENDS.map((name) => {
        const isStart = name === 'trimStartMs';
        const Icon = isStart ? ChevronLeft : ChevronRight;
        return (
          <Handle
            key={name}
            label={t(`editor.trim.${name}.name`)}
            valueText={formatSeconds(trim[name])}
            value={trim[name]}
            onHold={(isHeld) => setHeld(isHeld ? name : null)}
            onDrag={(from, by) => onTrim(moveEnd(trim, name, from + msIn(by.x), footage), name)}
            onStep={(way) => onTrim(stepEnd(trim, name, way, footage), name)}
            style={[styles.target, { left: isStart ? start - MARGIN : end - REACH }]}
          >
            <View style={[styles.tab, styles[name], held === name && styles.lit]}>
              <Icon size={16} strokeWidth={3} color={colors.buttonLabel} />
            </View>
          </Handle>
        );
      })}
    </View>
  );
}

/** Each cell shows the middle of its own frame of the one picture that holds them all. */
const Frames = memo(function Frames({ asset, width }: { asset: Asset; width: number }) {
  const styles = useStyles();
  const { layer } = usePicture(asset, 'filmstrip', 'open');
  const cell = width / FILMSTRIP_FRAMES;
  const edge = Math.max(cell, HEIGHT);
  return (
    <View aria-hidden style={styles.frames}>
      {range(FILMSTRIP_FRAMES).map((index) => (
        <View key={index} style={styles.cell}>
          {layer && (
            <Image
              source={{ uri: layer.uri }}
              accessibilityIgnoresInvertColors
              onError={index === 0 ? layer.onError : undefined}
              style={{
                width: edge * FILMSTRIP_FRAMES,
                height: edge,
                marginLeft: (cell - edge) / 2 - index * edge,
                marginTop: (HEIGHT - edge) / 2,
              }}
            />
          )}
        </View>
      ))}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  timeline: { height: HEIGHT + 2 * RIM },
  frames: {
    flexDirection: 'row',
    height: HEIGHT,
    marginHorizontal: MARGIN,
    marginTop: RIM,
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
  cell: { flex: 1, overflow: 'hidden' },
  cut: { position: 'absolute', top: 0, bottom: 0, backgroundColor: onPhoto.stage, opacity: 0.6 },
  kept: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderTopWidth: RIM,
    borderBottomWidth: RIM,
    borderColor: colors.button,
  },
  target: { position: 'absolute', top: 0, bottom: 0, width: TARGET, paddingHorizontal: REACH },
  playhead: {
    flex: 1,
    width: spacing.tight,
    borderRadius: radii.pill,
    backgroundColor: onPhoto.text,
  },
  thick: { transform: [{ scaleX: 1.6 }] },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: TAB_WIDTH,
    backgroundColor: colors.button,
  },
  trimStartMs: {
    alignSelf: 'flex-end',
    borderTopLeftRadius: spacing.snug,
    borderBottomLeftRadius: spacing.snug,
  },
  trimEndMs: { borderTopRightRadius: spacing.snug, borderBottomRightRadius: spacing.snug },
  lit: { backgroundColor: colors.text },
}));
