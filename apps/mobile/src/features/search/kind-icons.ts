import type { Suggestion } from '@hearthroll/contracts';
import type { LucideIcon } from 'lucide-react-native';
import BookImage from 'lucide-react-native/icons/book-image';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shapes from 'lucide-react-native/icons/shapes';
import UserRound from 'lucide-react-native/icons/user-round';

export const KIND_ICONS: Record<Suggestion['kind'], LucideIcon> = {
  person: UserRound,
  place: MapPin,
  thing: Shapes,
  album: BookImage,
  folder: Folder,
  type: Images,
  date: Calendar,
  camera: Camera,
};
