import type { LocalItem } from '@hearthroll/client';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import { Image, View } from 'react-native';
import { IconTile } from '../../components';
import { usePlatform } from '../../services';
import { PICTURE_SIZE } from './WorkRow';

/** The item's thumbnail, over an icon that shows where the phone has none to give. */
export function JobPicture({ job, size = PICTURE_SIZE }: { job: LocalItem; size?: number }) {
  const uri = usePlatform().photos.pictureUri(job.localId);
  return (
    <View aria-hidden>
      <IconTile icon={job.kind === 'video' ? Film : ImageIcon} tone="neutral" size={size} />
      <Image
        source={{ uri }}
        resizeMethod="resize"
        style={{ position: 'absolute', width: size, height: size, borderRadius: size / 3 }}
      />
    </View>
  );
}
