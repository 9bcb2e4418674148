import type { Category } from '@hearthroll/contracts';
import type { LucideIcon } from 'lucide-react-native';
import Aperture from 'lucide-react-native/icons/aperture';
import Heart from 'lucide-react-native/icons/heart';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Video from 'lucide-react-native/icons/video';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  favourite: Heart,
  video: Video,
  raw: Aperture,
  screenshot: Smartphone,
};
