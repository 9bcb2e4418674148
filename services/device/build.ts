/** Bundles the server and its workers into `dist/`. Libraries from npm stay in `node_modules`. */
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

const outdir = join(import.meta.dirname, 'dist');
const libraries = Object.entries(manifest.dependencies).filter(
  ([name]) => !name.startsWith('@hearthroll/'),
);

await rm(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/index.ts', 'src/workers/*.ts'],
  outdir,
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20.19',
  sourcemap: true,
  external: libraries.map(([name]) => name),
});

const { name, version, license, type } = manifest;
const builtManifest = {
  name,
  version,
  license,
  type,
  private: true,
  imports: { '#workers/*': './workers/*.js' },
};
await writeFile(join(outdir, 'package.json'), `${JSON.stringify(builtManifest, null, 2)}\n`);
