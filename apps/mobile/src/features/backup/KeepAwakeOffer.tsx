import { spacing } from '@hearthroll/design-tokens';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Row } from '../../components';
import { useChangeSettings } from './use-change-settings';

export function KeepAwakeOffer() {
  const { t } = useTranslation();
  const change = useChangeSettings();
  return (
    <Card variant="rows">
      <Row icon={Sun} title={t('backup.offer.title')} subtitle={t('backup.offer.message')} />
      <View style={styles.answers}>
        <Button
          compact
          variant="secondary"
          label={t('backup.offer.decline')}
          onPress={() => change({ keepAwake: false })}
          style={styles.answer}
        />
        <Button
          compact
          label={t('backup.offer.accept')}
          onPress={() => change({ keepAwake: true })}
          style={styles.answer}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.snug,
    padding: spacing.card,
    paddingTop: 0,
  },
  answer: { flexGrow: 1 },
});
