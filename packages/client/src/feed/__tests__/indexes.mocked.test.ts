/** The emulator answers any query. A real project refuses one that has no index. */
import { readdir, readFile } from 'node:fs/promises';
import { noop } from 'es-toolkit';
import { getCountFromServer, onSnapshot } from 'firebase/firestore';
import { expect, test, vi } from 'vitest';
import { createFeedStore } from '../firestore';

// A query becomes the index that it needs.
vi.mock('firebase/firestore', () => ({
  collection: (_, ...path) => ({ collectionGroup: path.at(-1), queryScope: 'COLLECTION' }),
  collectionGroup: (_, name) => ({ collectionGroup: name, queryScope: 'COLLECTION_GROUP' }),
  query: ({ fields = [], ...source }, ...more) => ({ ...source, fields: fields.concat(...more) }),
  where: (fieldPath, operator) =>
    operator === 'array-contains'
      ? { fieldPath, arrayConfig: 'CONTAINS' }
      : { fieldPath, order: 'ASCENDING' },
  orderBy: (fieldPath, way) => ({ fieldPath, order: way === 'desc' ? 'DESCENDING' : 'ASCENDING' }),
  limit: () => [],
  onSnapshot: vi.fn(),
  getCountFromServer: vi.fn(async () => ({ data: () => ({ count: 0 }) })),
}));

const FUNCTIONS = new URL('../../../../../services/functions/', import.meta.url);
const read = (path) => readFile(new URL(path, FUNCTIONS), 'utf8');
const { indexes, fieldOverrides } = JSON.parse(await read('firestore.indexes.json'));

/** Firestore indexes each field of a collection by itself, unless an override says otherwise. */
const isAutomatic = ({ collectionGroup, queryScope, fields: [{ fieldPath }, ...more] }) =>
  queryScope === 'COLLECTION' &&
  more.length === 0 &&
  !fieldOverrides.some((o) => o.collectionGroup === collectionGroup && o.fieldPath === fieldPath);

test("the indexes are those that the feed's queries need, and no others", async () => {
  const { watchPairs, watchPosts, watchReactions, hasPair, ...byPath } = createFeedStore({});
  expect(Object.keys(byPath)).toEqual(['read', 'write']);
  await hasPair('account', 'pair');
  watchPairs('account', noop);
  watchPosts('pair', 1, noop);
  for (const [kind, postId] of [['comments'], ['comments', 'post'], ['likes', 'post']]) {
    watchReactions({ kind, postId, pairIds: ['pair'], limit: 1 }, noop);
  }
  const queries = [getCountFromServer, onSnapshot].flatMap(({ mock }) => mock.calls);
  expect(queries.map(([query]) => query).filter((query) => !isAutomatic(query))).toEqual(indexes);
});

test("the functions' queries need only automatic indexes", async () => {
  const files = await readdir(new URL('src', FUNCTIONS));
  const code = (await Promise.all(files.map((file) => read(`src/${file}`)))).join();
  const queries = [...code.matchAll(/(\w+)\.where\('(\w+)'[^)]*\)\.get\(/g)].map(
    ([, collectionGroup, fieldPath]) => ({
      collectionGroup,
      queryScope: 'COLLECTION',
      fields: [{ fieldPath }],
    }),
  );
  expect(queries.filter(isAutomatic)).toHaveLength(code.match(/\.(where|orderBy)\(/g).length);
});
