import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type RefAttributes } from 'react';
import { View, type ViewProps } from 'react-native';

export type ListRef<Item> = FlashListRef<Item>;

/**
 * A measurement may arrive after its cell has moved or gone, and FlashList throws if that names a
 * place past the list's new end: https://github.com/Shopify/flash-list/issues/2291
 */
function Cell({ onLayout, ...rest }: ViewProps) {
  const present = useRef(onLayout);
  useLayoutEffect(() => {
    present.current = onLayout;
    return () => (present.current = undefined);
  }, [onLayout]);
  return <View {...rest} onLayout={(event) => present.current?.(event)} />;
}

/** A FlashList that can safely shrink. */
export function List<Item>(props: FlashListProps<Item> & RefAttributes<ListRef<Item>>) {
  return <FlashList CellRendererComponent={Cell} {...props} />;
}
