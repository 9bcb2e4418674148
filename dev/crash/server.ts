import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { attempt, noop } from 'es-toolkit';
import { build } from 'esbuild';
import { bundle } from '../../services/device/scripts/bundle';
import { REPO_ROOT } from '../stack-info';
import { cutPower } from '../stand-ins/forgetful-disk';
import type { EntrySettings } from './entry';

/** Builds the server as it ships, with this folder's entry beside it. Resolves to that entry. */
export async function buildServer(root: string): Promise<string> {
  const outdir = join(root, 'device/dist');
  await mkdir(outdir, { recursive: true });
  await symlink(join(REPO_ROOT, 'node_modules'), join(root, 'node_modules'));
  await symlink(join(REPO_ROOT, 'services/device/node_modules'), join(root, 'device/node_modules'));
  await bundle(outdir);
  await build({
    entryPoints: [join(import.meta.dirname, 'entry.ts')],
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: ['jose', 'pino', 'zod'],
    plugins: [
      {
        name: 'built-server',
        setup: (entry) =>
          entry.onResolve({ filter: /^@hearthroll\/device$/ }, () => ({
            path: './index.js',
            external: true,
          })),
      },
    ],
  });
  return join(outdir, 'entry.js');
}

export function launchServer(entry: string, settings: EntrySettings) {
  // It leads a process group of its own, so that one signal ends its workers too.
  const child = fork(entry, [JSON.stringify(settings)], {
    detached: true,
    execArgv: [],
    silent: true,
  });
  let output = '';
  const rebuilding = new Promise<void>((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream?.on('data', (bytes) => {
        output += String(bytes);
        if (output.includes('being rebuilt')) resolve();
      });
    }
  });
  const ended = once(child, 'exit');
  const failed = ended.then(() => Promise.reject(new Error('The server ended by itself.')));
  const ready = Promise.race([once(child, 'message').then(([id]) => id as string), failed]);
  ready.catch(noop);

  return {
    /** Resolves to the device's id. */
    ready,
    /** Resolves once it has begun to rebuild its database. */
    rebuilding,
    output: () => output,

    async kill(): Promise<void> {
      const hadEnded = child.exitCode !== null;
      attempt(() => process.kill(-(child.pid as number), 'SIGKILL'));
      await (hadEnded ? failed : ended);
      if (settings.forgetfulDisk) cutPower(settings.forgetfulDisk);
    },
  };
}
