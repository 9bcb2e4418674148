import { HearthrollError } from '@hearthroll/contracts';
import { screen } from '@testing-library/react-native';
import { fakeSession } from '../../../__tests__/support/fake-services';
import { press, renderScreen } from '../../../__tests__/support/render-screen';
import { ConnectionRouteScreen } from '../ConnectionRouteScreen';

const HOME_ONLY = { route: 'home', routeUrl: null, developerRelayUrl: 'https://relay.invalid' };

function afterSetup(routes) {
  const session = fakeSession();
  Object.assign(session.routes, routes);
  return renderScreen(ConnectionRouteScreen, { session, params: { isFirstRun: true } });
}

test('after setup, the way on waits until a picked route is saved', async () => {
  const status = jest.fn().mockResolvedValue(HOME_ONLY);
  const choose = jest.fn(async (choice) => {
    status.mockResolvedValue({ ...HOME_ONLY, ...choice });
    return { fault: null, isUndone: false };
  });
  const { currentRoute } = await afterSetup({ status, choose });
  await screen.findByText('Developer relay');

  await press(/Developer relay/, 'radio');
  expect(screen.queryByText('Open my library')).toBeNull();
  await press('Save and test');
  await screen.findByText('Test passed');
  expect(choose).toHaveBeenCalledWith({ route: 'relay', routeUrl: null });

  await press('Open my library');
  expect(currentRoute().name).toBe('Tabs');
});

test('after setup, a device that does not answer still leaves the way on', async () => {
  const silence = new HearthrollError('DEVICE_UNREACHABLE', 'No answer.');
  const { currentRoute } = await afterSetup({ status: jest.fn().mockRejectedValue(silence) });
  await screen.findByText('The route could not be read');
  await press('Open my library');
  expect(currentRoute().name).toBe('Tabs');
});
