import { spacing } from '@hearthroll/design-tokens';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';

export function Intro({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="lead" tone="neutral">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: spacing.snug, paddingTop: spacing.snug } });
