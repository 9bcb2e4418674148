import {
  type AssetPage,
  type Memory,
  type MemoryAssetQuery,
  rememberedDays,
  yearOf,
} from '@hearthroll/contracts';
import { listAssets } from '../assets/pages';
import type { Context, KeyHolder } from '../context';
import type { FacetCounts } from '../search/feature';
import { shownAssets } from '../search/shown-assets';
import { daysWithAssets, isMemory, memoryYears } from './queries';

export type MemoryService = ReturnType<typeof createMemoryService>;

/** "On this day". Only the search index knows a screenshot, so each answer lets it catch up. */
export function createMemoryService({ db }: Context, index: FacetCounts) {
  return {
    async list(holder: KeyHolder, today: string): Promise<Memory[]> {
      await index.catchUp(holder.accountId);
      const days = await daysWithAssets(db, holder.accountId, rememberedDays(today));
      const years = await memoryYears(db, holder, days);
      const covers = await shownAssets(
        db,
        holder,
        years.map((row) => row.cover_id),
      );
      return years.flatMap(({ year, count }, at) => {
        const cover = covers[at];
        return cover ? { year, count, cover } : [];
      });
    },

    async listAssets(
      holder: KeyHolder,
      { today, year, ...page }: MemoryAssetQuery,
    ): Promise<AssetPage> {
      await index.catchUp(holder.accountId);
      const wanted = rememberedDays(today).filter(
        (day) => year === undefined || yearOf(day) === year,
      );
      const days = await daysWithAssets(db, holder.accountId, wanted);
      const bounds = { from: wanted.at(-1), to: wanted[0] };
      return listAssets(db, holder, { ...page, ...bounds, only: isMemory(holder.key, days) });
    },
  };
}
