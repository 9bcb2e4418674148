import { radii, spacing } from '@hearthroll/design-tokens';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Button, IconTile, ProgressBar, Text } from '../../components';
import { useAnnouncement } from '../../components/use-announcement';
import { useAccountServices, usePlatform } from '../../services';
import { makeStyles } from '../../theme';
import { formatBytes } from '../../utils/format';
import { sweepCopies, transferProgress, type TransferProgress } from './transfer';
import { useAndroidBack } from './use-android-back';

/** A photo at home arrives sooner than this, and then nothing flickers. */
const SHOW_AFTER_MS = 350;

/**
 * Shows the download behind Share and Save to phone. It is no `Modal`, because iOS will not
 * open the share sheet while one is still closing.
 */
export function TransferOverlay() {
  const { cache } = usePlatform();
  const accountId = useAccountServices().session.account.id;
  const progress = useStore(transferProgress);

  useEffect(() => {
    void sweepCopies(cache, accountId);
    return () => transferProgress.getState()?.cancel();
  }, [cache, accountId]);

  return progress && <TransferCard {...progress} />;
}

function TransferCard({ purpose, count, doneBytes, totalBytes, cancel }: TransferProgress) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(purpose === 'share' ? 'actions.sharing' : 'actions.saving', { count });
  const opacity = useSharedValue(0);

  useEffect(() => opacity.set(withDelay(SHOW_AFTER_MS, withTiming(1))), [opacity]);
  useAnnouncement(title);
  useAndroidBack(cancel);

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.scrim, { opacity }]}
    >
      <View style={styles.card}>
        <View style={styles.heading}>
          <IconTile icon={purpose === 'share' ? Share : Download} size={44} />
          <View style={styles.words}>
            <Text variant="heading">{title}</Text>
            {totalBytes > 0 && (
              <Text tone="neutral" style={styles.figures}>
                {t('actions.bytes', {
                  done: formatBytes(doneBytes),
                  total: formatBytes(totalBytes),
                })}
              </Text>
            )}
          </View>
        </View>
        <ProgressBar fraction={doneBytes / totalBytes} label={title} />
        <Button label={t('common.cancel')} variant="secondary" compact onPress={cancel} />
      </View>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.card,
    padding: spacing.gutter,
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.glassBorder,
    backgroundColor: colors.card,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  words: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
}));
