/** What the info panel says of an item. Whatever the file does not state is left out. */
import { isWithoutLocation, type TimelineItem } from '@hearthroll/client';
import {
  type Asset,
  type AssetPart,
  changesPicture,
  type Correctable,
  type Exif,
} from '@hearthroll/contracts';
import { compact, round } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Clock from 'lucide-react-native/icons/clock';
import ImageIcon from 'lucide-react-native/icons/image';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Video from 'lucide-react-native/icons/video';
import { describeError, i18n } from '../../i18n';
import type { Tone } from '../../theme';
import {
  formatBytes,
  formatDate,
  formatDuration,
  formatOffset,
  formatTime,
} from '../../utils/format';
import { shownPart } from '../actions/outgoing-files';
import { isVideo } from '../pictures/item-facts';
import { pixelsOf } from './showing';

export interface Fact {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  detail: string;
  figures?: { label: string; value: string }[];
  hasMap?: boolean;
  warning?: string;
  /** What its owner can change here. */
  correctable?: Correctable;
  /** The file that this tells of, where it is kept beside the original. */
  part?: AssetPart;
}

const joined = (...pieces: (string | 0 | false | null)[]) => compact(pieces).join(' · ');

/** Many cameras repeat their maker in the model: `NIKON CORPORATION`, `NIKON D70`. */
export function cameraName({ make, model }: Pick<Exif, 'make' | 'model'>): string {
  const brand = make?.split(' ')[0]?.toLowerCase();
  return brand && model?.toLowerCase().includes(brand) ? model : compact([make, model]).join(' ');
}

export function formatCoordinates(lat: number, lon: number): string {
  const degrees = (value: number) => ({ degrees: Math.abs(value).toFixed(5) });
  return [
    i18n.t(lat < 0 ? 'viewer.info.south' : 'viewer.info.north', degrees(lat)),
    i18n.t(lon < 0 ? 'viewer.info.west' : 'viewer.info.east', degrees(lon)),
  ].join(', ');
}

function fileFact(item: TimelineItem): Fact | null {
  const file = item.asset ?? item.local;
  if (!file) return null;
  const pixels = pixelsOf(item.asset);
  const { byteSize } = (item.asset && shownPart(item.asset)) ?? file;
  const megapixels = pixels && !isVideo(item) && round((pixels.width * pixels.height) / 1e6, 1);
  return {
    icon: isVideo(item) ? Video : ImageIcon,
    title: file.fileName,
    detail: joined(
      file.kind === 'raw' && i18n.t('viewer.info.raw'),
      file.durationMs && formatDuration(file.durationMs),
      megapixels && i18n.t('viewer.info.megapixels', { megapixels }),
      pixels && `${pixels.width} × ${pixels.height}`,
      byteSize && formatBytes(byteSize),
    ),
  };
}

function cameraFact({ exif }: Asset): Fact | null {
  const { t } = i18n;
  const { exposure, fNumber, iso, focalMm, lens } = exif;
  const figures = compact([
    exposure
      ? { label: t('viewer.info.exposure'), value: t('viewer.info.seconds', { exposure }) }
      : null,
    fNumber ? { label: t('viewer.info.aperture'), value: `ƒ/${round(fNumber, 2)}` } : null,
    iso ? { label: t('viewer.info.iso'), value: String(iso) } : null,
    focalMm
      ? {
          label: t('viewer.info.focalLength'),
          value: t('viewer.info.mm', { mm: round(focalMm, 2) }),
        }
      : null,
  ]);
  const name = cameraName(exif);
  if (!name && !lens && figures.length === 0) return null;
  return {
    icon: Camera,
    title: name || t('viewer.info.unknownCamera'),
    detail: lens ?? '',
    figures,
  };
}

function placeFact(asset: Asset, isOwn: boolean): Fact | null {
  const { t } = i18n;
  const { lat, lon, placeName, uncorrected, fileHasLocation } = asset;
  const differsFromFile = uncorrected.place !== undefined && fileHasLocation;
  const warning = differsFromFile ? t('corrections.place.keepHint') : undefined;
  const fact = { icon: MapPin, correctable: 'place', warning } as const;
  if (lat !== null && lon !== null) {
    const title = placeName ?? t('viewer.info.location');
    return { ...fact, title, detail: formatCoordinates(lat, lon), hasMap: true };
  }
  if (isWithoutLocation(asset)) {
    const title = t('corrections.place.isRemoved');
    return { ...fact, icon: MapPinOff, title, detail: t('corrections.place.sharedWithout') };
  }
  return isOwn
    ? { ...fact, tone: 'neutral', title: t('corrections.place.none'), detail: '' }
    : null;
}

function captionFact({ caption }: Asset, isOwn: boolean): Fact | null {
  const fact = { icon: MessageSquareText, correctable: 'caption', detail: '' } as const;
  if (caption) return { ...fact, title: caption };
  return isOwn ? { ...fact, tone: 'neutral', title: i18n.t('corrections.caption.none') } : null;
}

function partFacts({ parts, edit, currentPartId }: Asset): Fact[] {
  const roleOf = ({ id, role }: AssetPart) =>
    id === currentPartId && edit && !changesPicture(edit)
      ? i18n.t('corrections.place.part')
      : i18n.t(`viewer.info.part.${role}`);
  return parts.map((part) => ({
    icon: Layers,
    title: part.fileName,
    detail: joined(roleOf(part), formatBytes(part.byteSize)),
    part,
  }));
}

export function backupFact({ uploadState, asset, local }: TimelineItem): Fact {
  const { t } = i18n;
  const title = t(`library.state.${uploadState}`);
  if (uploadState === 'done') {
    const detail = t(local ? 'viewer.backup.onBoth' : 'viewer.backup.onDevice');
    return { icon: ShieldCheck, tone: 'success', title, detail };
  }
  const where = t(asset ? 'viewer.backup.partly' : 'viewer.backup.onlyHere');
  const detail = local?.fault ? describeError(local.fault) : where;
  if (uploadState === 'failed') return { icon: CircleAlert, tone: 'danger', title, detail };
  return {
    icon: uploadState === 'pending' ? Clock : CircleArrowUp,
    tone: 'warning',
    title,
    detail,
  };
}

/** One's own asset also has a line for a caption or place that it lacks. */
export function factsOf(item: TimelineItem, isOwn = false): Fact[] {
  const { takenAt, asset } = item;
  const mark = asset?.uncorrected.takenAt ? i18n.t('corrections.takenAt.isChanged') : null;
  const time = joined(formatTime(takenAt), formatOffset(takenAt), mark);
  return compact<Fact | null>([
    asset && captionFact(asset, isOwn),
    { icon: Calendar, title: formatDate(takenAt), detail: time, correctable: 'takenAt' },
    fileFact(item),
    ...(asset ? [cameraFact(asset), placeFact(asset, isOwn), ...partFacts(asset)] : []),
    backupFact(item),
  ]);
}
