import type { Plugin } from 'esbuild';
import { buildFiles } from './build-files';

/** Puts the page's finished script and styles into a bundle, which then needs no build tool. */
export const prebuildSharePage: Plugin = {
  name: 'share-page',
  setup(bundler) {
    const namespace = 'share-page';
    bundler.onResolve({ filter: /^#assets$/ }, ({ path }) => ({ path, namespace }));
    bundler.onLoad({ filter: /./, namespace }, async () => ({
      contents: `export const files = ${JSON.stringify(await buildFiles())};`,
    }));
  },
};
