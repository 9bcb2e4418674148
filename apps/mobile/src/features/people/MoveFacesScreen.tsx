import { useMutation } from '@tanstack/react-query';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { Button, Screen, showError, showToast } from '../../components';
import type { RootScreenProps } from '../../navigation/routes';
import { assertReachable, useAccountServices, useRefresh } from '../../services';
import { PeopleShelves } from './PeopleShelves';
import { Prompt } from './Prompt';
import { usePeople } from './queries';

/** This one, the faces, and the person. */
const SCREENS_OF_A_PERSON = 3;

export function MoveFacesScreen({ route, navigation }: RootScreenProps<'MoveFaces'>) {
  const { t } = useTranslation();
  const { session } = useAccountServices();
  const people = usePeople();
  const refresh = useRefresh();
  const { id, faceIds, areAll } = route.params;
  const count = faceIds.length;

  const { mutate, isPending } = useMutation({
    async mutationFn(personId: string | null) {
      assertReachable(session);
      await people.moveFaces({ faceIds, personId });
      if (navigation.isFocused()) navigation.pop(areAll ? SCREENS_OF_A_PERSON : 1);
      showToast(t('people.move.done', { count }));
      await refresh();
    },
    onError: (error) => showError(error),
  });

  return (
    <Screen
      scroll={false}
      title={t('people.move.action', { count })}
      onBack={() => navigation.goBack()}
    >
      <PeopleShelves
        without={id}
        header={
          <Prompt faceId={faceIds[0] ?? null} text={t('people.move.prompt')}>
            <Button
              variant="secondary"
              compact
              icon={UserRoundPlus}
              label={t('people.move.someoneNew')}
              disabled={isPending}
              onPress={() => mutate(null)}
            />
          </Prompt>
        }
        onPress={(person) => isPending || mutate(person.id)}
      />
    </Screen>
  );
}
