import { hasErrorCode, newMemberSchema } from '@hearthroll/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Screen, Text } from '../../components';
import { describeError } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { FormField } from '../onboarding/FormField';
import { useFamily } from './use-family';

export function AddMemberScreen({ navigation }: RootScreenProps<'AddMember'>) {
  const { t } = useTranslation();
  const family = useFamily();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { username: '' },
    resolver: zodResolver(newMemberSchema, { error: () => t('family.add.invalid') }),
  });
  const { isSubmitting, errors } = formState;

  const add = handleSubmit(async ({ username }) => {
    try {
      const pairing = await family.add(username);
      if (navigation.isFocused()) navigation.replace('MemberCode', { ...pairing, username });
    } catch (error) {
      const place = hasErrorCode(error, 'USERNAME_TAKEN') ? 'username' : 'root';
      setError(place, { message: describeError(error) });
    }
  });
  const submit = () => void (isSubmitting || add());

  return (
    <Screen title={t('family.add.title')} onBack={navigation.goBack}>
      <Text variant="lead" tone="neutral">
        {t('family.add.message')}
      </Text>
      <Card variant="hero">
        <FormField
          control={control}
          name="username"
          label={t('family.add.username')}
          hint={t('family.add.hint')}
          autoComplete="off"
          autoFocus
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        {errors.root?.message && <Notice tone="danger" message={errors.root.message} />}
        <Button label={t('family.add.submit')} busy={isSubmitting} onPress={submit} />
      </Card>
    </Screen>
  );
}
