import { formatAddress, type FoundDevice } from '@hearthroll/client';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { AddressForm } from './AddressForm';
import { SignedOutNotice } from './SignedOutNotice';
import { SignInForm } from './SignInForm';

export function ConnectScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [step, setStep] = useState<{ address: string } | { device: FoundDevice }>({ address: '' });

  return (
    <Screen title={t('onboarding.connect')} onBack={() => navigation.goBack()}>
      <SignedOutNotice />
      {'device' in step ? (
        <SignInForm
          device={step.device}
          onChangeDevice={() => setStep({ address: formatAddress(step.device.address) })}
        />
      ) : (
        <AddressForm address={step.address} onFound={(device) => setStep({ device })} />
      )}
    </Screen>
  );
}
