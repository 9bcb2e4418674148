import { mkdir, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { folderOf, sha256 } from '../../__tests__/support';
import { createNamer } from '../names';

let serial = 0;
const stored = (fileName, content = `content ${serial++}`) => ({
  fileName,
  content,
  contentHash: sha256(content),
  byteSize: content.length,
});

async function place(folder, assets) {
  const nameFiles = await createNamer(folder);
  const placements = [];
  for (const files of assets) placements.push(...(await nameFiles(files)));
  return placements;
}

const namesOf = async (folder, assets) => (await place(folder, assets)).map(({ name }) => name);

test.each([
  ['Café 🎂 (2).JPG', 'Café 🎂 (2).JPG'],
  ['../../up.jpg', '.._.._up.jpg'],
  ['C:\\a\nb.jpg', 'C__a_b.jpg'],
  ['..', '_'],
  ['AUX.JPG', '_AUX.JPG'],
  [`${'海'.repeat(200)}.heic`, `${'海'.repeat(78)}.heic`],
])('%j is saved as %j', async (fileName, expected) => {
  expect(await namesOf(await folderOf(), [[stored(fileName)]])).toEqual([expected]);
});

test('a pair moves to a free number together', async () => {
  const folder = await folderOf({ 'img_1.mov': "somebody else's" });
  const pair = () => [stored('IMG_1.HEIC'), stored('IMG_1.MOV')];
  expect(await namesOf(folder, [pair(), pair()])).toEqual([
    'IMG_1 (2).HEIC',
    'IMG_1 (2).MOV',
    'IMG_1 (3).HEIC',
    'IMG_1 (3).MOV',
  ]);
});

test("a part's common name does not cost the original its own", async () => {
  const edited = (name) => [stored(name), stored('FullSizeRender.jpg')];
  expect(await namesOf(await folderOf(), [edited('a.heic'), edited('b.heic')])).toEqual([
    'a.heic',
    'FullSizeRender.jpg',
    'b.heic',
    'FullSizeRender (2).jpg',
  ]);
});

test('folders and dangling links hold their names', async () => {
  const folder = await folderOf();
  await mkdir(join(folder, 'a.jpg'));
  await symlink('nothing', join(folder, 'a (2).jpg'));
  expect(await namesOf(folder, [[stored('a.jpg')]])).toEqual(['a (3).jpg']);
});

test('any library gets distinct names, and a second run in any order finds every file', async () => {
  const name = fc
    .tuple(
      fc.oneof(fc.constantFrom('a', 'A', 'a (2)', 'é'.repeat(126)), fc.string({ maxLength: 2 })),
      fc.constantFrom('.jpg', '.JPG', '.mov', ''),
    )
    .map((pieces) => pieces.join(''));
  const library = fc.array(fc.array(name, { minLength: 1, maxLength: 3 }), { maxLength: 8 });

  const property = fc.asyncProperty(library, async (names) => {
    const folder = await folderOf();
    const assets = names.map((files) => files.map((fileName) => stored(fileName)));
    for (const { file, name } of await place(folder, assets)) {
      await writeFile(join(folder, name), file.content, { flag: 'wx' });
    }
    const again = await place(folder, assets.reverse());
    expect(again.filter(({ isPresent }) => isPresent)).toHaveLength(names.flat().length);
  });
  await fc.assert(property, { seed: 7, numRuns: 50 });
});
