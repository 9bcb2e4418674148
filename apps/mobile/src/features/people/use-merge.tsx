import type { Person } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dialog, showToast } from '../../components';
import { useChange } from '../actions/use-change';
import { Portrait } from './Portrait';
import { usePeople } from './queries';

/** Asks whether another is the same as `person`, and if so gives `person` their photos. */
export function useMerge(person: Person, onMerged: () => void) {
  const { t } = useTranslation();
  const people = usePeople();
  const { tryChange } = useChange();
  // The other stays while the dialog fades.
  const [{ other, visible }, setAsked] = useState<{ other?: Person; visible: boolean }>({
    visible: false,
  });
  const close = () => setAsked({ other, visible: false });

  async function merge() {
    close();
    if (!other || !(await tryChange(() => people.merge(other.id, person.id)))) return;
    showToast(t('people.merge.done'));
    onMerged();
  }

  const name = person.name ?? other?.name;
  const question = (
    <Dialog
      visible={visible}
      title={t('people.merge.question')}
      message={name ? t('people.merge.named', { name }) : t('people.merge.unnamed')}
      confirm={{ label: t('people.merge.action'), onPress: () => void merge() }}
      onCancel={close}
    >
      <View style={styles.pair}>
        <Portrait faceId={person.coverFaceId} size={96} />
        <Portrait faceId={other?.coverFaceId ?? null} size={96} />
      </View>
    </Dialog>
  );
  return { question, ask: (chosen: Person) => setAsked({ other: chosen, visible: true }) };
}

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.card,
    paddingVertical: spacing.tight,
  },
});
