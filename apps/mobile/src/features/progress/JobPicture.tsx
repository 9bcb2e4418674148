import type { LocalItem } from '@hearthroll/client';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import { Image, StyleSheet, View } from 'react-native';
import { IconTile } from '../../components';
import { usePlatform } from '../../services';
import { PICTURE_SIZE } from './WorkRow';

/** The item's thumbnail, over an icon that shows where the phone has none to give. */
export function JobPicture({ job }: { job: LocalItem }) {
  const uri = usePlatform().photos.pictureUri(job.localId);
  return (
    <View aria-hidden>
      <IconTile icon={job.kind === 'video' ? Film : ImageIcon} tone="neutral" size={PICTURE_SIZE} />
      <Image source={{ uri }} resizeMethod="resize" style={styles.picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    position: 'absolute',
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    borderRadius: PICTURE_SIZE / 3,
  },
});
