import type { LucideIcon } from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import House from 'lucide-react-native/icons/house';
import ImageOff from 'lucide-react-native/icons/image-off';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { Tone } from '../../theme';
import type { BackupState } from './backup-state';

/** Green and the tick are kept for the one state in which everything is safe. */
export const STATE_LOOKS: Record<BackupState, { icon: LucideIcon; tone: Tone }> = {
  complete: { icon: CircleCheck, tone: 'success' },
  sending: { icon: CircleArrowUp, tone: 'info' },
  checking: { icon: RefreshCw, tone: 'neutral' },
  reconnecting: { icon: RefreshCw, tone: 'neutral' },
  empty: { icon: Info, tone: 'neutral' },
  withoutVideos: { icon: Info, tone: 'neutral' },
  chosenAlbums: { icon: Info, tone: 'neutral' },
  noNetwork: { icon: WifiOff, tone: 'neutral' },
  waitingForWifi: { icon: WifiOff, tone: 'neutral' },
  awayFromHome: { icon: House, tone: 'neutral' },
  inCloud: { icon: CloudDownload, tone: 'neutral' },
  limitedAccess: { icon: Info, tone: 'warning' },
  noAlbums: { icon: CirclePause, tone: 'warning' },
  turnedOff: { icon: CirclePause, tone: 'warning' },
  unreachable: { icon: Unplug, tone: 'warning' },
  deviceLocked: { icon: Lock, tone: 'warning' },
  accountDisabled: { icon: TriangleAlert, tone: 'danger' },
  photoAccess: { icon: ImageOff, tone: 'warning' },
  locationAccess: { icon: MapPinOff, tone: 'warning' },
  signedOut: { icon: TriangleAlert, tone: 'warning' },
  scanFailed: { icon: TriangleAlert, tone: 'warning' },
  faulted: { icon: TriangleAlert, tone: 'danger' },
  phoneFull: { icon: TriangleAlert, tone: 'danger' },
  deviceFull: { icon: HardDrive, tone: 'danger' },
  noSoundDisk: { icon: HardDrive, tone: 'danger' },
};
