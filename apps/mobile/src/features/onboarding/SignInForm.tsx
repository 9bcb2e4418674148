import type { FoundDevice, SignInProgress } from '@hearthroll/client';
import { hasErrorCode, passwordSchema, usernameSchema } from '@hearthroll/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { Badge, Button, Card, Notice, showError } from '../../components';
import { DeviceHeading } from '../../components/DeviceHeading';
import { describeError } from '../../i18n';
import { useClient } from '../../services';
import { FormField } from './FormField';
import { Progress } from './Progress';

const schema = z.object({ username: usernameSchema, password: passwordSchema });

interface SignInFormProps {
  device: FoundDevice;
  onChangeDevice: () => void;
}

export function SignInForm({ device, onChangeDevice }: SignInFormProps) {
  const { t } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const [progress, setProgress] = useState<SignInProgress>();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: { username: '', password: '' },
    resolver: zodResolver(schema, {
      error: ({ path, input }) => {
        const field = path?.[0] === 'username' ? 'username' : 'password';
        return t(`onboarding.signIn.${field}.${input === '' ? 'missing' : 'invalid'}`);
      },
    }),
  });
  const { isSubmitting, errors } = formState;

  const signIn = handleSubmit(async ({ username, password }) => {
    Keyboard.dismiss();
    try {
      await client.signIn(device, username, password, { onProgress: setProgress });
    } catch (error) {
      if (hasErrorCode(error, 'WRONG_PASSWORD')) {
        setError('password', { message: describeError(error) }, { shouldFocus: true });
      } else if (!hasErrorCode(error, 'CANCELLED')) {
        setError('root', { message: describeError(error) });
      }
    }
    setProgress(undefined);
  });
  const submit = () => void (isSubmitting || signIn());
  const cancel = useCallback(() => void client.signOut().catch(showError), [client]);

  useEffect(() => {
    if (isSubmitting) return navigation.addListener('beforeRemove', cancel);
  }, [isSubmitting, navigation, cancel]);

  return (
    <>
      <Card>
        <DeviceHeading device={device}>
          <Badge tone="success" label={t('onboarding.signIn.found')} />
        </DeviceHeading>
      </Card>
      <Card variant="hero">
        <FormField
          control={control}
          name="username"
          label={t('onboarding.signIn.username.label')}
          autoComplete="username"
          autoFocus
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          control={control}
          name="password"
          label={t('onboarding.signIn.password.label')}
          secureTextEntry
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        {errors.root?.message && <Notice tone="danger" message={errors.root.message} />}
        <Button label={t('onboarding.signIn.submit')} busy={isSubmitting} onPress={submit} />
        {progress ? (
          <Progress message={t(`onboarding.signIn.${progress}`)} />
        ) : (
          <Button
            variant="plain"
            compact
            label={t('onboarding.forgot.link')}
            onPress={() => navigation.navigate('ForgotPassword', { device })}
          />
        )}
      </Card>
      <Button
        variant="plain"
        label={t(isSubmitting ? 'common.cancel' : 'onboarding.signIn.changeDevice')}
        onPress={isSubmitting ? cancel : onChangeDevice}
      />
    </>
  );
}
