import type { Asset } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { createScreenAnswer } from '../../navigation/screen-answer';

export interface PickOptions {
  title: string;
  /** The words on the button that ends the choice. */
  confirmLabel?: string;
  max?: number;
}

const picked = createScreenAnswer<Asset[] | null>(null);
export const finishPicking = picked.give;

/** Opens the library to choose from. Resolves to null if the person goes back instead. */
export function usePickAssets() {
  const navigation = useNavigation();
  return useCallback(
    (options: PickOptions) => picked.waitAfter(() => navigation.navigate('PickAssets', options)),
    [navigation],
  );
}
