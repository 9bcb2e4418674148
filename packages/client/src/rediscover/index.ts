import {
  assetPageSchema,
  type Category,
  categoryListSchema,
  memoryListSchema,
} from '@hearthroll/contracts';
import { type Caller, readPage } from '../albums/calls';
import { withQuery } from '../connection/query-string';
import { readReply } from '../connection/replies';

/** Memories and categories of the account's own library. `today` is the asker's own date. */
export function createRediscovery(session: Caller) {
  return {
    async listMemories(today: string) {
      const reply = await session.call('GET', withQuery('/memories', { today }));
      return readReply(memoryListSchema, reply).memories;
    },
    async listMemoryAssets(today: string, year: number, cursor?: string) {
      const reply = await session.call(
        'GET',
        withQuery('/memories/assets', { today, year, cursor }),
      );
      return readReply(assetPageSchema, reply);
    },
    listCategories: async () =>
      readReply(categoryListSchema, await session.call('GET', '/categories')),
    listCategoryAssets: (category: Category, cursor?: string) =>
      readPage(session, `/categories/${category}/assets`, cursor),
  };
}
