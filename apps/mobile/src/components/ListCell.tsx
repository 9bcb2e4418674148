import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of any FlashList that can shrink. A measurement may arrive after its
 * cell has moved or gone, and FlashList throws if that names a place past the list's new end:
 * https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ onLayout, ...rest }: ViewProps) {
  const present = useRef(onLayout);
  useLayoutEffect(() => {
    present.current = onLayout;
    return () => (present.current = undefined);
  }, [onLayout]);
  return <View {...rest} onLayout={(event) => present.current?.(event)} />;
}
