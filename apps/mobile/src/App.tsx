import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from './components';
// Metro loads a module at its first use, and `useTranslation` does not name this one.
import './i18n/instance';
import { CrashScreen } from './navigation/CrashScreen';
import { Root } from './navigation/Root';
import type { Platform } from './platform/types';
import { PlatformContext } from './services/context';
import { ThemeContext, useSystemTheme } from './theme';

export function App({ platform }: { platform: Platform }) {
  const theme = useSystemTheme();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.page }}>
      <StatusBar barStyle={theme.scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeContext value={theme}>
          <PlatformContext value={platform}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <Root />
            </ErrorBoundary>
          </PlatformContext>
          <Toasts />
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
