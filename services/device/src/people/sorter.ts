import { randomUUID } from 'node:crypto';
import { memoize, sortBy, zip } from 'es-toolkit';
import pLimit, { type LimitFunction } from 'p-limit';
import { findAsset } from '../assets/queries';
import type { Context, KeyHolder } from '../context';
import type { Database } from '../database/tables';
import { keptOpen } from '../vault/kept-open';
import type { Subject } from '../vision/backlog';
import { inPages } from '../vision/in-pages';
import type { FoundFace } from '../vision/types';
import { packVector, unpackVector } from '../vision/vectors';
import { createGroups, type Group, type Groups, lone, pairOff } from './groups';
import * as queries from './queries';
import { deleteCrops, dissolvePerson, ensurePerson, putFace } from './writes';

const GROUPS_IDLE_MS = 5 * 60_000;
/** One face in two versions of a photo is closer than two photos of a person usually are. */
const SAME_FACE_DISTANCE = 0.4;

export type Sorter = ReturnType<typeof createSorter>;

/** Sorts each picture's faces among an account's people, and leaves every other face where it is. */
export function createSorter({ db, catalog, vault }: Context) {
  const turnsOf = memoize<(accountId: string) => LimitFunction>(() => pLimit(1));
  const groupsOf = keptOpen(vault, GROUPS_IDLE_MS, async ({ accountId, key }) => {
    const groups = createGroups();
    for await (const rows of inPages((...page) => queries.facesAfter(db, accountId, ...page))) {
      for (const row of rows) {
        groups.add(lone(unpackVector(key.openBytes('faces', row)), row.group_id, row.person_id));
      }
    }
    return groups;
  });

  /** Two groups that began apart are one, unless a picture or the user has said otherwise. */
  async function joinTwin(tx: Database, groups: Groups, group: Group): Promise<void> {
    const twin = groups.twinOf(group);
    if (!twin || (await queries.arePicturedTogether(tx, twin.personId, group.personId))) return;
    const untended = await queries.findUntended(tx, [group.personId, twin.personId]);
    const lost = sortBy([twin, group], ['count']).find((one) => untended.includes(one.personId));
    if (!lost) return;
    const kept = groups.absorb(lost === twin ? group : twin, lost);
    await dissolvePerson(tx, lost.personId, { person_id: kept.personId, group_id: kept.id });
  }

  async function record(
    tx: Database,
    { accountId, key, groups }: KeyHolder & { groups: Groups },
    { assetId, versionId, isEdit }: Subject & { isEdit: boolean },
    found: FoundFace[],
  ): Promise<void> {
    async function put(face: FoundFace, id: string, person_id: string, group_id: string) {
      const sealed = key.sealBytes('faces', id, packVector(face.vector));
      const seen = { asset_id: assetId, version_id: versionId, size_px: face.sizePx, sealed };
      const row = { id, account_id: accountId, person_id, group_id, is_from_edit: isEdit, ...seen };
      await putFace(tx, row, key.sealBytes('face_crops', id, face.crop));
    }

    // A face that was seen in another version keeps its id and its person, and so any correction.
    const earlier = await queries.facesOfAsset(tx, assetId);
    const rows = new Map(
      earlier.map((row) => [lone(unpackVector(key.openBytes('faces', row))), row]),
    );
    const faces = new Map(found.map((face) => [lone(face.vector), face]));
    const partners = pairOff([...faces.keys()], rows.keys(), SAME_FACE_DISTANCE);
    await deleteCrops(
      tx,
      earlier.map(({ id }) => id),
    );
    const strangers: FoundFace[] = [];
    const presentIds: string[] = [];
    for (const [single, face] of faces) {
      const row = rows.get(partners.get(single) ?? single);
      if (row) await put(face, row.id, row.person_id, row.group_id);
      if (row) presentIds.push(row.person_id);
      else strangers.push(face);
    }

    const placed = groups.place(
      strangers.map(({ vector }) => vector),
      presentIds,
    );
    for (const [face, group] of zip(strangers, placed)) {
      await ensurePerson(tx, { id: group.personId, account_id: accountId });
      await put(face, randomUUID(), group.personId, group.id);
    }
    for (const group of placed) await joinTwin(tx, groups, group);
  }

  return {
    /** It keeps nothing if recognition was switched off, or the asset purged, in the meantime. */
    sort: (holder: KeyHolder, subject: Subject, found: FoundFace[]) =>
      turnsOf(holder.accountId)(async () => {
        const { accountId } = holder;
        if (found.length + (await queries.facesOfAsset(db, subject.assetId)).length === 0) return;
        const groups = await groupsOf.get(holder);
        try {
          await catalog.commit(accountId, async (tx) => {
            const isOn = await queries.isRecognitionOn(tx, accountId);
            const asset = isOn && (await findAsset(tx, accountId, subject.assetId));
            if (!asset) return;
            const isEdit = subject.versionId !== asset.original_version_id;
            await record(tx, { ...holder, groups }, { ...subject, isEdit }, found);
          });
        } catch (error) {
          groupsOf.drop(accountId);
          throw error;
        }
      }),

    /** For every other change to people or faces, after which the groups are read afresh. */
    change: <T>(holder: KeyHolder, work: (tx: Database) => Promise<T>) =>
      turnsOf(holder.accountId)(() => {
        groupsOf.drop(holder.accountId);
        return catalog.commit(holder.accountId, work);
      }),

    close: groupsOf.dropAll,
  };
}
