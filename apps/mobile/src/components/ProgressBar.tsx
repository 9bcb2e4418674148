import { radii, sizes } from '@hearthroll/design-tokens';
import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** What a screen reader calls it. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, label, tone }: ProgressBarProps) {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  // Rounded down, so that the bar is full only when the work is done. Nothing of nothing is NaN.
  const percent = Math.floor(clamp(fraction || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.track,
          { width: `${percent}%`, backgroundColor: tone ? tones[tone].ink : colors.button },
        ]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    height: sizes.progressBar,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
}));
