import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { build } from 'esbuild';
import { licencesComment } from '../../../scripts/licences';
import type { PageFiles } from '../src/page-files';
import { markSvg, tokensCss } from './tokens';

/** A grandparent's phone may be some years old. */
const BROWSERS = ['chrome88', 'firefox90', 'safari15'];

async function bundle(entry: string) {
  const { outputFiles, metafile } = await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: [join(import.meta.dirname, '../src', entry)],
    bundle: true,
    minify: true,
    target: BROWSERS,
    write: false,
    metafile: true,
  });
  return { text: outputFiles.map((file) => file.text).join(''), metafile };
}

function named(ending: string, mimeType: string, text: string) {
  const hash = createHash('sha256').update(text).digest('hex').slice(0, 16);
  return { name: `${hash}.${ending}`, mimeType, text };
}

export async function buildFiles(): Promise<PageFiles> {
  const [script, styles] = await Promise.all([
    bundle('browser/main.ts'),
    bundle('styles/main.css'),
  ]);
  return {
    script: named(
      'js',
      'text/javascript',
      script.text + licencesComment(script.metafile, import.meta.dirname),
    ),
    styles: named('css', 'text/css', tokensCss + styles.text),
    mark: named('svg', 'image/svg+xml', markSvg),
  };
}
