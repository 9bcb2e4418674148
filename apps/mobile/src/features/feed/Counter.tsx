import { countCharacters } from '@hearthroll/contracts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../components';

/** Text past the limit is never cut off: the person chooses what goes. */
export function Counter({ text, limit }: { text: string; limit: number }) {
  const { t } = useTranslation();
  const used = countCharacters(text);
  return used > limit ? (
    <Text role="alert" variant="label" tone="danger" style={styles.counter}>
      {t('feed.tooLong', { count: used - limit })}
    </Text>
  ) : (
    <Text variant="label" tone="neutral" style={styles.counter}>
      {t('feed.counter', { used, limit })}
    </Text>
  );
}

const styles = StyleSheet.create({
  counter: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
