import { EARLIEST_YEAR } from '@hearthroll/contracts';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform as System } from 'react-native';
import type { ClockPickerProps } from './types';

/** iOS has a control that opens its own calendar or wheels. Android has only dialogs. */
export function ClockPicker(props: ClockPickerProps) {
  const { mode, value, label, scheme, onChange, renderButton } = props;
  const shared = {
    mode,
    value,
    // Android's calendar would begin in 1900.
    minimumDate: new Date(Date.UTC(EARLIEST_YEAR, 0)),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, chosen: Date) => onChange(chosen),
  };
  if (System.OS === 'android') return renderButton(() => DateTimePickerAndroid.open(shared));
  return (
    <DateTimePicker
      {...shared}
      display="compact"
      accessibilityLabel={label}
      themeVariant={scheme}
    />
  );
}
