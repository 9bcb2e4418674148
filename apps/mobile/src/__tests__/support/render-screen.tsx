import {
  createNavigationContainerRef,
  createNavigatorFactory,
  NavigationContainer,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Fragment, type ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createStore } from 'zustand/vanilla';
import { Toasts } from '../../components';
import { createPictureCache } from '../../features/pictures/picture-cache';
import '../../i18n/instance';
import { AccountContext, ClientContext, PlatformContext } from '../../services/context';
import { refetchOnChange, refetchOnReturn } from '../../services/query-client';
import { createSavedAnswers } from '../../services/saved-answers';
import { createSavedPages } from '../../services/saved-pages';
import { fakePlatform } from './fake-platform';
import { fakeBackup, fakeClient, fakeLibrary, fakeSession } from './fake-services';

// A module that is first used during a wait may have to be compiled then.
configure({ asyncUtilTimeout: 30_000 });

/** A stack with no transitions, whose timers would outlive a test. */
const Stack = createNavigatorFactory(function StillStack(props) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({ key }) => (
        <Fragment key={key}>{descriptors[key].render()}</Fragment>
      ))}
    </NavigationContent>
  );
})();

const OTHER_ROUTES = [
  'Tabs',
  'Connect',
  'Setup',
  'PairingCode',
  'Viewer',
  'Backup',
  'InProgress',
  'RecentlyDeleted',
];
const Blank = () => null;

/**
 * Shows a screen on top of `Tabs`, with the app's providers and toasts. Whatever is not handed in
 * is a fake. `currentRoute()` tells where the screen has navigated to.
 */
export async function renderScreen(
  Screen: ComponentType,
  {
    params = undefined,
    platform = fakePlatform(),
    client = fakeClient(),
    session = fakeSession(),
    backup = fakeBackup(),
    library = fakeLibrary(),
    pictures = createPictureCache({
      cache: platform.cache,
      media: session.media,
      accountId: session.account.id,
    }),
  } = {},
) {
  const imports = { state: createStore(() => []) };
  const { storage } = platform;
  const answers = createSavedAnswers(storage, session);
  const pages = createSavedPages(storage, session);
  const services = { session, backup, imports, library, answers, pages, pictures, storage };
  const navigation = createNavigationContainerRef();
  // With no expiry there is no timer to outlive the test.
  const forever = { gcTime: Infinity, retry: false };
  const queries = new QueryClient({ defaultOptions: { queries: forever, mutations: forever } });
  refetchOnReturn(queries, session.live);
  refetchOnChange(queries, session.live);

  render(
    <GestureHandlerRootView>
      <PlatformContext value={platform}>
        <ClientContext value={client}>
          <AccountContext value={services}>
            <QueryClientProvider client={queries}>
              <NavigationContainer
                ref={navigation}
                initialState={{ routes: [{ name: 'Tabs' }, { name: 'Tested', params }] }}
              >
                <Stack.Navigator>
                  <Stack.Screen name="Tested" component={Screen} />
                  {OTHER_ROUTES.map((name) => (
                    <Stack.Screen key={name} name={name} component={Blank} />
                  ))}
                </Stack.Navigator>
              </NavigationContainer>
              <Toasts />
            </QueryClientProvider>
          </AccountContext>
        </ClientContext>
      </PlatformContext>
    </GestureHandlerRootView>,
  );
  await act(async () => {});
  return { ...services, platform, client, currentRoute: () => navigation.getCurrentRoute() };
}

/** Presses a control, and waits for the promises that this settles. */
export const press = (name: string | RegExp, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
