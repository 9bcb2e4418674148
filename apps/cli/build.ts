/** Bundles the command line and its libraries into one file, which needs nothing but Node. */
import { build } from 'esbuild';
import { appendLicences } from '../../scripts/licences';

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outfile: 'dist/hearthroll.cjs',
  bundle: true,
  platform: 'node',
  target: 'node20',
  plugins: [appendLicences],
});
