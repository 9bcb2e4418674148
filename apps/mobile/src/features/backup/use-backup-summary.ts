import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccountServices } from '../../services';
import { nextStep, stateOf } from './backup-state';
import { STATE_LOOKS } from './state-looks';
import { summarize } from './summary';

/** The live status, with its state as it should be shown now, in words, icon and tone. */
export function useBackupSummary() {
  // Renders again when the language changes.
  useTranslation();
  const status = useStore(useAccountServices().backup.status);
  const [shown, setShown] = useState(stateOf(status));
  const [next, afterMs] = nextStep(shown, stateOf(status));
  if (afterMs === 0 && next !== shown) setShown(next);

  useEffect(() => {
    if (afterMs === 0) return;
    const timer = setTimeout(() => setShown(next), afterMs);
    return () => clearTimeout(timer);
  }, [next, afterMs]);

  return { status, state: shown, ...STATE_LOOKS[shown], ...summarize(shown, status) };
}
