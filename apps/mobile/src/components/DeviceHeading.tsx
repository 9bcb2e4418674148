import { addressOf, type FoundDevice } from '@hearthroll/client';
import { spacing } from '@hearthroll/design-tokens';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface DeviceHeadingProps {
  device: FoundDevice;
  /** Stands beside the name, or under it where the line is too short for both. */
  children: ReactNode;
}

export function DeviceHeading({ device, children }: DeviceHeadingProps) {
  return (
    <View style={styles.heading}>
      <IconTile icon={Server} size={44} />
      <View style={styles.beside}>
        <View accessible style={styles.words}>
          <Text variant="heading">{device.name}</Text>
          <Text tone="neutral">{addressOf(device)}</Text>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.gap },
  beside: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.snug,
  },
  words: { maxWidth: '100%' },
});
