import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import express from 'express';
import type { Cleanup } from '../cleanup';
import { REPO_ROOT } from '../stack-info';

/** The folder of the build that PREVIEW_BUILD_DIR names, or else of a throwaway one. */
export async function ensurePreviewBuild(cleanup: Cleanup): Promise<string> {
  if (process.env.PREVIEW_BUILD_DIR) return process.env.PREVIEW_BUILD_DIR;

  const dir = await mkdtemp(path.join(tmpdir(), 'hearthroll-preview-'));
  cleanup.add(() => rm(dir, { recursive: true }));
  await execa({ cwd: REPO_ROOT, preferLocal: true, env: { NODE_ENV: 'production' } })`vite build
    --config dev/preview/vite.config.ts --outDir ${dir} --emptyOutDir`;
  return dir;
}

export const builtPages = (dir: string) => async () => express.static(dir);
