import type { Asset } from '@hearthroll/contracts';
import { compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import { useAssetActions } from './use-asset-actions';

export interface AssetAction {
  label: string;
  icon: LucideIcon;
  tone?: Tone;
  /** Says itself how it went, and never rejects. Resolves to whether it was done. */
  run: (assets: Asset[]) => Promise<boolean>;
}

/** What the viewer and a selection offer under More, and the sheets that those open. */
export function useMoreActions(_assets: Asset[]) {
  const { t } = useTranslation();
  const { saveToPhone } = useAssetActions();
  const actions: AssetAction[] = compact([
    { label: t('actions.saveToPhone'), icon: Download, run: saveToPhone },
  ]);
  return { actions, sheets: null };
}
