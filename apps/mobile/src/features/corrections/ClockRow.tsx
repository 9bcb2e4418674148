import { minuteOf } from '@hearthroll/client';
import { spacing } from '@hearthroll/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../components';
import { usePlatform } from '../../services';
import { useTheme } from '../../theme';
import { formatDayTitle, formatTime } from '../../utils/format';

interface ClockRowProps {
  mode: 'date' | 'time';
  /** `2019-07-14T15:00` */
  minute: string;
  onChange: (minute: string) => void;
}

export function ClockRow({ mode, minute, onChange }: ClockRowProps) {
  const { t } = useTranslation();
  const { ClockPicker } = usePlatform();
  const { scheme } = useTheme();
  const label = t(`corrections.takenAt.${mode}`);
  const shown = mode === 'date' ? formatDayTitle(minute) : formatTime(`${minute}:00`);
  return (
    <View style={styles.row}>
      <Text variant="row">{label}</Text>
      <ClockPicker
        mode={mode}
        label={label}
        scheme={scheme}
        value={new Date(`${minute}:00Z`)}
        onChange={(chosen) => onChange(minuteOf(chosen.toISOString()))}
        renderButton={(open) => (
          <Button
            label={shown}
            spokenLabel={`${label}, ${shown}`}
            variant="secondary"
            compact
            onPress={open}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.snug,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
  },
});
