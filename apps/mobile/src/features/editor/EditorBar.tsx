import { spacing } from '@hearthroll/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text, TIGHT_TEXT_SCALE } from '../../components';

export function EditorBar({ isVideo, children }: { isVideo: boolean; children?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <Button
          label={t('common.cancel')}
          variant="plain"
          compact
          tight
          onPress={() => navigation.goBack()}
        />
      </View>
      <Text role="heading" variant="dialog" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
        {t(isVideo ? 'editor.trim.title' : 'editor.crop.title')}
      </Text>
      <View style={[styles.side, styles.end]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.snug },
  side: { flex: 1, flexDirection: 'row', paddingHorizontal: spacing.tight },
  end: { justifyContent: 'flex-end' },
});
