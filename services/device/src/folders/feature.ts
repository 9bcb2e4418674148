import type { Context } from '../context';
import type { Feature } from '../feature';
import { folderRoutes } from './routes';
import { createFolderService } from './service';

export function foldersFeature(context: Context) {
  return { routes: (api) => folderRoutes(api, createFolderService(context)) } satisfies Feature;
}
