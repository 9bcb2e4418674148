import type { MediaStore, Resource } from '@hearthroll/client';
import type { Asset, AssetPart } from '@hearthroll/contracts';
import sanitize from 'sanitize-filename';

const FALLBACK_STEM = 'Hearthroll';
const EXTENSION = /\.[a-z0-9]{1,8}$/i;

/** A stored file on its way to the share sheet or the phone's library. */
export interface OutgoingFile {
  name: string;
  mimeType: string;
  byteSize: number;
  locate(media: MediaStore): Promise<Resource>;
}

const extensionOf = (fileName: string) => EXTENSION.exec(fileName.trimEnd())?.[0] ?? '';

/** A name that is one visible file on any system, and keeps its extension however long it is. */
export function safeFileName(fileName: string, extension = extensionOf(fileName)): string {
  const stem = fileName
    .trimEnd()
    .replace(EXTENSION, '')
    .replace(/^[.\s]+/, '');
  // The library shortens from the end, so the extension goes in front while the stem is measured.
  const fitted = sanitize(`${extension}-${sanitize(stem, { replacement: '_' })}`);
  return (fitted.slice(extension.length + 1) || FALLBACK_STEM) + extension;
}

function originalOf(asset: Asset): OutgoingFile {
  return {
    name: safeFileName(asset.fileName),
    mimeType: asset.mimeType,
    byteSize: asset.byteSize,
    locate: (media) => media.get(asset.id, asset.originalVersionId),
  };
}

/** Named after its asset, since iOS calls every edit FullSizeRender. */
function partFile(asset: Asset, part: AssetPart): OutgoingFile {
  return {
    name: safeFileName(asset.fileName, extensionOf(part.fileName)),
    mimeType: part.mimeType,
    byteSize: part.byteSize,
    locate: (media) => media.getPart(asset.id, part.id),
  };
}

function partOf(asset: Asset, role: AssetPart['role']): OutgoingFile | undefined {
  const part = asset.parts.filter((candidate) => candidate.role === role).at(-1);
  return part && partFile(asset, part);
}

export const shownPart = (asset: Asset) => asset.parts.find(({ id }) => id === asset.currentPartId);

/** The original; but of an edited photo the edit, so that what was cropped away stays private. */
export function fileToShare(asset: Asset): OutgoingFile {
  const part = shownPart(asset);
  return part ? partFile(asset, part) : originalOf(asset);
}

/** The given part or the device's edit alone, or else the original and its Live clip. */
export function filesToSave(asset: Asset, part = asset.edit ? shownPart(asset) : undefined) {
  const isVideo = part ? part.mimeType.startsWith('video/') : asset.kind === 'video';
  return {
    kind: isVideo ? 'video' : 'photo',
    file: part ? partFile(asset, part) : originalOf(asset),
    clip: part ? undefined : partOf(asset, 'motion'),
  } as const;
}
