import type { SignInState } from '@hearthroll/client';
import { ChoosePasswordScreen } from '../features/onboarding/ChoosePasswordScreen';
import { ConnectScreen } from '../features/onboarding/ConnectScreen';
import { ForgotPasswordScreen } from '../features/onboarding/ForgotPasswordScreen';
import { OpenLibraryScreen } from '../features/onboarding/OpenLibraryScreen';
import { PairingCodeScreen } from '../features/onboarding/PairingCodeScreen';
import { RecoveryCodeScreen } from '../features/onboarding/RecoveryCodeScreen';
import { WelcomeScreen } from '../features/onboarding/WelcomeScreen';
import { SetupScreen } from '../features/setup/SetupScreen';
import { justSetUp } from '../features/setup/first-screens';
import { RootStack, Stack } from './RootStack';

/** Only the current step's routes exist, so Back never returns to a step that is over. */
export function SignInNavigator({ state }: { state: SignInState }) {
  return (
    <RootStack>
      {state.step === 'signedOut' && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="Setup" component={SetupScreen} />
          <Stack.Screen name="Connect" component={ConnectScreen} />
          <Stack.Screen name="PairingCode" component={PairingCodeScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        </>
      )}
      {state.step === 'openLibrary' && (
        <Stack.Screen name="OpenLibrary">{() => <OpenLibraryScreen {...state} />}</Stack.Screen>
      )}
      {state.step === 'choosePassword' && (
        <Stack.Screen name="ChoosePassword">
          {() => <ChoosePasswordScreen {...state} />}
        </Stack.Screen>
      )}
      {state.step === 'saveRecoveryCode' && (
        <Stack.Screen name="RecoveryCode">
          {() => (
            <RecoveryCodeScreen
              recoveryCode={state.recoveryCode}
              continues={justSetUp.has(state.session.device.id)}
            />
          )}
        </Stack.Screen>
      )}
    </RootStack>
  );
}
