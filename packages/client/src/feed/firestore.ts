import { HearthrollError } from '@hearthroll/contracts';
import { chunk, compact, orderBy as sorted } from 'es-toolkit';
import {
  collection,
  collectionGroup,
  doc,
  getCountFromServer,
  getDocFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  where,
  writeBatch,
  type Firestore,
  type FirestoreError,
  type Query,
  type QueryDocumentSnapshot,
  type Timestamp,
} from 'firebase/firestore';
import type { FeedStore, StoredDocument, StoredPage, StoredPair, Watcher } from './store';

/** Firestore's own limit on an `in` filter. */
const MAX_IN_VALUES = 30;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

function explain({ code }: FirestoreError): never {
  throw code === 'permission-denied'
    ? new HearthrollError('FEED_REFUSED', 'The feed did not accept that.')
    : new HearthrollError('DEVICE_UNREACHABLE', `The feed cannot be reached (${code}).`);
}

function toDocument(snapshot: QueryDocumentSnapshot): StoredDocument {
  const { id, path } = snapshot.ref;
  const [, pairId = '', , postId = ''] = path.split('/');
  const fields = snapshot.data() as { authorId: string; box: string; createdAt: Timestamp };
  const createdAtMs = Math.floor(fields.createdAt.toMillis());
  return { id, path, pairId, postId, authorId: fields.authorId, box: fields.box, createdAtMs };
}

/** A write on its way has no time yet, and nor may a document that got past the rules. */
const isDated = (snapshot: QueryDocumentSnapshot) =>
  typeof (snapshot.get('createdAt') as Timestamp | null)?.toMillis === 'function';

/** Firestore ends a listener at its first refusal, which may be only a sign-in being renewed. */
function watch(target: Query, watcher: Watcher<QueryDocumentSnapshot[]>) {
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  const listen = () =>
    onSnapshot(
      target,
      { includeMetadataChanges: true },
      ({ docs, metadata }) => {
        if (!metadata.fromCache) failures = 0;
        watcher(metadata.fromCache ? null : docs);
      },
      () => {
        const delayMs = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
        retry = setTimeout(() => (stop = listen()), delayMs);
        watcher(null);
      },
    );
  let stop = listen();
  return () => {
    clearTimeout(retry);
    stop();
  };
}

/** The newest of all that the queries find. */
function watchNewest(targets: Query[], count: number, watcher: Watcher<StoredPage>) {
  const answers: (QueryDocumentSnapshot[] | null)[] = targets.map(() => null);
  const stops = targets.map((target, index) =>
    watch(query(target, orderBy('createdAt', 'desc'), limit(count)), (answer) => {
      answers[index] = answer;
      if (answers.includes(null)) return watcher(null);
      const found = compact(answers).flat();
      const documents = sorted(found.filter(isDated).map(toDocument), ['createdAtMs'], ['desc']);
      watcher({ documents: documents.slice(0, count), isFull: found.length >= count });
    }),
  );
  return () => stops.forEach((stop) => stop());
}

export function createFeedStore(firestore: Firestore): FeedStore {
  const pairsOf = (accountId: string) =>
    query(collection(firestore, 'pairs'), where('members', 'array-contains', accountId));

  return {
    watchPairs: (accountId, watcher) =>
      watch(pairsOf(accountId), (pairs) =>
        watcher(pairs?.map((pair) => pair.data() as StoredPair) ?? null),
      ),

    watchPosts: (pairId, count, watcher) =>
      watchNewest([collection(firestore, 'feeds', pairId, 'posts')], count, watcher),

    watchReactions({ kind, pairIds, postId, limit: count }, watcher) {
      const ofPost = postId ? [where('postId', '==', postId)] : [];
      const targets = chunk(pairIds, MAX_IN_VALUES).map((some) =>
        query(collectionGroup(firestore, kind), where('pairId', 'in', some), ...ofPost),
      );
      return watchNewest(targets, count, watcher);
    },

    async hasPair(accountId, pairId) {
      const thatPair = query(pairsOf(accountId), where('id', '==', pairId));
      // Unlike a read, a count is never answered from what a listener holds.
      return (await getCountFromServer(thatPair).catch(explain)).data().count > 0;
    },

    async read(path) {
      const snapshot = await getDocFromServer(doc(firestore, path)).catch(explain);
      return snapshot.exists() && isDated(snapshot) ? toDocument(snapshot) : undefined;
    },

    write(writes) {
      const batch = writeBatch(firestore);
      for (const { path, fields } of writes) {
        if (fields) batch.set(doc(firestore, path), { ...fields, createdAt: serverTimestamp() });
        else batch.delete(doc(firestore, path));
      }
      return batch.commit().catch(explain);
    },
  };
}
