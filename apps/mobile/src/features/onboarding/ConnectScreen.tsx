import { addressOf, type FoundDevice } from '@hearthroll/client';
import { hasErrorCode } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { useClient } from '../../services';
import { DevicesAtHome } from '../discovery/DevicesAtHome';
import { HiddenWhileTyping } from '../discovery/HiddenWhileTyping';
import { DashedRow } from '../setup/ScanCard';
import { AddressForm } from './AddressForm';
import { Intro } from './Intro';
import { SignedOutNotice } from './SignedOutNotice';
import { SignInForm } from './SignInForm';

export function ConnectScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useClient();
  const [step, setStep] = useState<{ address: string } | { device: FoundDevice }>({ address: '' });
  const enterCode = () => navigation.navigate('PairingCode');

  /** Gives no device for one that answers but is not set up. */
  async function knock(address: string) {
    try {
      return { address, device: await client.findDevice(address) };
    } catch (error) {
      if (hasErrorCode(error, 'DEVICE_NOT_SET_UP')) return { address };
      throw error;
    }
  }

  async function open(addresses: string[]) {
    const answers = addresses.map(knock);
    // Where none answers, the first one's failure is the one to show.
    const { address, device } = await Promise.any(answers).catch(() => Promise.race(answers));
    if (!navigation.isFocused()) return;
    if (device) setStep({ device });
    else navigation.navigate('Setup', { address });
  }

  return (
    <Screen
      key={'device' in step ? 'signIn' : 'find'}
      title={t('onboarding.connect')}
      onBack={() => navigation.goBack()}
    >
      <SignedOutNotice />
      {'device' in step ? (
        <SignInForm
          device={step.device}
          onChangeDevice={() => setStep({ address: addressOf(step.device) })}
        />
      ) : (
        <>
          <Intro title={t('discovery.title')} message={t('discovery.message')} />
          <HiddenWhileTyping>
            <DevicesAtHome onOpen={open} onUseCode={enterCode} />
          </HiddenWhileTyping>
          <DashedRow
            icon={Ticket}
            title={t('discovery.code.title')}
            subtitle={t('discovery.code.detail')}
            onPress={enterCode}
          />
          <AddressForm address={step.address} onSubmit={(address) => open([address])} />
        </>
      )}
    </Screen>
  );
}
