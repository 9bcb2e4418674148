import { hasErrorCode } from '@hearthroll/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Card } from '../../components';
import { describeError } from '../../i18n';
import { FormField } from './FormField';
import { Progress } from './Progress';

const schema = z.object({ address: z.string().trim().min(1) });

interface AddressFormProps {
  address: string;
  onSubmit: (address: string) => Promise<void>;
}

export function AddressForm({ address, onSubmit }: AddressFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { address },
    resolver: zodResolver(schema, { error: () => t('discovery.address.missing') }),
  });
  const { isSubmitting, errors } = formState;

  const find = handleSubmit(async (values) => {
    try {
      await onSubmit(values.address);
    } catch (error) {
      const type = hasErrorCode(error, 'DEVICE_UNREACHABLE') ? 'unreachable' : 'refused';
      setError('address', { type, message: describeError(error) });
    }
  });
  const submit = () => void (isSubmitting || find());

  return (
    <Card>
      <FormField
        control={control}
        name="address"
        label={t('discovery.address.label')}
        hint={
          errors.address?.type === 'unreachable'
            ? t('discovery.address.unreachable')
            : t('discovery.address.hint')
        }
        placeholder={t('discovery.address.example')}
        inputMode="url"
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button
        label={t('discovery.address.submit')}
        variant="secondary"
        busy={isSubmitting}
        onPress={submit}
      />
      {isSubmitting && <Progress message={t('discovery.address.looking')} />}
    </Card>
  );
}
