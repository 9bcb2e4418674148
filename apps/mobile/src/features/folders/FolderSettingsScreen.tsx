import {
  DEFAULT_KEEP_VERSIONS,
  folderNameSchema,
  hasErrorCode,
  keepVersionsSchema,
  MAX_FOLDER_NAME_CHARS,
  MAX_KEEP_VERSIONS,
} from '@hearthroll/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Card, Dialog, Notice, Screen } from '../../components';
import { describeError } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { useChange } from '../actions/use-change';
import { useLeaveGuard } from '../actions/use-leave-guard';
import { FormField } from '../onboarding/FormField';
import { useFolders } from './use-folders';

/** Chinese keyboards can type full-width digits. */
const numberOf = (typed: string) => Number(typed.normalize('NFKC'));

const schema = z.object({
  name: folderNameSchema,
  keep: z.string().refine((typed) => keepVersionsSchema.safeParse(numberOf(typed)).success),
});

export function FolderSettingsScreen({ route, navigation }: RootScreenProps<'FolderSettings'>) {
  const { t } = useTranslation();
  const { folder, isForImport } = route.params ?? {};
  const folders = useFolders();
  const { change } = useChange();
  const { control, handleSubmit, getValues, setError, formState } = useForm({
    defaultValues: {
      name: folder?.name ?? '',
      keep: String(folder?.keepVersions ?? DEFAULT_KEEP_VERSIONS),
    },
    resolver: zodResolver(schema, {
      error: ({ path }) =>
        path?.[0] === 'name'
          ? t('folders.form.nameInvalid', { max: MAX_FOLDER_NAME_CHARS })
          : t('folders.form.keepInvalid', { max: MAX_KEEP_VERSIONS }),
    }),
  });
  const { isDirty, isSubmitting, errors } = formState;
  const { question, unguarded } = useLeaveGuard(isDirty);
  const [isAsking, setAsking] = useState(false);

  function leaveFor(id: string) {
    if (folder) navigation.goBack();
    else if (isForImport) navigation.popTo('CameraImport', { folderId: id });
    else navigation.replace('Folder', { id });
  }

  const save = (mayPrune: boolean) =>
    handleSubmit(async ({ name, keep }) => {
      const keepVersions = numberOf(keep);
      const mustAsk = !mayPrune && keepVersions < (folder?.keepVersions ?? 0);
      setAsking(mustAsk);
      if (mustAsk) return;
      try {
        const { id } = await change(() =>
          folder
            ? // Another phone may have raised the number since, and a rename must not lower it again.
              folders.change(
                folder.id,
                keepVersions === folder.keepVersions ? { name } : { name, keepVersions },
              )
            : folders.create(name, keepVersions),
        );
        unguarded(() => leaveFor(id));
      } catch (error) {
        const place = hasErrorCode(error, 'FOLDER_NAME_TAKEN') ? 'name' : 'root';
        setError(place, { message: describeError(error) });
      }
    })();
  const submit = () => void (isSubmitting || save(false));

  return (
    <Screen title={t(folder ? 'folders.settings' : 'folders.new')} onBack={navigation.goBack}>
      <Card variant="hero">
        <FormField
          control={control}
          name="name"
          label={t('folders.form.name')}
          placeholder={t('folders.form.example')}
          autoCapitalize="sentences"
          autoComplete="off"
          autoFocus={!folder}
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
        <FormField
          control={control}
          name="keep"
          label={t('folders.form.keep')}
          hint={t('folders.form.keepHint')}
          inputMode="numeric"
          autoComplete="off"
          onSubmitEditing={submit}
        />
        {errors.root?.message && <Notice tone="danger" message={errors.root.message} />}
        <Button
          label={t(folder ? 'albums.form.save' : 'folders.form.create')}
          busy={isSubmitting}
          onPress={submit}
        />
      </Card>
      {question}
      <Dialog
        visible={isAsking}
        destructive
        icon={RotateCcwClock}
        title={t('folders.prune.title')}
        message={t('folders.prune.message', { count: numberOf(getValues('keep')) })}
        confirm={{ label: t('folders.prune.confirm'), onPress: () => void save(true) }}
        onCancel={() => setAsking(false)}
      />
    </Screen>
  );
}
