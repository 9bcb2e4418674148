import { radii, sizes, spacing } from '@hearthroll/design-tokens';
import { hasErrorCode } from '@hearthroll/contracts';
import { useEffect } from 'react';
import { View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';
import { describeError } from '../i18n';
import { makeStyles, useTheme, type Tone } from '../theme';
import { Button, type Action } from './Button';
import { Text, TIGHT_TEXT_SCALE } from './Text';
import { TONE_ICONS } from './tone-icons';
import { useAnnouncement } from './use-announcement';
import { TAB_BAR_HEIGHT, useTabBarOffset } from './use-tab-bar-inset';

const READING_TIME_MS = 4000;
const DECIDING_TIME_MS = 8000;

interface ToastContent {
  message: string;
  tone?: Tone;
  action?: Action;
}

export function showToast(message: string, options: Omit<ToastContent, 'message'> = {}): void {
  Toast.show({
    type: 'card',
    props: { message, ...options },
    visibilityTime:
      options.action || options.tone === 'danger' ? DECIDING_TIME_MS : READING_TIME_MS,
  });
}

/** Says what went wrong. What the person cancelled themselves needs no words. */
export function showError(error: unknown): void {
  if (!hasErrorCode(error, 'CANCELLED')) showToast(describeError(error), { tone: 'danger' });
}

function ToastCard({ message, tone = 'success', action }: ToastContent) {
  const { ink } = useTheme().tones[tone];
  const styles = useStyles();
  const Icon = TONE_ICONS[tone];
  useAnnouncement(message);
  return (
    <View style={[styles.card, { borderColor: ink }]}>
      <Icon size={20} color={ink} />
      <Text
        role="alert"
        variant="row"
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant="secondary"
          compact
          tight
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const config: ToastConfig = {
  // The library only moves a hidden toast off the screen, where a screen reader would still find it.
  card: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

const useClearance = create(() => 0);

/** Keeps toasts clear of this much of the screen's lower end, while the caller is mounted. */
export function useToastClearance(points: number): void {
  useEffect(() => {
    useClearance.setState(points);
    return () => useClearance.setState(0);
  }, [points]);
}

/** Where toasts appear: above the tab bar, within a thumb's reach. */
export function Toasts() {
  const marginBottom = Math.max(useTabBarOffset() + TAB_BAR_HEIGHT, useClearance());
  const styles = useStyles();
  return (
    <View style={styles.stage}>
      <View style={[styles.space, { marginBottom }]}>
        <Toast type="card" config={config} position="bottom" bottomOffset={spacing.gap} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  stage: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  space: { flex: 1, pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    width: '92%',
    maxWidth: 480,
    minHeight: sizes.touchTarget + 14,
    padding: 6,
    paddingLeft: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.card,
    boxShadow: shadows.tabBar,
  },
  message: { flex: 1, paddingVertical: 6, paddingRight: spacing.snug },
}));
