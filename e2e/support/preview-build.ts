import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { REPO_ROOT } from '@hearthroll/dev/stack-info';
import { asyncNoop } from 'es-toolkit';
import { execa } from 'execa';

/** The preview's pages: the build that PREVIEW_BUILD_DIR names, or else a throwaway one. */
export async function ensurePreviewBuild(): Promise<{ dir: string; remove: () => Promise<void> }> {
  if (process.env.PREVIEW_BUILD_DIR)
    return { dir: process.env.PREVIEW_BUILD_DIR, remove: asyncNoop };

  const dir = await mkdtemp(path.join(tmpdir(), 'hearthroll-preview-'));
  await execa({ cwd: REPO_ROOT, preferLocal: true, env: { NODE_ENV: 'production' } })`vite build
    --config dev/preview/vite.config.ts --outDir ${dir} --emptyOutDir`;
  return { dir, remove: () => rm(dir, { recursive: true }) };
}
