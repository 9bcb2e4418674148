import { createRediscovery } from '@hearthroll/client';
import {
  assetSchema,
  categoryListSchema,
  memorySchema,
  type Category,
} from '@hearthroll/contracts';
import { useAccountServices } from '../../services';
import { useSavedQuery } from '../../services/use-saved-query';
import { usePagedAssets } from '../grid';
import { useRefetchOnceIndexed } from '../search/queries';

/** A saved memory outlasts its cover. */
const savedMemoriesSchema = memorySchema.extend({ cover: assetSchema.nullable() }).array();

/** The device answers these from its search index, so their keys begin as a search's do. */
function useRediscovery() {
  useRefetchOnceIndexed();
  return createRediscovery(useAccountServices().session);
}

export function useMemoryList(today: string, { enabled }: { enabled: boolean }) {
  const device = useRediscovery();
  return useSavedQuery({
    name: 'memories',
    schema: savedMemoriesSchema,
    queryKey: ['search', 'memories', today],
    queryFn: () => device.listMemories(today),
    enabled,
  });
}

export function useMemoryAssets(today: string, year: number) {
  const device = useRediscovery();
  return usePagedAssets(['search', 'memory', today, year], (cursor) =>
    device.listMemoryAssets(today, year, cursor),
  );
}

export function useCategoryList() {
  return useSavedQuery({
    name: 'categories',
    schema: categoryListSchema,
    queryKey: ['search', 'categories'],
    queryFn: useRediscovery().listCategories,
  });
}

export function useCategoryAssets(category: Category) {
  const device = useRediscovery();
  return usePagedAssets(['search', 'category', category], (cursor) =>
    device.listCategoryAssets(category, cursor),
  );
}
