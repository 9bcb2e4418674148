import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '../../components';
import type { Selection } from '../library/selection';

export function SelectButton({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  return <IconButton icon={CircleCheck} label={t('library.select')} onPress={selection.begin} />;
}

/** What takes the place of a `Screen`'s title and actions while selecting. */
export function useSelectionHeader(selection: Selection) {
  const { t } = useTranslation();
  const count = useStore(selection.state, ({ isActive, chosen }) =>
    isActive ? chosen.size : null,
  );
  if (count === null) return null;
  return {
    title: t('library.selected', { count }),
    actions: <IconButton icon={X} label={t('library.stopSelecting')} onPress={selection.end} />,
  };
}
