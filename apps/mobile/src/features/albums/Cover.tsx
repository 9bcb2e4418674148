import type { Asset } from '@hearthroll/contracts';
import { radii } from '@hearthroll/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../../theme';
import { blurUri } from '../pictures/blur';
import { PictureStack } from '../pictures/PictureStack';
import { usePicture } from '../pictures/use-picture';

const ROW_COVER_POINTS = 56;

interface CoverProps {
  asset: Asset | null;
  /** Shown where there is no picture. */
  icon: LucideIcon;
  /** As wide as its parent, which is more than a thumbnail has the pixels for. */
  large?: boolean;
}

interface CoverPictureProps extends Omit<CoverProps, 'icon'> {
  /** Shows only the picture's colours, in which nothing can be read. */
  blurred?: boolean;
  fallback?: ReactNode;
}

/** Fills its parent. */
export function CoverPicture({ asset, large, blurred, fallback }: CoverPictureProps) {
  const thumbnail = usePicture(blurred ? null : asset, 'thumbnail', 'tile');
  const { layer: preview } = usePicture(large && thumbnail.layer ? asset : null, 'preview', 'tile');
  return (
    <PictureStack
      id={asset?.currentVersionId ?? ''}
      blurUri={blurUri(asset?.thumbHash, thumbnail.step)}
      layers={[thumbnail.layer, preview && { ...preview, keepsEveryPixel: false }]}
      resizeMode="cover"
      fallback={fallback}
    />
  );
}

export function Cover({ asset, icon: Icon, large }: CoverProps) {
  const { ink } = useTheme().tones.info;
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.cover, large ? styles.large : styles.small]}>
      <CoverPicture
        asset={asset}
        large={large}
        fallback={<Icon size={large ? 36 : 24} strokeWidth={1.6} color={ink} />}
      />
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  cover: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: tones.info.tint,
  },
  large: { width: '100%', borderRadius: radii.card },
  small: { width: ROW_COVER_POINTS, borderRadius: radii.tile },
}));
