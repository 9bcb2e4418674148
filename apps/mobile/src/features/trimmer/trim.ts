/** Where the trimmer's handles may stand. */
import { MIN_TRIM_MS, snapStart, type Trim } from '@hearthroll/contracts';
import { clamp } from 'es-toolkit';
import { i18n } from '../../i18n';

const END_STEP_MS = 100;

export interface Footage {
  durationMs: number;
  keyframesMs: number[];
}

export const ENDS = ['trimStartMs', 'trimEndMs'] as const;
export type End = (typeof ENDS)[number];

export const formatSeconds = (ms: number) =>
  i18n.t('editor.trim.seconds', { seconds: (ms / 1000).toFixed(1) });

/** The start goes to a keyframe and the end to a tenth of a second, never closer than the least. */
export function moveEnd(trim: Trim, end: End, toMs: number, footage: Footage): Trim {
  if (end === 'trimStartMs') {
    return { ...trim, trimStartMs: snapStart({ ...trim, trimStartMs: toMs }, footage.keyframesMs) };
  }
  const stepped = toMs >= footage.durationMs ? toMs : Math.round(toMs / END_STEP_MS) * END_STEP_MS;
  return { ...trim, trimEndMs: clamp(stepped, trim.trimStartMs + MIN_TRIM_MS, footage.durationMs) };
}

/** To the next place where that handle may stand. */
export function stepEnd(trim: Trim, end: End, direction: 1 | -1, footage: Footage): Trim {
  const { keyframesMs } = footage;
  const toMs =
    end === 'trimStartMs'
      ? keyframesMs[keyframesMs.indexOf(trim.trimStartMs) + direction]
      : trim.trimEndMs + direction * END_STEP_MS;
  return moveEnd(trim, end, toMs ?? trim[end], footage);
}
