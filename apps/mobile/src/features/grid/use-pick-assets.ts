import type { Asset } from '@hearthroll/contracts';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export interface PickOptions {
  title: string;
  /** The words on the button that ends the choice. */
  confirmLabel?: string;
  max?: number;
}

let answer: ((assets: Asset[] | null) => void) | undefined;

export function finishPicking(assets: Asset[] | null): void {
  answer?.(assets);
  answer = undefined;
}

/** Opens the library to choose from. Resolves to null if the person goes back instead. */
export function usePickAssets() {
  const navigation = useNavigation();
  return useCallback(
    (options: PickOptions) =>
      new Promise<Asset[] | null>((resolve) => {
        finishPicking(null);
        answer = resolve;
        navigation.navigate('PickAssets', options);
      }),
    [navigation],
  );
}
