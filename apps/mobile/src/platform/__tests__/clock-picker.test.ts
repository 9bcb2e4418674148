import { createPhone, launch } from './support/phone';

const [SHOWN, CHOSEN] = [new Date('1985-07-14T23:30Z'), new Date('1985-07-15T23:30Z')];

async function showPicker(os) {
  const { ClockPicker } = launch(createPhone(os)).platform;
  const { createElement, act } = require('react');
  const onChange = jest.fn();
  const renderButton = (onPress) => createElement('Button', { onPress });
  const { root } = await act(async () =>
    require('react-test-renderer').create(
      createElement(ClockPicker, { mode: 'date', value: SHOWN, onChange, renderButton }),
    ),
  );
  return { root, onChange };
}

test("on iOS the system's control shows the clock, whatever the phone's zone", async () => {
  const { root, onChange } = await showPicker('ios');
  const { props } = root.findByType('RNDateTimePicker');
  expect(props).toMatchObject({ date: SHOWN.getTime(), timeZoneName: 'UTC' });

  props.onChange({ nativeEvent: { timestamp: CHOSEN.getTime(), utcOffset: 0 } });
  expect(onChange.mock.calls).toEqual([[CHOSEN]]);
});

test("on Android the app's button opens the system's dialog", async () => {
  const { root, onChange } = await showPicker('android');
  const { DateTimePickerAndroid } = require('@react-native-community/datetimepicker');
  const open = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, CHOSEN));

  root.findByType('Button').props.onPress();
  expect(open.mock.calls).toMatchObject([
    [
      {
        mode: 'date',
        value: SHOWN,
        minimumDate: new Date('1826-01-01T00:00Z'),
        timeZoneName: 'UTC',
      },
    ],
  ]);
  expect(onChange.mock.calls).toEqual([[CHOSEN]]);
});
