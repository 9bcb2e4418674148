import { createClient } from '@hearthroll/client';
import { createMemoryMediaStore } from '@hearthroll/dev/stand-ins/memory-media-store';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../App';
import { fakePlatform } from './support/fake-platform';
import { DEVICE, fakeClient, fakeSession } from './support/fake-services';
import { press } from './support/render-screen';

jest.mock('@hearthroll/client', () => ({
  ...jest.requireActual('@hearthroll/client'),
  createClient: jest.fn(),
}));
jest.useFakeTimers();

function launch(platform = fakePlatform()) {
  const client = fakeClient({ step: 'restoring' });
  client.restore.mockImplementation(async () => client.state.setState({ step: 'signedOut' }));
  createClient.mockReturnValue(client);
  render(<App platform={platform} />);
  return { platform, moveTo: (state) => act(async () => client.state.setState(state, true)) };
}

test('each step of signing in has its screen, and signing out leaves nothing', async () => {
  const { platform, moveTo } = launch();
  const session = fakeSession({ media: createMemoryMediaStore({}) });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  await screen.findByText('Connect to an existing device');

  await moveTo({ step: 'choosePassword', device: DEVICE, username: 'maya' });
  await screen.findByText('Choose your own password');

  await moveTo({ step: 'saveRecoveryCode', session, recoveryCode: 'AAAA-BBBB' });
  await screen.findByText('BBBB');
  expect(platform.photos.list).not.toHaveBeenCalled();

  await moveTo({ step: 'signedIn', session });
  expect(await screen.findByRole('tab', { name: 'Library' })).toBeSelected();
  await waitFor(() => expect(platform.photos.list).toHaveBeenCalled());
  await press('Settings', 'tab');
  await screen.findAllByText('Healthy');

  await moveTo({ step: 'signedOut' });
  await screen.findByText('Connect to an existing device');
  expect(screen.queryByRole('tab')).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(await platform.storage.getAllKeys()).toEqual([]);
});

test('a start that fails offers another try', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const platform = fakePlatform();
  jest.spyOn(platform.storage, 'getMany').mockRejectedValueOnce(new Error('disk I/O error'));
  launch(platform);
  await screen.findByText('Hearthroll ran into a problem');
  logged.mockRestore();

  await press('Try again');
  expect(await screen.findByText('Connect to an existing device')).toBeOnTheScreen();
});
