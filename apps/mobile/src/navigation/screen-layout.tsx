import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Marks each screen with its route's name, by which a UI test knows where it is. */
export function screenLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactNode;
}) {
  return (
    <View testID={`screen-${route.name}`} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
