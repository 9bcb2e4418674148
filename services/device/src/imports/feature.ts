import type { Context } from '../context';
import type { Feature } from '../feature';
import { importRoutes } from './routes';
import { createImportService } from './service';

export function importsFeature(context: Context) {
  return { routes: (api) => importRoutes(api, createImportService(context)) } satisfies Feature;
}
