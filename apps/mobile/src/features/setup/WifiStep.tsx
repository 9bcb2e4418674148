import { wifiDetailsSchema, type WifiDetails } from '@hearthroll/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../onboarding/FormField';
import { StepForm, type StepProps } from './StepForm';

export function useWifiForm() {
  const { t } = useTranslation();
  return useForm({
    defaultValues: { ssid: '', password: '' },
    resolver: zodResolver(wifiDetailsSchema, {
      error: ({ path }) =>
        t(path?.[0] === 'ssid' ? 'setup.wifi.nameInvalid' : 'setup.wifi.passwordInvalid'),
    }),
  });
}

export function WifiStep(step: StepProps<WifiDetails> & { message: string; submitLabel: string }) {
  const { t } = useTranslation();
  const { control, setFocus } = step.form;
  return (
    <StepForm {...step} title={t('setup.wifi.title')} busyMessage={t('setup.wifi.joining')}>
      {(submit) => (
        <>
          <FormField
            control={control}
            name="ssid"
            label={t('setup.wifi.name')}
            hint={t('setup.wifi.nameHint')}
            autoComplete="off"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <FormField
            control={control}
            name="password"
            label={t('setup.wifi.password')}
            hint={t('setup.wifi.passwordHint')}
            secureTextEntry
            autoComplete="off"
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
        </>
      )}
    </StepForm>
  );
}
