import { trimOf, type Trim } from '@hearthroll/contracts';
import { radii, spacing } from '@hearthroll/design-tokens';
import { isEqual } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Text } from '../../components';
import type { VideoControls } from '../../platform/types';
import { makeStyles } from '../../theme';
import { Workbench, type Subject } from '../editor/Workbench';
import { Preview } from './Preview';
import { Timeline } from './Timeline';
import { ENDS, formatSeconds, stepEnd, type End, type Footage } from './trim';

/** Times are rounded, so a seek aims this far inside the trim to show its first or last frame. */
const INSIDE_MS = 5;
const NEAR_END_MS = 100;
const FIGURE_SCALE = 1.2;

export function Trimmer({ subject, footage }: { subject: Subject; footage: Footage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const whole = trimOf({}, footage.durationMs);
  const saved = trimOf(subject.edit ?? {}, footage.durationMs);
  const [trim, setTrim] = useState(saved);
  const [timeMs, setTimeMs] = useState(saved.trimStartMs);
  const [isPlaying, setPlaying] = useState(false);
  const [isReady, setReady] = useState(false);
  const player = useRef<VideoControls>(null);
  // A finger can go and come back between two renders.
  const newest = useRef(trim);

  function pauseAt(ms: number) {
    setPlaying(false);
    setTimeMs(ms);
    player.current?.seek(ms);
  }
  const rewind = () => pauseAt(trim.trimStartMs + INSIDE_MS);

  function change(changed: Trim, moved: End) {
    if (isEqual(changed, newest.current)) return;
    newest.current = changed;
    setTrim(changed);
    pauseAt(changed[moved] + (moved === 'trimStartMs' ? INSIDE_MS : -INSIDE_MS));
  }

  function play() {
    if (timeMs > trim.trimEndMs - NEAR_END_MS) rewind();
    setPlaying(true);
  }

  const stepper = (end: End, direction: 1 | -1) => {
    const stepped = stepEnd(trim, end, direction, footage);
    return (
      <IconButton
        icon={direction > 0 ? Plus : Minus}
        label={t(`editor.trim.${end}.${direction > 0 ? 'later' : 'earlier'}`)}
        variant="plain"
        disabled={isEqual(stepped, trim)}
        onPress={() => change(stepped, end)}
      />
    );
  };

  const tools = (
    <>
      <View style={styles.row}>
        <View style={styles.side}>
          <IconButton
            icon={isPlaying ? Pause : Play}
            label={t(isPlaying ? 'editor.trim.pause' : 'editor.trim.play')}
            disabled={!isReady}
            onPress={isPlaying ? () => setPlaying(false) : play}
          />
        </View>
        <Text variant="row" maxFontSizeMultiplier={FIGURE_SCALE} style={styles.figure}>
          {t('editor.trim.length', { length: formatSeconds(trim.trimEndMs - trim.trimStartMs) })}
        </Text>
        <View style={[styles.side, styles.end]}>
          <Button
            label={t('editor.reset')}
            variant="plain"
            compact
            tight
            disabled={isEqual(trim, whole)}
            onPress={() => change(whole, 'trimStartMs')}
          />
        </View>
      </View>
      <Timeline
        asset={subject.base}
        footage={footage}
        trim={trim}
        timeMs={timeMs}
        onTrim={change}
        onSeek={pauseAt}
      />
      <View style={[styles.row, styles.steppers]}>
        {ENDS.map((end) => (
          <View key={end} style={styles.stepper}>
            {stepper(end, -1)}
            <View accessible style={styles.reading}>
              <Text variant="label" tone="neutral" maxFontSizeMultiplier={FIGURE_SCALE}>
                {t(`editor.trim.${end}.name`)}
              </Text>
              <Text
                variant="row"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={FIGURE_SCALE}
                style={styles.figure}
              >
                {formatSeconds(trim[end])}
              </Text>
            </View>
            {stepper(end, 1)}
          </View>
        ))}
      </View>
    </>
  );

  return (
    <Workbench
      subject={subject}
      edit={trim}
      isChanged={!isEqual(trim, saved)}
      tools={tools}
      onSaving={() => setPlaying(false)}
    >
      <Preview
        ref={player}
        asset={subject.base}
        paused={!isPlaying}
        isReady={isReady}
        onReady={(ready) => {
          // Android says so again after every seek.
          if (ready !== isReady) pauseAt(timeMs);
          setReady(ready);
        }}
        onTime={(ms) => isPlaying && (ms < trim.trimEndMs ? setTimeMs(ms) : rewind())}
        onEnd={() => isPlaying && rewind()}
      />
    </Workbench>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.card },
  side: { flex: 1, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
  figure: { fontVariant: ['tabular-nums'] },
  steppers: { gap: spacing.snug, marginTop: spacing.tight },
  stepper: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.hair,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  reading: {
    flex: 1,
    alignItems: 'center',
    marginHorizontal: -spacing.snug,
    pointerEvents: 'none',
  },
}));
