import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { formatBytes } from '@hearthroll/contracts';
import { difference, uniq } from 'es-toolkit';
import { execa } from 'execa';
import { inApp } from '../app-dir';
import { findAll, packageDir, reactNative, read, type System } from './tools';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const SHIPS = /^(apps\/mobile|packages|node_modules)\/|^__prelude__$/;
const LICENCES = 'src/platform/libraries.js';
const TEST_CODE = /\/__(tests|mocks)__\//;

/** Builds a release bundle as Gradle and Xcode do, and looks at what went into it. */
export async function checkBundle(system: System, outDir: string): Promise<string> {
  const bundle = path.join(outDir, `${system}.js`);
  await reactNative(
    ...['bundle', '--platform', system, '--entry-file', 'index.js', '--dev', 'false'],
    ...['--minify', 'false', '--max-workers', '2', '--assets-dest', outDir],
    ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
  );

  const sources = (JSON.parse(read(`${bundle}.map`)) as { sources: string[] }).sources.map(
    (file) =>
      path.isAbsolute(file) ? path.relative(inApp('../..'), file).replaceAll(path.sep, '/') : file,
  );
  assert(sources.includes('apps/mobile/src/App.tsx'), 'The source map does not name the app.');
  const strays = sources.filter((file) => !SHIPS.test(file) || TEST_CODE.test(file));
  assert(strays.length === 0, `The bundle holds what must not ship: ${strays.join(', ')}`);
  assert(
    sources.some((file) => file.includes('@firebase/auth/dist/rn/')),
    "The bundle lacks Firebase's React Native build, the only one that can use the keychain.",
  );

  assert(sources.includes(`apps/mobile/${LICENCES}`), 'The bundle has no licences.');
  const listed = findAll(read(LICENCES), /"title":"(\S+) /g);
  const libraries = uniq(findAll(sources.join('\n'), /^.*node_modules\/((?:@.+?\/)?.+?)\//gm));
  const unlisted = difference(libraries, listed);
  assert(unlisted.length === 0, `The bundle lacks the licences of ${unlisted.join(', ')}.`);

  const hermesc = HERMESC[process.platform] ?? 'linux64-bin/hermesc';
  const bytecode = `${bundle}.hbc`;
  await execa(path.join(packageDir('hermes-compiler'), 'hermesc', hermesc), [
    ...['-w', '-O', '-emit-binary', '-out', bytecode, bundle],
  ]);
  const size = formatBytes(statSync(bytecode).size);
  return `${sources.length} modules, none from dev/; ${size} of Hermes bytecode`;
}
