import type { Server } from 'node:http';
import path from 'node:path';
import type { RequestHandler } from 'express';
import { createServer } from 'vite';
import type { Cleanup } from '../cleanup';
import { REPO_ROOT } from '../stack-info';
import { inDevDir } from './dev-dir';

const SOURCE_FOLDERS = ['apps/mobile', 'dev', 'node_modules', 'packages'];

/** Serves the preview's pages from source, with hot reloading. */
export async function vitePages(server: Server, cleanup: Cleanup): Promise<RequestHandler> {
  // Under node_modules, which Vite's plugins know to leave alone.
  const cacheDir = inDevDir('node_modules/.vite');
  const vite = await createServer({
    configFile: path.join(REPO_ROOT, 'dev/preview/vite.config.ts'),
    cacheDir,
    server: {
      middlewareMode: true,
      ws: { server },
      fs: { allow: [cacheDir, ...SOURCE_FOLDERS.map((folder) => path.join(REPO_ROOT, folder))] },
    },
  });
  cleanup.add(() => vite.close());
  await Promise.all(['/phone.ts', '/panel/main.ts'].map((entry) => vite.warmupRequest(entry)));
  await vite.waitForRequestsIdle();
  return vite.middlewares;
}
