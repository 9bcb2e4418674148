import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components';

/** Asks before a form with unsaved changes is left. Once they are saved, leave through `unguarded`. */
export function useLeaveGuard(isDirty: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  const isSaved = useRef(false);
  usePreventRemove(isDirty, ({ data: { action } }) =>
    isSaved.current ? navigation.dispatch(action) : setHeld(action),
  );

  function unguarded(leave: () => void) {
    isSaved.current = true;
    if (navigation.isFocused()) leave();
  }
  function discard() {
    setHeld(undefined);
    if (held) navigation.dispatch(held);
  }

  const question = (
    <Dialog
      visible={held !== undefined}
      destructive
      icon={Eraser}
      title={t('albums.discard.title')}
      message={t('albums.discard.message')}
      confirm={{ label: t('albums.discard.confirm'), onPress: discard }}
      onCancel={() => setHeld(undefined)}
    />
  );
  return { question, unguarded };
}
