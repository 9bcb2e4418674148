import { MAX_PERSON_NAME_CHARS, personNameSchema, type Person } from '@hearthroll/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Button, Card, Notice, Screen } from '../../components';
import { describeError } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { useChange } from '../actions/use-change';
import { useLeaveGuard } from '../actions/use-leave-guard';
import { FormField } from '../onboarding/FormField';
import { Portrait } from './Portrait';
import { usePeople, useShelf } from './queries';
import { useMerge } from './use-merge';
import { WithPerson } from './WithPerson';

const schema = z.object({ name: personNameSchema });

export function PersonNameScreen({ route }: RootScreenProps<'PersonName'>) {
  return <WithPerson id={route.params.id}>{(person) => <NameForm person={person} />}</WithPerson>;
}

function NameForm({ person }: { person: Person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const people = usePeople();
  const { change } = useChange();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: person.name ?? '' },
    resolver: zodResolver(schema, {
      error: () => t('people.name.invalid', { max: MAX_PERSON_NAME_CHARS }),
    }),
  });
  const guard = useLeaveGuard(formState.isDirty);
  const leave = () => guard.unguarded(() => navigation.goBack());
  const saving = useMutation({
    mutationFn: (name: string | null) => change(() => people.change(person.id, { name })),
    onSuccess: leave,
  });
  const submit = () => void (saving.isPending || handleSubmit(({ name }) => saving.mutate(name))());

  const typed = personNameSchema.safeParse(useWatch({ control, name: 'name' })).data?.toLowerCase();
  const namesake = useShelf('familiar').data?.find(
    ({ id, name }) => id !== person.id && name !== null && name.toLowerCase() === typed,
  );
  const merge = useMerge(person, leave);

  return (
    <Screen title={t('people.name.title')} onBack={() => navigation.goBack()}>
      <Card variant="hero">
        <View style={styles.portrait}>
          <Portrait faceId={person.coverFaceId} size={80} />
        </View>
        <FormField
          control={control}
          name="name"
          label={t('people.name.label')}
          autoCapitalize="words"
          autoComplete="off"
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
        {namesake && (
          <Notice
            message={t('people.name.taken')}
            action={{ label: t('people.name.compare'), onPress: () => merge.ask(namesake) }}
          />
        )}
        {saving.error && <Notice tone="danger" message={describeError(saving.error)} />}
        <Button label={t('people.name.save')} busy={saving.isPending} onPress={submit} />
      </Card>
      {person.name !== null && (
        <Button
          variant="plain"
          label={t('people.name.remove')}
          disabled={saving.isPending}
          onPress={() => saving.mutate(null)}
        />
      )}
      {guard.question}
      {merge.question}
    </Screen>
  );
}

const styles = StyleSheet.create({ portrait: { alignItems: 'center' } });
