import { radii, spacing } from '@hearthroll/design-tokens';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { COLUMN_WIDTH } from './Screen';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** iOS alone calls this, once the sheet has faded. */
  onGone?: () => void;
  children: ReactNode;
}

/** A panel at the lower edge, as tall as its content, which scrolls where it must. */
export function Sheet({ visible, title, onClose, onGone, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay visible={visible} label={title} onClose={onClose} onGone={onGone} style={styles.place}>
      <View style={styles.sheet}>
        <View style={styles.header}>
          <Text role="heading" variant="dialog" style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.gutter }]}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  place: { justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '85%',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.glassBorder,
    backgroundColor: colors.page,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.card,
    paddingBottom: spacing.tight,
  },
  title: { flex: 1 },
  content: { gap: spacing.card, paddingHorizontal: spacing.gutter, paddingTop: spacing.snug },
}));
