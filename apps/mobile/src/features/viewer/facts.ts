/** What the info panel says of an item. Whatever the file does not state is left out. */
import type { TimelineItem } from '@hearthroll/client';
import type { Asset, AssetPart, Exif } from '@hearthroll/contracts';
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
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Video from 'lucide-react-native/icons/video';
import { describeError, i18n } from '../../i18n';
import type { Tone } from '../../theme';
import { formatBytes, formatDate, formatDuration, formatTime } from '../../utils/format';
import { isVideo } from '../pictures/item-facts';
import { pixelsOf } from './showing';

export interface Fact {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  detail: string;
  figures?: { label: string; value: string }[];
  hasMap?: boolean;
  /** The file that this tells of, where it is kept beside the original. */
  part?: AssetPart;
}

const joined = (...pieces: (string | 0 | false | null)[]) => compact(pieces).join(' · ');

/** `UTC−08:00`, from the end of a `takenAt`. */
export function formatOffset(takenAt: string): string {
  const offset = /[+-]\d\d:\d\d$/.exec(takenAt)?.[0] ?? '';
  return offset.endsWith('00:00') ? 'UTC' : `UTC${offset.replace('-', '−')}`;
}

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
  const megapixels = pixels && !isVideo(item) && round((pixels.width * pixels.height) / 1e6, 1);
  return {
    icon: isVideo(item) ? Video : ImageIcon,
    title: file.fileName,
    detail: joined(
      file.kind === 'raw' && i18n.t('viewer.info.raw'),
      file.durationMs && formatDuration(file.durationMs),
      megapixels && i18n.t('viewer.info.megapixels', { megapixels }),
      pixels && `${pixels.width} × ${pixels.height}`,
      file.byteSize && formatBytes(file.byteSize),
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

function placeFact({ lat, lon, placeName }: Asset): Fact | null {
  if (lat === null || lon === null) return null;
  const title = placeName ?? i18n.t('viewer.info.location');
  return { icon: MapPin, title, detail: formatCoordinates(lat, lon), hasMap: true };
}

function partFacts({ parts }: Asset): Fact[] {
  return parts.map((part) => ({
    icon: Layers,
    title: part.fileName,
    detail: joined(i18n.t(`viewer.info.part.${part.role}`), formatBytes(part.byteSize)),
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

export function factsOf(item: TimelineItem): Fact[] {
  const { takenAt, asset } = item;
  const time = joined(formatTime(takenAt), formatOffset(takenAt));
  return compact([
    { icon: Calendar, title: formatDate(takenAt), detail: time },
    fileFact(item),
    ...(asset ? [cameraFact(asset), placeFact(asset), ...partFacts(asset)] : []),
    backupFact(item),
  ]);
}
