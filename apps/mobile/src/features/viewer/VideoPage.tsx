import type { TimelineItem } from '@hearthroll/client';
import { onPhoto, radii, spacing } from '@hearthroll/design-tokens';
import Hourglass from 'lucide-react-native/icons/hourglass';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccountServices, usePlatform } from '../../services';
import { spokenName } from '../pictures/item-facts';
import { Player } from './Player';
import { explainNoPicture } from './showing';
import { StageNote } from './StageNote';
import { Still } from './Still';
import { usePlaybackCopy } from './use-playback-copy';

interface VideoPageProps {
  item: TimelineItem;
  isOpen: boolean;
  /** The bars' heights: the system's controls must lie between them. */
  between: { top: number; bottom: number };
}

/** Plays while its page is open. The poster covers the player until there is a picture. */
export function VideoPage({ item, isOpen, between }: VideoPageProps) {
  const { t } = useTranslation();
  const { photos } = usePlatform();
  const { session } = useAccountServices();
  const isOffline = useStore(session.live, ({ connection }) => connection === 'offline');
  const { asset, local } = item;

  const [attempt, setAttempt] = useState({ failures: 0, isReady: false });
  const startOver = () => setAttempt({ failures: 0, isReady: false });
  if (!isOpen && (attempt.failures > 0 || attempt.isReady)) startOver();

  // The phone's own copy starts sooner and needs no network; the device's is there if it fails.
  const originals = [
    ...(local ? [async () => ({ url: photos.videoUri(local.localId), headers: {} })] : []),
    ...(asset ? [() => session.media.get(asset.id, asset.currentVersionId)] : []),
  ];
  const needsCopy = attempt.failures === originals.length && asset?.pictureState !== 'failed';
  const copy = usePlaybackCopy(needsCopy && asset ? asset : null);
  const locate = originals[attempt.failures] ?? copy.locate;
  const isLoading = locate ? !attempt.isReady : copy.isComing && copy.progress === undefined;

  function explain() {
    if (copy.isComing) {
      const message = t('viewer.video.converting', { progress: copy.progress });
      return { icon: Hourglass, title: t('viewer.video.preparing'), message };
    }
    if (asset?.pictureState === 'failed') return { icon: VideoOff, ...explainNoPicture(item) };
    const action = { label: t('common.tryAgain'), onPress: startOver };
    if (asset && isOffline) {
      const title = t('errors.DEVICE_UNREACHABLE');
      return { icon: WifiOff, title, message: t('viewer.video.offline'), action };
    }
    const message = t(asset ? 'viewer.video.kept' : 'viewer.noPicture.onPhone');
    return { icon: VideoOff, title: t('viewer.video.unplayable'), message, action };
  }

  return (
    <View role="figure" style={[StyleSheet.absoluteFill, between]}>
      {isOpen && locate && (
        <Player
          key={attempt.failures}
          locate={locate}
          controls
          onReady={() => setAttempt({ ...attempt, isReady: true })}
          onError={() => setAttempt({ failures: attempt.failures + 1, isReady: false })}
        />
      )}
      <View
        accessible
        role="img"
        aria-label={spokenName(item)}
        style={[StyleSheet.absoluteFill, styles.poster, attempt.isReady && styles.hidden]}
      >
        <Still item={item} isOpen={isOpen} />
        {isOpen && isLoading && (
          <View style={styles.spinner}>
            <ActivityIndicator aria-hidden color={onPhoto.text} />
          </View>
        )}
      </View>
      {!locate && !isLoading && <StageNote {...explain()} low={asset?.pictureState === 'ready'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  hidden: { opacity: 0 },
  spinner: { padding: spacing.card, borderRadius: radii.pill, backgroundColor: onPhoto.shade },
});
