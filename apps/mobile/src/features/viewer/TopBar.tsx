import type { TimelineItem } from '@hearthroll/client';
import { onPhoto, radii, sizes, spacing } from '@hearthroll/design-tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { IconButton, Text, TIGHT_TEXT_SCALE } from '../../components';
import { useAccountServices } from '../../services';
import { touchStyles } from '../../theme';
import { formatDayTitle, formatTime } from '../../utils/format';
import { usePicture } from '../pictures/use-picture';

interface TopBarProps {
  item: TimelineItem | undefined;
  isMoving: boolean;
  onToggleMotion: () => void;
  onClose: () => void;
}

export function TopBar({ item, isMoving, onToggleMotion, onClose }: TopBarProps) {
  const { t } = useTranslation();
  const liveInk = isMoving ? onPhoto.stage : onPhoto.text;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.shade}>
      <View style={styles.row}>
        <View style={styles.side}>
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            variant="onPhoto"
            onPress={onClose}
          />
        </View>
        {item && <Title item={item} />}
        <View style={[styles.side, styles.end]}>
          {item?.asset?.hasMotion && (
            <Pressable
              role="button"
              aria-label={t(isMoving ? 'viewer.stopLive' : 'viewer.playLive')}
              onPress={onToggleMotion}
              style={({ pressed }) => [styles.liveTarget, pressed && touchStyles.pressed]}
            >
              <View style={[styles.live, isMoving && styles.moving]}>
                <CircleDotDashed size={16} color={liveInk} />
                <Text variant="tab" style={{ color: liveInk }}>
                  {t('viewer.live')}
                </Text>
              </View>
            </Pressable>
          )}
        </View>
      </View>
    </SafeAreaView>
  );
}

/** The day and time, and why the picture is not sharp where it is not. */
function Title({ item }: { item: TimelineItem }) {
  const { t } = useTranslation();
  const { live } = useAccountServices().session;
  const isOffline = useStore(live, ({ connection }) => connection === 'offline');
  const isBlurry = usePicture(item.asset, 'preview', 'open').step === 'failed' && !item.local;
  const remark = isOffline ? t('errors.DEVICE_UNREACHABLE') : isBlurry && t('viewer.smallCopy');
  const time = formatTime(item.takenAt);

  return (
    <View accessible role="heading" style={styles.title}>
      <Text variant="heading" centered maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.day}>
        {formatDayTitle(item.takenAt)}
      </Text>
      <Text variant="label" centered maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={styles.time}>
        {remark ? `${time} · ${remark}` : time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { backgroundColor: onPhoto.shade },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.snug,
    paddingVertical: 6,
  },
  side: { minWidth: 68 },
  end: { alignItems: 'flex-end' },
  title: { flex: 1 },
  day: { color: onPhoto.text },
  time: { color: onPhoto.textSecondary, fontWeight: '400' },
  liveTarget: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingRight: spacing.tight,
  },
  live: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tight,
    paddingHorizontal: spacing.snug,
    paddingVertical: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: onPhoto.textSecondary,
  },
  moving: { backgroundColor: onPhoto.text, borderColor: onPhoto.text },
});
