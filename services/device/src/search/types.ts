import type { KeyHolder } from '../context';

/** What the models saw in one version's picture. */
export interface Sighting {
  /** Names of COCO's 80 classes, such as `dog` and `cell phone`: see `OBJECT_CLASSES`. */
  labels?: string[];
  /** Its lines of text, as they were recognised. */
  text?: string[];
}

/**
 * Sets of assets, such as people or albums. Their names are read after each commit. What they hold
 * is indexed, so the table that says it needs `reindexOnChangeOf`.
 */
export interface Collections {
  named(holder: KeyHolder): Promise<{ id: string; name: string }[]>;
  /** Each collection that one of these assets is in. */
  holding(accountId: string, assetIds: string[]): Promise<{ id: string; assetId: string }[]>;
}

/**
 * The ids of the assets that look like a description, best first, or none while free-text search
 * is off. It gives only those that are like it enough to show, and a few thousand at most.
 */
export type Ranker = (holder: KeyHolder, description: string) => Promise<string[]>;

/** How the models join the search. */
export interface SearchIndex {
  /** Replaces the fields that are given and keeps the other. It is durable once it resolves. */
  describe(
    holder: KeyHolder,
    subject: { assetId: string; versionId: string },
    sighting: Sighting,
  ): Promise<void>;
  usePeople(people: Collections): void;
  useRanker(ranker: Ranker): void;
}
