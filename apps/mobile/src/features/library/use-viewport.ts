import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useMemo } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';
import { useAccountServices } from '../../services';
import { createViewport, type Viewport } from './viewport';

interface Margins {
  /** Assumed until it is measured, so that the grid does not jump then. */
  headerHeight: number;
  bottomInset: number;
}

/** A view of the library, which follows it while the screen is in front. */
export function useViewport({ headerHeight, bottomInset }: Margins): Viewport {
  const { library } = useAccountServices();
  const { fontScale } = useWindowDimensions();
  const viewport = useMemo(
    () => createViewport(library, { ...Dimensions.get('window'), headerHeight }),
    [library, headerHeight],
  );
  useLayoutEffect(
    () => viewport.reshape({ bottomInset, fontScale }),
    [viewport, bottomInset, fontScale],
  );
  useEffect(() => void library.refresh(), [library]);
  useFocusEffect(useCallback(() => viewport.follow(), [viewport]));
  return viewport;
}
