import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { prebuildSharePage } from '@hearthroll/share/prebuild';
import { build, type BuildOptions, type Plugin } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

/** Bundles the server, its workers and its launcher. Libraries from npm stay in `node_modules`. */
export async function bundle(outdir: string, plugins: Plugin[] = []): Promise<void> {
  const options: BuildOptions = {
    absWorkingDir: join(import.meta.dirname, '..'),
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20.19',
    sourcemap: true,
    plugins: [prebuildSharePage, ...plugins],
  };
  await rm(outdir, { recursive: true, force: true });
  await build({
    ...options,
    entryPoints: [
      'src/main.ts',
      'src/index.ts',
      'src/workers/*.ts',
      'src/disks/prepare-helper.ts',
      'src/updates/database-copy.ts',
    ],
    splitting: true,
    external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@hearthroll/')),
  });
  await build({ ...options, entryPoints: ['src/launcher.ts'] });

  const { name, version, license, type } = manifest;
  const imports = { '#workers/*': './workers/*.js' };
  const built = { name, version, license, type, private: true, imports };
  await writeFile(join(outdir, 'package.json'), `${JSON.stringify(built, null, 2)}\n`);
}
