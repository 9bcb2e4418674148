import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Logo } from '../components';
import { getAppServices } from '../services/app-services';
import { AccountContext, ClientContext, usePlatform } from '../services/context';
import { keepAccountLive } from '../services/keep-account-live';
import { SignedInNavigator } from './SignedInNavigator';
import { SignInNavigator } from './SignInNavigator';

/** Shows the account's screens, the way in, or the mark while the saved session is read. */
export function Root() {
  const { t } = useTranslation();
  const { showBoundary } = useErrorBoundary();
  const platform = usePlatform();
  const services = getAppServices(platform);
  const state = useStore(services.client.state);
  const { step } = state;
  const account = useStore(services.account);

  useEffect(() => keepAccountLive(platform), [platform]);

  useEffect(() => {
    const restore = () => void services.ready().catch(showBoundary);
    restore();
    // The keychain may have been unlocked, or the phone's language changed, in the meantime.
    const appState = AppState.addEventListener('change', (now) => now === 'active' && restore());
    return () => appState.remove();
  }, [services, step, showBoundary]);

  return (
    <ClientContext value={services.client}>
      {step !== 'restoring' && step !== 'signedIn' ? (
        <SignInNavigator state={state} />
      ) : account ? (
        <AccountContext key={account.session.account.id} value={account}>
          <SignedInNavigator />
        </AccountContext>
      ) : (
        <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.launch}>
          <Logo size={96} />
        </View>
      )}
    </ClientContext>
  );
}

const styles = StyleSheet.create({
  launch: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
