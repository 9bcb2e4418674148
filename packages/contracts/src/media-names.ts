import type { AssetKind } from './assets';

const EXTENSIONS: Record<AssetKind, string> = {
  photo: 'avif bmp gif heic heif hif insp jfif jp2 jpe jpeg jpg jxl mpo png psd tif tiff webp',
  raw:
    '3fr ari arw cr2 cr3 crw dcr dng erf fff gpr iiq k25 kdc mef mos mrw nef nrw orf ori pef ' +
    'raf raw rw2 rwl sr2 srf srw x3f',
  video:
    '3g2 3gp 3gpp asf avi dv flv insv m2t m2ts m4v mkv mod mov mp4 mpe mpeg mpg mts mxf tod ' +
    'vob webm wmv',
};

const KIND_BY_EXTENSION = new Map(
  Object.entries(EXTENSIONS).flatMap(([kind, list]) =>
    list.split(' ').map((extension) => [extension, kind as AssetKind]),
  ),
);

/** What a name or bare extension claims to be. It counts only where the content does not say. */
export function kindOfName(fileName: string): AssetKind | undefined {
  return KIND_BY_EXTENSION.get(fileName.slice(fileName.lastIndexOf('.') + 1).toLowerCase());
}
