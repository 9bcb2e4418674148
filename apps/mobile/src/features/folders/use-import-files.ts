import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { showError, showToast } from '../../components';
import { useAccountServices, usePlatform } from '../../services';

/** Opens the system's picker, and queues what is chosen. That needs no device in reach. */
export function useImportFiles() {
  const { t } = useTranslation();
  const { picker } = usePlatform();
  const { imports } = useAccountServices();
  const [isPicking, startPicking] = useTransition();

  async function pickFor(folderId: string, onQueued?: () => void) {
    const picked = await picker.pick();
    if (picked.length === 0) return;
    const leftOut = await imports.add(folderId, picked);
    if (leftOut[0]) {
      const words = { count: leftOut.length, name: leftOut[0].fileName };
      showToast(t('folders.import.leftOut', words), { tone: 'warning' });
    }
    if (leftOut.length < picked.length) onQueued?.();
  }

  const importFiles = (folderId: string, onQueued?: () => void) =>
    startPicking(() => pickFor(folderId, onQueued).catch(showError));
  return { importFiles, isPicking };
}
