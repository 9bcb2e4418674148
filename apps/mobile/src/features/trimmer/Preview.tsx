import type { Asset } from '@hearthroll/contracts';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Loading } from '../../components';
import type { VideoPlayerProps } from '../../platform/types';
import { useAccountServices } from '../../services';
import { BasePicture } from '../editor/BasePicture';
import { Player } from '../viewer/Player';
import { StageNote } from '../viewer/StageNote';
import { usePlaybackCopy } from '../viewer/use-playback-copy';

interface PreviewProps extends Pick<VideoPlayerProps, 'ref' | 'paused' | 'onTime' | 'onEnd'> {
  asset: Asset;
  isReady: boolean;
  onReady: (isReady: boolean) => void;
}

/** The untrimmed video from the device; its playback copy, where this phone cannot play that. */
export function Preview({ asset, isReady, onReady, ...playing }: PreviewProps) {
  const { t } = useTranslation();
  const { media } = useAccountServices().session;
  const [failures, setFailures] = useState(0);
  const copy = usePlaybackCopy(failures === 1 ? asset : null);
  const locate = failures === 0 ? () => media.get(asset.id, asset.currentVersionId) : copy.locate;
  const tryAgain = { label: t('common.tryAgain'), onPress: () => setFailures(0) };

  return (
    <>
      {locate && (
        <Player
          key={failures}
          {...playing}
          locate={locate}
          controls={false}
          onReady={() => onReady(true)}
          onError={() => {
            onReady(false);
            setFailures(failures + 1);
          }}
        />
      )}
      {!isReady && (
        <View style={StyleSheet.absoluteFill}>
          <BasePicture asset={asset} />
          {locate ? (
            <Loading />
          ) : (
            <StageNote
              low
              icon={Hourglass}
              title={t(copy.isComing ? 'editor.trim.previewComing' : 'editor.trim.noPreview')}
              message={t('editor.trim.canStillTrim')}
              action={copy.isComing ? undefined : tryAgain}
            />
          )}
        </View>
      )}
    </>
  );
}
