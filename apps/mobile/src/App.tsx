import { StatusBar } from 'react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from './components';
import { CrashScreen } from './navigation/CrashScreen';
import { Root } from './navigation/Root';
import type { Platform } from './platform/types';
import { PlatformContext } from './services/context';
import { makeStyles, useTheme } from './theme';

export function App({ platform }: { platform: Platform }) {
  const { scheme } = useTheme();
  const styles = useStyles();
  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
        <PlatformContext value={platform}>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <Root />
          </ErrorBoundary>
        </PlatformContext>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  app: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
}));
