/** From an edit as it was asked for to its file, or to the reason why there is none. */
import {
  changesPicture,
  type Edit,
  HearthrollError,
  keptPixels,
  type PictureProblem,
  snapStart,
  trimOf,
} from '@hearthroll/contracts';
import { isNil } from 'es-toolkit';
import type { KeyHolder } from '../context';
import { ProblemError } from '../media/decode/problem';
import type { History, Version } from './queries';
import type { OnProgress, Rendered, Renderer } from './render';

const REASONS: Record<PictureProblem, string> = {
  UNKNOWN_FORMAT: 'its format does not allow it',
  DAMAGED: 'it is damaged',
  TOO_LARGE: 'it is too large',
  TOO_SLOW: 'it takes too long to decode',
  DECODER_MISSING: 'the device lacks a decoder for it',
};

const REFUSALS = {
  NOT_EDITABLE: 'This file cannot be edited',
  LOCATION_NOT_REMOVABLE: 'The location cannot be removed from this file',
};

export function explain(error: unknown, code: keyof typeof REFUSALS = 'NOT_EDITABLE'): never {
  if (!(error instanceof ProblemError)) throw error;
  const { problem } = error;
  throw new HearthrollError(code, `${REFUSALS[code]}: ${REASONS[problem]}.`, { problem });
}

const hasNoTrim = (edit: Edit) => isNil(edit.trimStartMs ?? edit.trimEndMs);

function photoChange({ width, height }: Version, edit: Edit): Edit {
  const { rotate = 0, crop } = edit;
  if (!hasNoTrim(edit)) throw new HearthrollError('TRIM_INVALID', 'Only a video can be trimmed.');
  if (!width || !height) throw new ProblemError('DAMAGED');
  const kept = keptPixels(edit, { width, height });
  if (kept.width * kept.height < width * height) return { rotate, crop };
  return rotate ? { rotate } : {};
}

async function videoChange(renderer: Renderer, holder: KeyHolder, base: Version, edit: Edit) {
  if (edit.rotate || edit.crop) {
    throw new HearthrollError('CROP_INVALID', 'Only a photo can be rotated or cropped.');
  }
  if (hasNoTrim(edit)) return {};
  if (!base.duration_ms) throw new ProblemError('DAMAGED');
  const wanted = trimOf(edit, base.duration_ms);
  const { keyframesMs } = await renderer.openVideo(holder, base);
  const trim = { ...wanted, trimStartMs: snapStart(wanted, keyframesMs) };
  const isWhole = trim.trimEndMs - trim.trimStartMs === base.duration_ms;
  return isWhole ? {} : ({ rotate: 0, ...trim } satisfies Edit);
}

/** Null for an edit that changes nothing. */
export async function renderRequest(
  renderer: Renderer,
  holder: KeyHolder,
  history: History,
  asked: Edit,
  onProgress: OnProgress,
): Promise<Rendered | null> {
  const { base, isVideo } = history;
  const { withoutLocation } = asked;
  if (base.picture_state === 'pending') {
    throw new HearthrollError('NO_PICTURE', 'The device has not read this file yet.');
  }
  try {
    if (base.picture_problem) throw new ProblemError(base.picture_problem);
    const change = isVideo
      ? await videoChange(renderer, holder, base, asked)
      : photoChange(base, asked);
    if (!withoutLocation && !changesPicture(change)) return null;
    const edit = { ...change, ...(withoutLocation && { withoutLocation }) };
    return await renderer[isVideo ? 'video' : 'photo'](holder, history, edit, onProgress);
  } catch (error) {
    const isRemoval = withoutLocation && !(history.isWithoutLocation && changesPicture(asked));
    explain(error, isRemoval ? 'LOCATION_NOT_REMOVABLE' : 'NOT_EDITABLE');
  }
}
