import type { TimelineItem } from '@hearthroll/client';
import { palettes, radii } from '@hearthroll/design-tokens';
import { clamp } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { blurUri } from './blur';
import { placeholderOf } from './item-facts';
import { PictureStack } from './PictureStack';
import { usePhonePicture } from './use-phone-picture';
import { usePicture } from './use-picture';

interface ThumbnailProps {
  item: TimelineItem;
  size: number;
  /** For a place that is dark in both themes. */
  onDark?: boolean;
}

/** A square picture of an item. Whatever holds it says to a screen reader what it is. */
export const Thumbnail = memo(function Thumbnail({ item, size, onDark }: ThumbnailProps) {
  const theme = useTheme();
  const colors = onDark ? palettes.dark : theme.colors;
  const { step, layer } = usePicture(item.asset, 'thumbnail', 'tile');
  const phonePicture = usePhonePicture(item, step);
  const { Icon } = placeholderOf(item);

  return (
    <View
      aria-hidden
      style={[styles.square, { width: size, height: size, backgroundColor: colors.divider }]}
    >
      <PictureStack
        id={item.key}
        blurUri={blurUri(item.asset?.thumbHash, step)}
        layers={[phonePicture, layer]}
        resizeMode="cover"
        fallback={
          <Icon size={clamp(size / 4, 16, 32)} strokeWidth={1.6} color={colors.textSecondary} />
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  square: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
  },
});
