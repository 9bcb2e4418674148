import { minuteOf } from '@hearthroll/client';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../components';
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
    <Row
      title={label}
      trailing={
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
      }
    />
  );
}
