import {
  assetPageSchema,
  type Category,
  categoryListSchema,
  memoryListSchema,
} from '@hearthroll/contracts';
import { type Caller, callsOf } from '../connection/calls';

/** Memories and categories of the account's own library. `today` is the asker's own date. */
export function createRediscovery(session: Caller) {
  const { read } = callsOf(session);
  return {
    listMemories: async (today: string) =>
      (await read(memoryListSchema, '/memories', { today })).memories,
    listMemoryAssets: (today: string, year: number, cursor?: string) =>
      read(assetPageSchema, '/memories/assets', { today, year, cursor }),
    listCategories: () => read(categoryListSchema, '/categories'),
    listCategoryAssets: (category: Category, cursor?: string) =>
      read(assetPageSchema, `/categories/${category}/assets`, { cursor }),
  };
}
