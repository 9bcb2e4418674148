import type { TimelineItem } from '@hearthroll/client';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showToast } from '../../components';
import { useAccountServices } from '../../services';
import { placeholderOf, spokenName } from '../pictures/item-facts';
import { CloseUp } from './CloseUp';
import type { Size } from './geometry';
import { Player } from './Player';
import { explainNoPicture } from './showing';
import { StageNote } from './StageNote';
import { Still } from './Still';

/** Where the clip of a Live or motion photo is. */
export type Motion = 'still' | 'loading' | 'playing';

interface PhotoPageProps {
  item: TimelineItem;
  isOpen: boolean;
  frame: Size;
  /** The photo's size while it is zoomed. */
  closeUp: Size | null;
  motion: Motion;
  onMotion: (motion: Motion) => void;
}

export function PhotoPage({ item, isOpen, frame, closeUp, motion, onMotion }: PhotoPageProps) {
  const { t } = useTranslation();
  const { session } = useAccountServices();
  const { asset } = item;

  function giveUp() {
    const isOffline = session.live.getState().connection === 'offline';
    showToast(t(isOffline ? 'errors.DEVICE_UNREACHABLE' : 'viewer.liveFailed'), { tone: 'danger' });
    onMotion('still');
  }

  return (
    <>
      {/* Android cannot fade a video, so the clip lies beneath and the still steps aside. */}
      {asset && motion !== 'still' && (
        <Player
          locate={() => session.media.getMotion(asset.id)}
          controls={false}
          onReady={() => onMotion('playing')}
          onEnd={() => onMotion('still')}
          onError={giveUp}
        />
      )}
      <View role="figure" style={[StyleSheet.absoluteFill, motion === 'playing' && styles.hidden]}>
        <View accessible role="img" aria-label={spokenName(item)} style={StyleSheet.absoluteFill} />
        <Still
          item={item}
          isOpen={isOpen}
          fallback={<StageNote icon={placeholderOf(item).Icon} {...explainNoPicture(item)} />}
        />
        {closeUp && <CloseUp item={item} pixels={closeUp} frame={frame} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
