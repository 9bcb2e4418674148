import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { uniq } from 'es-toolkit';
import { expect, test } from 'vitest';

function namesIn(folder: string, pattern: RegExp): string[] {
  const sources = readdirSync(folder)
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(join(folder, file), 'utf8'));
  return uniq([...sources.join().matchAll(pattern)].map(([, name]) => name)).sort();
}

test('the tour stops at every route of the navigators', () => {
  const navigation = join(import.meta.dirname, '../../apps/mobile/src/navigation');
  const routes = namesIn(navigation, /\.Screen\s+name="(?!Tabs")(\w+)"/g);
  expect(routes).toContain('Library');
  expect(namesIn(import.meta.dirname, /\bstop\(\s*'(\w+)'/g)).toEqual(routes);
});
