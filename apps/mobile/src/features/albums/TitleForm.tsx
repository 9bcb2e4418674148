import { MAX_ALBUM_TITLE_CHARS, newAlbumSchema } from '@hearthroll/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice } from '../../components';
import { describeError } from '../../i18n';
import { useChange } from '../actions/use-change';
import { useLeaveGuard } from '../actions/use-leave-guard';
import { FormField } from '../onboarding/FormField';

const schema = newAlbumSchema.pick({ title: true });

interface TitleFormProps<Result> {
  title?: string;
  submitLabel: string;
  save: (title: string) => Promise<Result>;
  /** Leaves the screen. */
  onSaved: (result: Result) => void;
}

export function TitleForm<Result>({
  title = '',
  submitLabel,
  save,
  onSaved,
}: TitleFormProps<Result>) {
  const { t } = useTranslation();
  const { change } = useChange();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { title },
    resolver: zodResolver(schema, {
      error: () => t('albums.form.invalid', { max: MAX_ALBUM_TITLE_CHARS }),
    }),
  });
  const { isDirty, isSubmitting, errors } = formState;
  const { question, unguarded } = useLeaveGuard(isDirty);

  const send = handleSubmit(async (values) => {
    try {
      const result = await change(() => save(values.title));
      unguarded(() => onSaved(result));
    } catch (error) {
      setError('root', { message: describeError(error) });
    }
  });
  const submit = () => void (isSubmitting || send());

  return (
    <Card variant="hero">
      <FormField
        control={control}
        name="title"
        label={t('albums.form.title')}
        placeholder={t('albums.form.example')}
        autoCapitalize="sentences"
        autoComplete="off"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {errors.root?.message && <Notice tone="danger" message={errors.root.message} />}
      <Button label={submitLabel} busy={isSubmitting} onPress={submit} />
      {question}
    </Card>
  );
}
