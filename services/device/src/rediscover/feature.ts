import type { Context } from '../context';
import type { Feature } from '../feature';
import type { FacetCounts } from '../search/feature';
import { createCategoryService } from './categories';
import { createMemoryService } from './memories';
import { rediscoverRoutes } from './routes';

export function rediscoverFeature(context: Context, index: FacetCounts): Feature {
  const memories = createMemoryService(context, index);
  const categories = createCategoryService(context, index);
  return { routes: (api) => rediscoverRoutes(api, memories, categories) };
}
