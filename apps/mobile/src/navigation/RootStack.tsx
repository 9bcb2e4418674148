import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, type ReactNode } from 'react';
import { useTheme } from '../theme';
import type { RootRoutes } from './routes';
import { screenLayout } from './screen-layout';

export const Stack = createStackNavigator<RootRoutes>();

/** A stack of `Stack.Screen`s in the app's colours. Each screen draws its own header. */
export function RootStack({
  initialState,
  children,
}: {
  initialState?: InitialState;
  children: ReactNode;
}) {
  const { scheme, colors } = useTheme();
  const theme = useMemo<Theme>(
    () => ({
      dark: scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.button,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.divider,
        notification: colors.danger,
      },
    }),
    [scheme, colors],
  );

  return (
    <NavigationContainer
      initialState={initialState}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
