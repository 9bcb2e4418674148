import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeSession } from '../../../__tests__/support/fake-services';
import { press, renderScreen } from '../../../__tests__/support/render-screen';
import { LibraryScreen } from '../LibraryScreen';
import { itemOn, itemsBy, listedLibrary } from './listed-library';

const DAY = '2023-12-09';
const WHEN = 'Saturday, December 9, 2023, 8:45 PM';
const FAILED = {
  ...itemOn(DAY, 'phone'),
  uploadState: 'failed',
  asset: null,
  local: { localId: 'phone', kind: 'photo', fileName: 'phone.dng' },
};

afterEach(() => jest.useRealTimers());

test('with no photos it is loading, out of reach or empty, and says which', async () => {
  const library = listedLibrary([]);
  library.state.setState({ phase: 'loading' });
  await renderScreen(LibraryScreen, { library });
  expect(screen.getByLabelText('Loading your library')).toBeOnTheScreen();

  act(() => library.state.setState({ phase: 'unavailable' }));
  expect(screen.getByText('Your library could not be loaded')).toBeOnTheScreen();
  library.refresh.mockImplementation(async () => library.state.setState({ phase: 'ready' }));
  await press('Try again');
  expect(screen.getByText('No photos backed up yet')).toBeOnTheScreen();
});

test.each([
  ['offline', /on the same Wi-Fi/],
  ['online', /The home device ran into a problem/],
])('a library that does not load while %s names the likely cause', async (connection, advice) => {
  const [library, session] = [listedLibrary([]), fakeSession()];
  library.state.setState({ phase: 'unavailable' });
  session.live.setState({ connection });
  await renderScreen(LibraryScreen, { library, session });
  expect(screen.getByText(advice)).toBeOnTheScreen();
});

test('a tile says what it is, when it was taken and whether it is safe, and opens the viewer', async () => {
  const library = listedLibrary([
    itemOn(DAY, 'clip', { kind: 'video', fileName: 'clip.mov', durationMs: 7000 }),
    itemOn(DAY, 'live', { hasMotion: true, favourite: true }),
    FAILED,
  ]);
  const { currentRoute } = await renderScreen(LibraryScreen, { library });
  expect(screen.getByLabelText(`clip.mov, Video 0:07, ${WHEN}, Backed up`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`phone.dng, RAW, ${WHEN}, Backup failed`)).toBeOnTheScreen();
  await press(`live.jpg, Live Photo, Favourite, ${WHEN}, Backed up`);
  expect(currentRoute()).toMatchObject({ name: 'Viewer', params: { itemKey: 'live' } });
});

test('an action leaves out what is not backed up, and a refusal keeps the selection', async () => {
  const setFavourite = jest.fn().mockRejectedValueOnce(new Error('refused'));
  await renderScreen(LibraryScreen, {
    library: listedLibrary([itemOn(DAY, 'safe'), FAILED]),
    session: fakeSession({ media: { setFavourite } }),
  });
  await press('Select');
  expect(screen.getByRole('button', { name: 'Favourite' })).toBeDisabled();
  await press('All of Saturday, December 9, 2023', 'checkbox');
  expect(screen.getByText('1 not backed up yet can only be shared')).toBeOnTheScreen();

  await press('Favourite');
  expect(screen.getByText('2 selected')).toBeOnTheScreen();
  await press('Favourite');
  expect(setFavourite).toHaveBeenLastCalledWith(['safe'], true);
  expect(screen.queryByText('2 selected')).toBeNull();
});

test('a screen reader steps the scrubber by months, or picks one from its list', async () => {
  const library = listedLibrary(itemsBy({ '2024-02-01': 200, '2024-01-01': 1, '2019-07-01': 200 }));
  await renderScreen(LibraryScreen, { library });
  const scrubber = () => screen.getByRole('slider', { name: 'Go to month' });
  const perform = (actionName: string) =>
    act(async () => fireEvent(scrubber(), 'accessibilityAction', { nativeEvent: { actionName } }));

  await perform('decrement');
  expect(scrubber()).toHaveAccessibilityValue({ text: 'January 2024' });
  await perform('activate');
  await press('July 2019');
  expect(scrubber()).toHaveAccessibilityValue({ text: 'July 2019' });
});

test('On this day asks nothing on a day with no photos, and otherwise holds its place meanwhile', async () => {
  jest.useFakeTimers({ now: new Date(2026, 5, 2, 9) });
  const library = listedLibrary([itemOn(DAY, 'safe')]);
  let fail;
  const session = fakeSession({ call: jest.fn(() => new Promise((_, reject) => (fail = reject))) });
  await renderScreen(LibraryScreen, { library, session });
  expect(screen.queryByText('On this day')).toBeNull();
  expect(session.call).not.toHaveBeenCalledWith('GET', expect.stringContaining('/memories'));

  const lastYear = '2025-06-02';
  library.countOnDevice = (day) => Number(day === lastYear);
  await act(async () => library.show([itemOn(lastYear, 'old')]));
  expect(screen.getByText('On this day')).toBeOnTheScreen();
  expect(session.call).toHaveBeenLastCalledWith('GET', '/memories?today=2026-06-02');

  fail(new Error('refused'));
  await waitFor(() => expect(screen.queryByText('On this day')).not.toBeOnTheScreen());
});
