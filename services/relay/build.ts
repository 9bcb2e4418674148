/** Bundles the relay and its libraries into one file, which needs nothing but Node. */
import { build } from 'esbuild';
import { appendLicences } from '../../scripts/licences';

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts'],
  outfile: 'dist/relay.mjs',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20.19',
  plugins: [appendLicences],
  // For the CommonJS libraries, which require Node's own modules.
  banner: {
    js: "import { createRequire } from 'node:module'; const require = createRequire(import.meta.url);",
  },
});
