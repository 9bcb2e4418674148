import type { Asset } from '@hearthroll/contracts';
import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '../../theme';

export interface AssetAction {
  label: string;
  /** For the selection bar, which has room for one word. */
  shortLabel?: string;
  icon: LucideIcon;
  tone?: Tone;
  /** Says itself how it went, and never rejects. Resolves to whether it was done. */
  run: (assets: Asset[]) => Promise<boolean>;
}

/** What can be done in one list, such as an album, that cannot in the library. */
export interface ListActions {
  extraAction?: AssetAction;
  /** For one asset at a time. */
  singleAction?: AssetAction;
}
