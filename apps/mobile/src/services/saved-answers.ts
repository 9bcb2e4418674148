import { createAlbums, type KeyValueStore, type Session } from '@hearthroll/client';
import type { Asset, Delta } from '@hearthroll/contracts';
import { attempt, isEqual, isPlainObject, mapValues, noop } from 'es-toolkit';
import pLimit from 'p-limit';
import { successorsIn } from './saved-pages';

const NAMES = ['albums', 'categories', 'countries', 'folders', 'memories'] as const;
export type AnswerName = (typeof NAMES)[number];
const keyOf = (name: AnswerName) => `answers/${name}`;

type CoverChange = (cover: Asset) => Asset | null;
/** Gives undefined for an answer that stays as it is. */
type Revision = (answer: unknown) => unknown;

/** An answer holds an asset only as a `cover`. */
function mapCovers(value: unknown, change: (cover: Asset) => unknown): unknown {
  if (Array.isArray(value)) return value.map((item) => mapCovers(item, change));
  if (!isPlainObject(value)) return value;
  return mapValues(value, (field: unknown, key) =>
    key === 'cover' && field ? change(field as Asset) : mapCovers(field, change),
  );
}

export type SavedAnswers = ReturnType<typeof createSavedAnswers>;

/** The lists that the device gave last, for when it is away. Their covers follow the library. */
export function createSavedAnswers(storage: KeyValueStore, session: Pick<Session, 'call'>) {
  const inTurn = pLimit(1);
  /** So that a running backup's changes have none read again. */
  const known = new Map<AnswerName, unknown>();
  const copies = new Map<AnswerName, (revision: Revision) => void>();

  async function read(name: AnswerName): Promise<unknown> {
    if (!known.has(name)) {
      const text = (await storage.getMany([keyOf(name)]))[keyOf(name)] ?? '';
      known.set(name, attempt((): unknown => JSON.parse(text))[1]);
    }
    return known.get(name);
  }

  async function save(name: AnswerName, answer: unknown): Promise<void> {
    await storage.setMany({ [keyOf(name)]: JSON.stringify(answer) });
    known.set(name, answer);
  }

  async function covers(): Promise<Asset[]> {
    const found: Asset[] = [];
    for (const name of NAMES) mapCovers(await read(name), (cover) => found.push(cover));
    return found;
  }

  async function revise(change: CoverChange): Promise<void> {
    const revision: Revision = (answer) => {
      const revised = mapCovers(answer, change);
      return isEqual(revised, answer) ? undefined : revised;
    };
    try {
      for (const name of NAMES) {
        const revised = revision(await read(name));
        if (revised) await save(name, revised);
      }
    } finally {
      // Last, since one may just have been made from what was saved.
      for (const reviseCopy of copies.values()) reviseCopy(revision);
    }
  }

  const dropCovers = (versionIds: Set<string>) =>
    inTurn(revise, (cover) => (versionIds.has(cover.currentVersionId) ? null : cover));

  async function apply(deltas: Delta[]): Promise<void> {
    const successors = successorsIn(deltas);
    if (successors.size === 0) return;
    await inTurn(revise, (cover) => (successors.get(cover.id) ?? [cover])[0] ?? null);
  }

  async function keepOnlyConfirmed(): Promise<void> {
    const versionIds = (await inTurn(covers)).map((cover) => cover.currentVersionId);
    const asking = createAlbums(session).findGoneVersions(versionIds);
    await dropCovers(new Set(await asking.catch(() => versionIds)));
  }

  return {
    read: (name: AnswerName) => inTurn(read, name),
    save: (name: AnswerName, answer: unknown) => inTurn(save, name, answer),
    /** For the one copy of an answer that is in memory, which outlasts the screens that show it. */
    onRevise: (name: AnswerName, reviseCopy: (revision: Revision) => void) =>
      void copies.set(name, reviseCopy),

    covers: () => inTurn(covers),
    dropCovers,
    /** Follows the library, whoever changed it. Without its deltas, the device is asked. */
    follow: (deltas: Delta[] | null) => (deltas ? apply(deltas) : keepOnlyConfirmed()).catch(noop),
  };
}
