import type { Asset } from '@hearthroll/contracts';
import { spacing } from '@hearthroll/design-tokens';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { Cover } from '../albums/Cover';

/** What a form is about to change, and its value so far. */
export function Subject({ assets, detail }: { assets: Asset[]; detail: string }) {
  const { t } = useTranslation();
  const [first = null] = assets;
  const count = assets.length;
  return (
    <View accessible style={styles.row}>
      <Cover asset={first} icon={ImageIcon} />
      <View style={styles.words}>
        <Text variant="row" numberOfLines={2}>
          {count === 1 ? first?.fileName : t('corrections.items', { count })}
        </Text>
        <Text tone="neutral">{detail}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  words: { flex: 1 },
});
