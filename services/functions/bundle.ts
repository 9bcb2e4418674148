import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import workspace from './package.json' with { type: 'json' };

/** Firebase looks for these two by name. Everything else goes into the bundle. */
const EXTERNAL = ['firebase-admin', 'firebase-functions'] as const;
/** firebase-admin takes any version of these two, and later ones bring in code for Node 24 only. */
const OVERRIDES = { '@firebase/database-compat': '2.1.7', '@firebase/database-types': '1.0.22' };

/** Writes a folder that Firebase can deploy as it is, with no other workspace beside it. */
export async function bundleFunctions(outdir: string, options?: BuildOptions): Promise<void> {
  await build({
    entryPoints: [path.join(import.meta.dirname, 'src/index.ts')],
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...EXTERNAL],
    ...options,
  });
  const manifest = {
    name: 'hearthroll-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(EXTERNAL.map((name) => [name, workspace.dependencies[name]])),
    overrides: OVERRIDES,
  };
  await writeFile(path.join(outdir, 'package.json'), JSON.stringify(manifest, null, 2));
}
