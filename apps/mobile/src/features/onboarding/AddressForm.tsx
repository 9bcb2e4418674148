import type { FoundDevice } from '@hearthroll/client';
import { hasErrorCode } from '@hearthroll/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Card } from '../../components';
import { describeError } from '../../i18n';
import { useClient } from '../../services';
import { FormField } from './FormField';
import { Intro } from './Intro';
import { Progress } from './Progress';

const schema = z.object({ address: z.string().trim().min(1) });

interface AddressFormProps {
  address: string;
  onFound: (device: FoundDevice) => void;
}

export function AddressForm({ address, onFound }: AddressFormProps) {
  const { t } = useTranslation();
  const client = useClient();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { address },
    resolver: zodResolver(schema, { error: () => t('onboarding.address.missing') }),
  });
  const { isSubmitting, errors } = formState;

  const find = handleSubmit(async (values) => {
    try {
      onFound(await client.findDevice(values.address));
    } catch (error) {
      const type = hasErrorCode(error, 'DEVICE_UNREACHABLE') ? 'unreachable' : 'refused';
      setError('address', { type, message: describeError(error) });
    }
  });
  const submit = () => void (isSubmitting || find());

  return (
    <>
      <Intro title={t('onboarding.address.title')} message={t('onboarding.address.message')} />
      <Card variant="hero">
        <FormField
          control={control}
          name="address"
          label={t('onboarding.address.label')}
          hint={
            errors.address?.type === 'unreachable'
              ? t('onboarding.address.unreachable')
              : t('onboarding.address.hint')
          }
          placeholder={t('onboarding.address.example')}
          inputMode="url"
          autoComplete="off"
          autoFocus
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <Button label={t('onboarding.address.submit')} busy={isSubmitting} onPress={submit} />
        {isSubmitting && <Progress message={t('onboarding.address.looking')} />}
      </Card>
    </>
  );
}
