import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { showToast } from '../../components';
import { useChange } from '../actions/use-change';
import { useLeaveGuard } from '../actions/use-leave-guard';
import { wasCorrected } from './use-corrections';

/** Resolves to a sentence where only a part of it could be done. */
export type Work = () => Promise<string | void>;

interface Saving {
  work: Work;
  undo: Work;
  doneMessage: string;
}

/** Saves a form's change and leaves, with Undo. After a failure the form stays as it is. */
export function useSaving(isDirty: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { attempt, change } = useChange();
  // A transition would stay pending along with the selection's, which waits for this screen.
  const [isSaving, setSaving] = useState(false);
  const { question, unguarded } = useLeaveGuard(isDirty && !isSaving);

  const takeBack = (undo: Work) =>
    attempt(async () => {
      const shortfall = await change(undo);
      if (shortfall) showToast(shortfall, { tone: 'danger' });
    });

  function save({ work, undo, doneMessage }: Saving): void {
    if (isSaving) return;
    Keyboard.dismiss();
    setSaving(true);
    void attempt(async () => {
      const shortfall = await change(work);
      const action = { label: t('actions.undo'), onPress: () => void takeBack(undo) };
      if (shortfall) showToast(shortfall, { tone: 'danger' });
      else showToast(doneMessage, { action });
      unguarded(() => {
        wasCorrected.give(!shortfall);
        navigation.goBack();
      });
    }).then(() => setSaving(false));
  }

  return { save, isSaving, question, goBack: () => navigation.goBack() };
}
