import {
  type AssetPage,
  type Category,
  type CategoryList,
  categorySchema,
  type PageQuery,
} from '@hearthroll/contracts';
import { compact, maxBy } from 'es-toolkit';
import { decodeCursor, encodeCursor } from '../assets/cursor';
import { listAssets } from '../assets/pages';
import type { Context, KeyHolder } from '../context';
import type { FacetCounts } from '../search/feature';
import { findMatches } from '../search/queries';
import { shownAssets } from '../search/shown-assets';
import { countFavourites, IS_FAVOURITE } from './queries';

/** A cover is the newest asset that has a picture, looked for among this many. */
const COVER_CANDIDATES = 8;

export type CategoryService = ReturnType<typeof createCategoryService>;

/**
 * The search index knows every category. Favourites are read from the assets all the same, since
 * a new one would wait its turn in the index behind a whole import.
 */
export function createCategoryService({ db }: Context, index: FacetCounts) {
  async function pageOf(
    holder: KeyHolder,
    category: Category,
    page: PageQuery,
  ): Promise<AssetPage> {
    if (category === 'favourite') return listAssets(db, holder, { ...page, only: IS_FAVOURITE });
    const { cursor, limit } = page;
    const matches = await findMatches(db, holder, [[{ facets: [`type/${category}`] }]], {
      after: cursor ? decodeCursor(cursor) : undefined,
      limit: limit + 1,
    });
    const ids = matches.slice(0, limit).map(({ id }) => id);
    const last = matches.length > limit && matches[limit - 1];
    return {
      assets: compact(await shownAssets(db, holder, ids)),
      nextCursor: last ? encodeCursor(last) : null,
    };
  }

  async function coverOf(holder: KeyHolder, category: Category) {
    const { assets } = await pageOf(holder, category, { limit: COVER_CANDIDATES });
    return assets.find(({ pictureState }) => pictureState === 'ready') ?? null;
  }

  return {
    async list(holder: KeyHolder): Promise<CategoryList> {
      await index.catchUp(holder.accountId);
      const facets = await index.facetsOf(holder);
      const categories = await Promise.all(
        categorySchema.options.map(async (category) => {
          const count =
            category === 'favourite'
              ? await countFavourites(db, holder.accountId)
              : (facets.find(({ id }) => id === `type/${category}`)?.count ?? 0);
          return { category, count, cover: count > 0 ? await coverOf(holder, category) : null };
        }),
      );

      const countries = facets.filter(({ id }) => id.startsWith('country/'));
      const townCount = facets.filter(({ id }) => id.startsWith('town/')).length;
      const mostSeen = maxBy(countries, ({ count }) => count);
      const [cover = null] = await shownAssets(db, holder, [mostSeen?.coverId ?? null]);
      return { categories, places: { countryCount: countries.length, townCount, cover } };
    },

    async listAssets(holder: KeyHolder, category: Category, page: PageQuery): Promise<AssetPage> {
      if (category !== 'favourite') await index.catchUp(holder.accountId);
      return pageOf(holder, category, page);
    },
  };
}
