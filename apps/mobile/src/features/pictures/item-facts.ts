import type { TimelineItem } from '@hearthroll/client';
import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { i18n } from '../../i18n';
import { formatDate, formatTime } from '../../utils/format';

export function isVideo({ asset, local }: TimelineItem): boolean {
  return (asset ?? local)?.kind === 'video';
}

/** What a screen reader calls it: `Photo, Saturday, December 9, 2023, 8:45 PM`. */
export function spokenName(item: TimelineItem): string {
  const when = { date: formatDate(item.takenAt), time: formatTime(item.takenAt) };
  return i18n.t(isVideo(item) ? 'pictures.video' : 'pictures.photo', when);
}

/** Stands in for a picture, and is crossed out unless one is on its way. */
export function placeholderOf(item: TimelineItem): { Icon: LucideIcon } {
  if (item.asset?.pictureState === 'pending') return { Icon: isVideo(item) ? Video : ImageIcon };
  return { Icon: isVideo(item) ? VideoOff : ImageOff };
}
