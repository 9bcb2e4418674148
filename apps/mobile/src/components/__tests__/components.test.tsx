import { HearthrollError } from '@hearthroll/contracts';
import { act, render, screen } from '@testing-library/react-native';
import { List, ProgressBar, showError, showToast, SwitchRow, Text, Toasts } from '..';
import { press } from '../../__tests__/support/render-screen';

test('a toast’s action runs, and then cannot be reached again', async () => {
  const undo = jest.fn();
  render(<Toasts />);
  act(() => showToast('Deleted', { action: { label: 'Undo', onPress: undo } }));
  await press('Undo');
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Undo', { includeHiddenElements: true })).toBeNull();
});

test('an error is shown, unless the person cancelled', () => {
  render(<Toasts />);
  act(() => showError(new HearthrollError('CANCELLED', 'Cancelled')));
  expect(screen.queryByRole('alert')).toBeNull();
  act(() => showError(new HearthrollError('DEVICE_UNREACHABLE', 'No answer')));
  expect(screen.getByRole('alert')).toHaveTextContent('Device unreachable');
});

test('a switch row is one switch, named by its title', async () => {
  const onValueChange = jest.fn();
  render(<SwitchRow title="Wi-Fi only" value onValueChange={onValueChange} />);
  expect(screen.getByRole('switch')).toBeChecked();
  await press('Wi-Fi only', 'switch');
  expect(onValueChange.mock.calls).toEqual([[false]]);
});

test.each([
  [0.999, 99],
  [1.2, 100],
  [0 / 0, 0],
])('a bar at %d reads %d percent', (fraction, now) => {
  render(<ProgressBar label="Backup" fraction={fraction} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now });
});

test.each([
  ['moved', 'second'],
  ['gone', 'first'],
])('a list that has shrunk bears a late measurement of a cell that has %s', async (_, kept) => {
  const list = (data: string[]) => (
    <List data={data} keyExtractor={String} renderItem={({ item }) => <Text>{item}</Text>} />
  );
  render(list(['first', 'second']));
  let cell = await screen.findByText('second');
  while (!cell.props.onLayout && cell.parent) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(list([kept]));
  const measured = { nativeEvent: { layout: { width: 1, height: 1 } } };
  expect(() => act(() => onLayout(measured))).not.toThrow();
});
