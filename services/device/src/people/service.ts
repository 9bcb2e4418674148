import { randomUUID } from 'node:crypto';
import {
  type FaceMove,
  HearthrollError,
  type PeopleQuery,
  type Person,
  type PersonChange,
  type RankedPageQuery,
} from '@hearthroll/contracts';
import { uniq } from 'es-toolkit';
import { updateAccount } from '../accounts/queries';
import type { Caller, Context, KeyHolder } from '../context';
import { enqueueSnapshot } from '../jobs/queue';
import { notFound } from '../not-found';
import type { Collections } from '../search/types';
import * as queries from './queries';
import type { Sorter } from './sorter';
import * as writes from './writes';

export type PeopleService = ReturnType<typeof createPeopleService>;

function toPerson({ key }: KeyHolder, { id, sealed, ...row }: queries.PersonRow): Person {
  return {
    id,
    accountId: row.account_id,
    name: sealed && key.open('people', { id, sealed }).name,
    faceCount: row.face_count,
    hidden: row.is_hidden,
    coverFaceId: row.cover_id,
  };
}

const cursorAfter = (rows: unknown[], { cursor, limit }: RankedPageQuery) =>
  rows.length > limit ? String(cursor + limit) : null;

export function createPeopleService({ db, vault, catalog }: Context, sorter: Sorter) {
  async function get(caller: Caller, id: string, asSeenBy = db): Promise<Person> {
    const row = await queries.findPerson(asSeenBy, caller.accountId, id);
    return toPerson(caller, row ?? notFound('person'));
  }

  const sealName = ({ key }: Caller, id: string, name: PersonChange['name']) =>
    typeof name === 'string' ? key.seal('people', id, { name }) : name;

  const forSearch: Collections = {
    named: async ({ accountId, key }) =>
      (await queries.listNamedPeople(db, accountId)).map((row) => ({
        id: row.id,
        ...key.open('people', row),
      })),
    holding: (accountId, assetIds) => queries.listPeopleIn(db, accountId, assetIds),
  };

  return {
    forSearch,
    get: (caller: Caller, id: string) => get(caller, id),
    isOn: (accountId: string) => queries.isRecognitionOn(db, accountId),

    /** Off leaves no face or name behind: a new snapshot replaces the journal that had them. */
    switchTo: (caller: Caller, isOn: boolean) =>
      sorter.change(caller, async (tx) => {
        await updateAccount(tx, caller.accountId, { face_recognition: isOn });
        if (isOn) return;
        await writes.deleteEveryone(tx, caller.accountId);
        await enqueueSnapshot(tx, caller.accountId);
      }),

    async list(caller: Caller, query: PeopleQuery) {
      const rows = await queries.listPeople(db, caller.accountId, query);
      const people = rows.slice(0, query.limit).map((row) => toPerson(caller, row));
      return { people, nextCursor: cursorAfter(rows, query) };
    },

    async listFaces(caller: Caller, id: string, query: RankedPageQuery) {
      await get(caller, id);
      const rows = await queries.listFaces(db, caller.accountId, id, query);
      return { faces: rows.slice(0, query.limit), nextCursor: cursorAfter(rows, query) };
    },

    async pictureOf({ accountId, key }: Caller, faceId: string) {
      const crop = (await queries.findCrop(db, accountId, faceId)) ?? notFound('face');
      return {
        uri: `data:image/webp;base64,${key.openBytes('face_crops', crop).toString('base64')}`,
      };
    },

    change: (caller: Caller, id: string, { name, hidden }: PersonChange) =>
      catalog.commit(caller.accountId, async (tx) => {
        await get(caller, id, tx);
        await writes.tendPerson(tx, id, { sealed: sealName(caller, id, name), is_hidden: hidden });
        return get(caller, id, tx);
      }),

    merge: (caller: Caller, id: string, intoId: string) =>
      sorter.change(caller, async (tx) => {
        const [lost, kept] = [await get(caller, id, tx), await get(caller, intoId, tx)];
        if (id === intoId) {
          throw new HearthrollError('BAD_REQUEST', 'A merge takes two different people.');
        }
        await writes.dissolvePerson(tx, id, { person_id: intoId });
        await writes.tendPerson(tx, intoId, {
          sealed: sealName(caller, intoId, kept.name ?? lost.name),
        });
        return get(caller, intoId, tx);
      }),

    /** Both people count as tended afterwards, so the device never joins them again. */
    moveFaces: (caller: Caller, { faceIds, personId }: FaceMove) =>
      sorter.change(caller, async (tx) => {
        const { accountId } = caller;
        const id = personId ? (await get(caller, personId, tx)).id : randomUUID();
        await writes.ensurePerson(tx, { id, account_id: accountId });
        // In a group of its own, a face that resembles the wrong person would draw theirs to it.
        const group_id = (await queries.findLargestGroup(tx, id)) ?? randomUUID();
        const fromIds = await writes.moveFaces(tx, accountId, faceIds, { person_id: id, group_id });
        if (fromIds.length < uniq(faceIds).length) notFound('face');
        for (const tendedId of uniq([id, ...fromIds])) await writes.tendPerson(tx, tendedId);
        await writes.deleteFaceless(tx, accountId);
        return get(caller, id, tx);
      }),

    /** Forgets those whose last photo was purged. */
    tidy: async (): Promise<void> => {
      for (const accountId of await catalog.accountIds()) {
        const key = vault.keyOf(accountId);
        if (!key || !(await queries.isRecognitionOn(db, accountId))) continue;
        await sorter.change({ accountId, key }, (tx) => writes.deleteFaceless(tx, accountId));
      }
    },
  };
}
