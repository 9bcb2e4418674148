import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { prebuildSharePage } from '@hearthroll/share/prebuild';
import { build, type BuildOptions, type Plugin } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

/**
 * Every start needs these, and Node would spend a third of it finding their many small modules.
 * They are plain JavaScript, and read no files of their own. Whichever of the server's libraries
 * one of them imports belongs here too, or it would get the server's version in place of its own.
 */
const BUNDLED_LIBRARIES = [
  '@noble/hashes',
  '@scure/base',
  'age-encryption',
  'es-toolkit',
  'execa',
  'fastify-type-provider-zod',
  'file-type',
  'jose',
  'kysely',
  'lru-cache',
  'zod',
];
const isBundled = (name: string) =>
  name.startsWith('@hearthroll/') || BUNDLED_LIBRARIES.includes(name);

/** For the CommonJS among them, which requires Node's own modules. */
const DEFINE_REQUIRE =
  "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);";

/** Bundles the server, its workers and its launcher. Most libraries stay in `node_modules`. */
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
    external: Object.keys(manifest.dependencies).filter((name) => !isBundled(name)),
    banner: { js: DEFINE_REQUIRE },
  });
  await build({ ...options, entryPoints: ['src/launcher.ts'] });

  const { name, version, license, type } = manifest;
  const imports = { '#workers/*': './workers/*.js' };
  const built = { name, version, license, type, private: true, imports };
  await writeFile(join(outdir, 'package.json'), `${JSON.stringify(built, null, 2)}\n`);
}
