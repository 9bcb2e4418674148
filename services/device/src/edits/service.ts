import { createHash, randomUUID } from 'node:crypto';
import {
  type Asset,
  type Edit,
  type EditRequest,
  hasErrorCode,
  HearthrollError,
  keptPixels,
  type PictureProblem,
  snapStart,
  trimOf,
  type VersionList,
} from '@hearthroll/contracts';
import { isNotNil, pick } from 'es-toolkit';
import { findAsset } from '../assets/queries';
import { toAsset } from '../assets/record';
import type { Caller, Context } from '../context';
import type { Erasure } from '../family/erasure';
import { adoptAsOriginal } from '../folders/versions';
import { ProblemError } from '../media/decode/problem';
import { notFound } from '../not-found';
import * as queries from './queries';
import type { createRenderer, OnProgress, Rendered } from './render';
import { saveEdit, show } from './save';
import { createUnderWay } from './under-way';

export type EditService = ReturnType<typeof createEditService>;

const REASONS: Record<PictureProblem, string> = {
  UNKNOWN_FORMAT: 'its format is not one that can be edited',
  DAMAGED: 'it is damaged',
  TOO_LARGE: 'it is too large',
  TOO_SLOW: 'it takes too long to decode',
  DECODER_MISSING: 'the device lacks a decoder for it',
};

function notEditable(problem: PictureProblem | null): never {
  if (!problem) throw new HearthrollError('NO_PICTURE', 'The device has not read this file yet.');
  const message = `This file cannot be edited: ${REASONS[problem]}.`;
  throw new HearthrollError('NOT_EDITABLE', message, { problem });
}

function explain(error: unknown): never {
  if (error instanceof ProblemError) notEditable(error.problem);
  throw error;
}

export function createEditService(
  { db, catalog, now }: Context,
  renderer: ReturnType<typeof createRenderer>,
  activity: Erasure['activity'],
) {
  const underWay = createUnderWay<string>();

  async function assetOf({ accountId, key }: Caller, assetId: string): Promise<Asset> {
    return toAsset(key, (await findAsset(db, accountId, assetId)) ?? notFound('asset'));
  }

  async function renderPhoto(caller: Caller, history: queries.History, edit: Edit) {
    const { width, height } = history.base;
    const { rotate = 0, crop } = edit;
    if (isNotNil(edit.trimStartMs ?? edit.trimEndMs)) {
      throw new HearthrollError('TRIM_INVALID', 'Only a video can be trimmed.');
    }
    if (!width || !height) notEditable('DAMAGED');
    const kept = keptPixels(edit, { width, height });
    const isWhole = kept.width * kept.height === width * height;
    if (isWhole && rotate === 0) return null;
    return renderer.photo(caller, history, isWhole ? { rotate } : { rotate, crop });
  }

  async function renderVideo(
    caller: Caller,
    history: queries.History,
    edit: Edit,
    onProgress: OnProgress,
  ): Promise<Rendered | null> {
    if (edit.rotate || edit.crop) {
      throw new HearthrollError('CROP_INVALID', 'Only a photo can be rotated or cropped.');
    }
    const durationMs = history.base.duration_ms ?? notEditable('DAMAGED');
    const wanted = trimOf(edit, durationMs);
    const { keyframesMs } = await renderer.openVideo(caller, history.base);
    const trim = { ...wanted, trimStartMs: snapStart(wanted, keyframesMs) };
    if (trim.trimEndMs - trim.trimStartMs === durationMs) return null;
    return renderer.video(caller, history, trim, onProgress);
  }

  async function carryOut(
    caller: Caller,
    { edit, ...saving }: EditRequest & { assetId: string; requestKey: string },
    onProgress: OnProgress,
  ): Promise<string> {
    const { accountId } = caller;
    const doneBefore = await queries.findAssetOfRequest(db, saving.requestKey);
    if (doneBefore) return catalog.settle(accountId).then(() => doneBefore);

    const history = await queries.findLiveHistory(db, caller, saving.assetId);
    const { id: baseVersionId, picture_state, picture_problem } = history.base;
    if (picture_state !== 'ready') notEditable(picture_problem);
    const render = history.isVideo ? renderVideo : renderPhoto;
    const rendered = await render(caller, history, edit, onProgress).catch(explain);
    try {
      return await catalog.commit(accountId, (tx) =>
        saveEdit(tx, caller, { ...saving, baseVersionId, rendered, now: new Date(now()) }),
      );
    } catch (error) {
      // After any other failure the rows may have been committed all the same.
      if (rendered && hasErrorCode(error, 'NOT_FOUND')) {
        await renderer.discard(accountId, rendered.fileId);
      }
      throw error;
    }
  }

  return {
    ...pick(underWay, ['tasksOf', 'onTasksChange']),

    async edit(caller: Caller, assetId: string, request: EditRequest): Promise<Asset> {
      const { accountId } = caller;
      const { edit, mode, requestId = randomUUID() } = request;
      const requestKey = createHash('sha256')
        .update(JSON.stringify([accountId, assetId, requestId, mode, edit]))
        .digest('base64url');
      const savedId = await underWay.run(accountId, requestKey, (onProgress) =>
        activity.track(
          accountId,
          carryOut(caller, { edit, mode, assetId, requestKey }, onProgress),
        ),
      );
      return assetOf(caller, savedId);
    },

    async revert(caller: Caller, assetId: string, versionId?: string): Promise<Asset> {
      await catalog.commit(caller.accountId, async (tx) => {
        const history = await queries.findLiveHistory(tx, caller, assetId);
        const version = versionId ? history.versionOf(versionId) : history.original;
        await adoptAsOriginal(tx, caller, assetId, version.base_version_id ?? version.id);
        await show(tx, caller.accountId, history, version.id);
      });
      return assetOf(caller, assetId);
    },

    async listVersions(caller: Caller, assetId: string): Promise<VersionList> {
      const { versions, current, base, original } = await queries.findHistory(db, caller, assetId);
      return {
        versions: versions.map((version) => ({
          ...pick(version, ['id', 'role', 'edit', 'width', 'height']),
          ...version.details,
          assetId,
          createdAt: version.created_at.toISOString(),
          baseVersionId: version.base_version_id,
          durationMs: version.duration_ms,
          pictureState: version.picture_state,
          thumbHash: version.shown?.thumbHash ?? null,
        })),
        currentVersionId: current.id,
        baseVersionId: base.id,
        copyCount: (await queries.findCopies(db, original.file_id)).length,
      };
    },

    async keyframes(caller: Caller, assetId: string, versionId: string) {
      const { isVideo, versionOf } = await queries.findHistory(db, caller, assetId);
      if (!isVideo) notFound('video');
      const video = await renderer.openVideo(caller, versionOf(versionId)).catch(explain);
      return pick(video, ['keyframesMs']);
    },
  };
}
