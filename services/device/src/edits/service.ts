import { createHash, randomUUID } from 'node:crypto';
import {
  type Asset,
  type EditRequest,
  hasErrorCode,
  type LocationRequest,
  type LocationResult,
  type VersionList,
} from '@hearthroll/contracts';
import { compact, pick, uniq } from 'es-toolkit';
import { countOwnAssets, findAsset } from '../assets/queries';
import { toAsset } from '../assets/record';
import type { Caller, Context } from '../context';
import type { Erasure } from '../family/erasure';
import { adoptAsOriginal } from '../folders/versions';
import { notFound } from '../not-found';
import { createTurnsByKey } from '../turns-by-key';
import * as queries from './queries';
import type { OnProgress, Rendered, Renderer } from './render';
import { explain, renderRequest } from './request';
import { saveEdit, show } from './save';
import { forSelection } from './selection';
import { createUnderWay } from './under-way';

export type EditService = ReturnType<typeof createEditService>;

const keyOf = (...parts: unknown[]) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('base64url');

export function createEditService(
  { db, catalog, now }: Context,
  renderer: Renderer,
  activity: Erasure['activity'],
) {
  const underWay = createUnderWay();
  const inTurn = createTurnsByKey();

  const run: typeof underWay.run = (accountId, key, begin) =>
    underWay.run(accountId, key, (onProgress) => activity.track(accountId, begin(onProgress)));

  async function assetOf({ accountId, key }: Caller, assetId: string): Promise<Asset> {
    return toAsset(key, (await findAsset(db, accountId, assetId)) ?? notFound('asset'));
  }

  /** One change at a time among copies, so that a slow crop cannot undo a location's removal. */
  async function withHistory<Result>(
    caller: Caller,
    assetId: string,
    change: (history: queries.History) => Promise<Result>,
  ): Promise<Result> {
    const find = () => queries.findLiveHistory(db, caller, assetId);
    return inTurn((await find()).original.file_id, () => find().then(change));
  }

  async function carryOut(
    caller: Caller,
    history: queries.History,
    { edit, mode, requestKey }: EditRequest & { requestKey?: string },
    onProgress: OnProgress,
  ): Promise<string> {
    const { assetId, base, original } = history;
    const { withoutLocation } = edit;
    const copyIds = mode === 'replaceAll' ? await queries.findCopies(db, original.file_id) : [];
    const copies = await Promise.all(copyIds.map((id) => queries.findHistory(db, caller, id)));
    const kinds = [history, ...copies].map((copy) => withoutLocation ?? copy.isWithoutLocation);

    const renderings = new Map<boolean, Rendered | null>();
    let mayBeSaved = false;
    try {
      for (const kind of uniq(kinds)) {
        const wanted = { ...edit, withoutLocation: kind };
        renderings.set(kind, await renderRequest(renderer, caller, history, wanted, onProgress));
      }
      mayBeSaved = true;
      const saving = { assetId, baseVersionId: base.id, renderings, withoutLocation, mode };
      return await catalog.commit(caller.accountId, async (tx) => {
        const savedId = await saveEdit(tx, caller, { ...saving, requestKey, now: new Date(now()) });
        if (base.id !== (history.current.base_version_id ?? history.current.id)) {
          await adoptAsOriginal(tx, caller, assetId, base.id);
        }
        return savedId;
      });
    } catch (error) {
      // After any other failure of the commit, its rows may be there all the same.
      if (!mayBeSaved || hasErrorCode(error, 'NOT_FOUND')) {
        for (const { fileId } of compact([...renderings.values()])) {
          await renderer.discard(caller.accountId, fileId);
        }
      }
      throw error;
    }
  }

  async function showVersion(
    caller: Caller,
    history: queries.History,
    versionId: string,
    onProgress: OnProgress,
  ): Promise<unknown> {
    const { assetId } = history;
    const base = history.versionOf(versionId);
    if (history.isWithoutLocation && !base.edit) {
      return carryOut(caller, { ...history, base }, { edit: {}, mode: 'replaceThis' }, onProgress);
    }
    return catalog.commit(caller.accountId, async (tx) => {
      const latest = await queries.findLiveHistory(tx, caller, assetId);
      const version = latest.versionOf(versionId);
      await adoptAsOriginal(tx, caller, assetId, version.base_version_id ?? version.id);
      await show(tx, caller.accountId, latest, version.id);
    });
  }

  return {
    ...pick(underWay, ['tasksOf', 'onTasksChange']),

    async edit(caller: Caller, assetId: string, request: EditRequest): Promise<Asset> {
      const { accountId } = caller;
      const { edit, mode, requestId = randomUUID() } = request;
      const requestKey = keyOf(accountId, assetId, requestId, mode, edit);
      const savedId = await run(accountId, requestKey, async (onProgress) => {
        const doneBefore = await queries.findAssetOfRequest(db, requestKey);
        if (doneBefore) return catalog.settle(accountId).then(() => doneBefore);
        return withHistory(caller, assetId, (history) =>
          carryOut(caller, history, { edit, mode, requestKey }, onProgress),
        );
      });
      return assetOf(caller, savedId);
    },

    /** A location that was removed stays so, or links would give it with nobody asking. */
    async revert(caller: Caller, assetId: string, versionId?: string): Promise<Asset> {
      await run(caller.accountId, keyOf(caller.accountId, assetId, versionId), (onProgress) =>
        withHistory(caller, assetId, (history) =>
          showVersion(caller, history, versionId ?? history.original.id, onProgress),
        ),
      );
      return assetOf(caller, assetId);
    },

    async setWithoutLocation(caller: Caller, request: LocationRequest): Promise<LocationResult> {
      const [assetIds, { withoutLocation }] = [uniq(request.assetIds), request];
      const ownCount = await countOwnAssets(db, caller.accountId, assetIds);
      if (ownCount < assetIds.length) notFound('asset');
      const change = (assetId: string, onProgress: OnProgress) =>
        withHistory(caller, assetId, async (history) => {
          if (history.isWithoutLocation === withoutLocation) return;
          const edit = { ...history.current.edit, withoutLocation };
          await carryOut(caller, history, { edit, mode: 'replaceThis' }, onProgress);
        });
      const result = await run(caller.accountId, keyOf(caller.accountId, request), (onProgress) =>
        forSelection(assetIds, change, onProgress),
      );
      await catalog.settle(caller.accountId);
      return result;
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
