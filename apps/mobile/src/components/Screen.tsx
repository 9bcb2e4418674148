import { sizes, spacing } from '@hearthroll/design-tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme';
import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { Text, TIGHT_TEXT_SCALE } from './Text';
import { useTabBarInset } from './use-tab-bar-inset';

/** On a tablet, or a phone held sideways, text and cards keep to a column this wide. */
export const COLUMN_WIDTH = 640;

interface ScreenProps {
  title?: string;
  /** Shows the back button. */
  onBack?: () => void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /**
   * False for a screen with a list of its own. Its children then fill all the space under the
   * header, with no padding, and should end `useTabBarInset()` above the lower edge.
   */
  scroll?: boolean;
  /** Rests at the lower edge, or follows the content where that overflows. Needs `scroll`. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({ title, onBack, actions, scroll = true, footer, children }: ScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useTabBarInset();

  return (
    <View style={styles.page}>
      <Backdrop />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        {title !== undefined && (
          <View style={[styles.header, scroll && styles.column]}>
            {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
            <Text
              role="heading"
              aria-hidden={title === ''}
              variant={onBack ? 'section' : 'title'}
              maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
              numberOfLines={2}
              style={styles.fill}
            >
              {title}
            </Text>
            {actions}
          </View>
        )}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              styles.column,
              { paddingBottom: bottom + spacing.gutter },
            ]}
          >
            {children}
            {footer && <View style={styles.footer}>{footer}</View>}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: sizes.touchTarget + 2 * spacing.snug,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.snug,
  },
  content: {
    flexGrow: 1,
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.snug,
  },
  footer: { marginTop: 'auto', gap: spacing.gap },
}));
