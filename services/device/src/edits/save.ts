/** How an edit enters the library. Each function runs inside `catalog.commit`. */
import { randomUUID } from 'node:crypto';
import type { SaveMode } from '@hearthroll/contracts';
import { compact, memoize, pick } from 'es-toolkit';
import type { Selectable } from 'kysely';
import { findAsset } from '../assets/queries';
import {
  insertAsset,
  insertPart,
  insertVersion,
  updateAsset,
  updateVersion,
} from '../assets/writes';
import type { KeyHolder } from '../context';
import type { Database, Tables } from '../database/tables';
import { findFileByHash, findPartFiles, insertFile } from '../files/queries';
import { enqueue, enqueueAnalysis } from '../jobs/queue';
import { notFound } from '../not-found';
import { dropVersions } from './drop-versions';
import { findCopies, findHistory, findLiveHistory, type History, type Version } from './queries';
import type { Rendered } from './render';

const MEASURES = ['width', 'height', 'duration_ms', 'picture_state', 'picture_problem'] as const;

type Content = Pick<Version, (typeof MEASURES)[number] | 'file_id' | 'details' | 'shown' | 'edit'>;

interface Saving {
  assetId: string;
  baseVersionId: string;
  /** By whether it is without the location. Null changes nothing, and shows the base itself. */
  renderings: Map<boolean, Rendered | null>;
  /** Unless it is given, each copy stays as it is in this. */
  withoutLocation?: boolean;
  mode: SaveMode;
  requestKey?: string;
  now: Date;
}

async function holdFile(
  tx: Database,
  { accountId, key }: KeyHolder,
  part: Pick<Selectable<Tables['asset_parts']>, 'asset_id' | 'file_id' | 'role'>,
  details: Version['details'],
): Promise<void> {
  const id = randomUUID();
  const sealed = key.seal('asset_parts', id, details);
  await insertPart(tx, { id, account_id: accountId, ...part, sealed });
}

async function addVersion(
  tx: Database,
  holder: KeyHolder,
  place: { id?: string; asset_id: string; base_version_id?: string; created_at: Date },
  content: Content,
): Promise<string> {
  const { id = randomUUID(), asset_id } = place;
  await holdFile(tx, holder, { asset_id, file_id: content.file_id, role: 'edit' }, content.details);
  await insertVersion(tx, {
    ...place,
    ...pick(content, [...MEASURES, 'file_id', 'edit']),
    id,
    account_id: holder.accountId,
    sealed: content.shown && holder.key.seal('asset_versions', id, content.shown),
  });
  if (content.picture_state === 'pending') await enqueueAnalysis(tx, holder.accountId, id);
  return id;
}

/** Another asset on the same original, Live clip and RAW. It is in no album or folder. */
async function addCopy(tx: Database, holder: KeyHolder, { assetId, original }: History, now: Date) {
  const { accountId, key } = holder;
  const source = (await findAsset(tx, accountId, assetId)) ?? notFound('asset');
  const [id, versionId] = [randomUUID(), randomUUID()];
  await insertAsset(tx, {
    ...pick(source, ['account_id', 'kind', 'taken_at', 'taken_offset_minutes']),
    id,
    original_version_id: versionId,
    current_version_id: versionId,
    sealed: key.seal('assets', id, key.open('assets', source)),
  });
  for (const { id: file_id, role, details } of await findPartFiles(tx, holder, assetId)) {
    if (role === 'edit' || role === 'earlier') continue;
    await holdFile(tx, holder, { asset_id: id, file_id, role }, details);
  }
  await addVersion(tx, holder, { id: versionId, asset_id: id, created_at: now }, original);
  return id;
}

/** Bytes are stored once, so a file that the account has already gives way to that one. */
async function keep(tx: Database, { accountId, key }: KeyHolder, rendered: Rendered) {
  const { fileId, fileKey, checksum, details, thumbHash, ...rest } = rendered;
  const hashKey = key.keyedHash('content', details.contentHash);
  const twin = await findFileByHash(tx, accountId, hashKey);
  if (twin) await enqueue(tx, 'erase', { accountId, fileIds: [fileId] });
  else {
    await insertFile(tx, {
      id: fileId,
      account_id: accountId,
      hash_key: hashKey,
      byte_size: details.byteSize,
      sealed: key.sealFileKey(fileId, fileKey),
      checksum,
    });
  }
  return {
    ...rest,
    file_id: twin?.id ?? fileId,
    details,
    shown: { thumbHash },
    picture_state: 'ready',
    picture_problem: null,
  } satisfies Content;
}

/** Makes a version current. Whatever else the device had rendered goes, as it can be made again. */
export async function show(tx: Database, accountId: string, history: History, versionId: string) {
  await updateAsset(tx, history.assetId, { current_version_id: versionId });
  const rendered = history.versions.filter(({ edit }) => edit).map(({ id }) => id);
  await dropVersions(tx, accountId, rendered);
}

/** Resolves to the id of the edited asset, or of its new copy. */
export async function saveEdit(tx: Database, holder: KeyHolder, saving: Saving): Promise<string> {
  const { mode, requestKey, now } = saving;
  // Looked up again under the account's lock: it may have gone while the edit was rendered.
  const source = await findLiveHistory(tx, holder, saving.assetId);
  const base = source.versionOf(saving.baseVersionId);
  const savedId = mode === 'copy' ? await addCopy(tx, holder, source, now) : source.assetId;
  const ids = mode === 'replaceAll' ? await findCopies(tx, source.original.file_id) : [savedId];

  const contentOf = memoize((rendered: Rendered) => keep(tx, holder, rendered));

  for (const id of ids) {
    const history = await findHistory(tx, holder, id);
    const { isWithoutLocation } = id === savedId ? source : history;
    const rendered = saving.renderings.get(saving.withoutLocation ?? isWithoutLocation);
    if (rendered === undefined) continue;
    const content = rendered && (await contentOf(rendered));
    const place = { asset_id: id, created_at: now };
    const baseId =
      history.versions.find(({ file_id, edit }) => file_id === base.file_id && !edit)?.id ??
      (await addVersion(tx, holder, place, base));
    const versionId = content
      ? await addVersion(tx, holder, { ...place, base_version_id: baseId }, content)
      : baseId;
    await show(tx, holder.accountId, history, versionId);
    if (id === savedId && requestKey)
      await updateVersion(tx, versionId, { request_key: requestKey });
  }
  const unused = compact([...saving.renderings.values()]).filter(
    (each) => !contentOf.cache.has(each),
  );
  for (const { fileId } of unused) {
    await enqueue(tx, 'erase', { accountId: holder.accountId, fileIds: [fileId] });
  }
  return savedId;
}
