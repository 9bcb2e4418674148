/**
 * The real models, through the device's own search, on the labelled photos in `corpus-search`
 * beside `CORPUS_DIR`. The labels are the COCO Consortium's and those of Labeled Faces in the Wild.
 */
import { readdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { countBy, intersection, sumBy, uniq } from 'es-toolkit';
import { describe, test } from 'vitest';
import { useHome } from '../../__tests__/support';
import { OBJECT_CLASSES } from '../../search/things';
import { createModels } from '../models';
import { sightOf } from './support';

const { CORPUS_DIR = '' } = process.env;
const corpus = join(CORPUS_DIR, '../corpus-search');
/** The models run at a low priority, so they wait for the tests beside them. */
const timeout = 2_400_000;

/** Resolves to each asset's path in the folder. */
async function backUp({ api }, folder) {
  const paths = new Map();
  for (const path of await readdir(join(corpus, folder), { recursive: true })) {
    if (!path.endsWith('.jpg')) continue;
    const bytes = await readFile(join(corpus, folder, path));
    paths.set((await api.upload(bytes, { filename: 'IMG.jpg' })).assetId, path);
  }
  await sightOf(api).idle({ timeout, interval: 1000 });
  return paths;
}

describe.runIf(CORPUS_DIR).concurrent('on public photos', { timeout }, () => {
  const things = useHome({ createModels });
  const onlyFaces = () => ({
    ...createModels(),
    findObjects: async () => [],
    readText: async () => [],
  });
  const faces = useHome({ createModels: onlyFaces });

  test('a search for a thing is mostly right, and finds most that fill 5%', async ({ expect }) => {
    const labels = JSON.parse(await readFile(join(corpus, 'objects.json'), 'utf8'));
    const paths = await backUp(things, 'objects');
    const searches = [];
    for (const thing of OBJECT_CLASSES) {
      const found = (await sightOf(things.api).search(thing)).map((id) => paths.get(id));
      const right = found.filter((path) => thing in labels[path]);
      const large = [...paths.values()].filter((path) => labels[path][thing] >= 0.05);
      searches.push({ found, right, large, largeFound: intersection(large, found) });
    }
    const total = (name) => sumBy(searches, (search) => search[name].length);
    const [precision, recall] = [
      total('right') / total('found'),
      total('largeFound') / total('large'),
    ];
    console.log({ precision, recall });
    expect(precision).toBeGreaterThanOrEqual(0.8);
    expect(recall).toBeGreaterThanOrEqual(0.7);
  });

  test('each person is one group, with hardly anyone else in it', async ({ expect }) => {
    const sight = sightOf(faces.api);
    await sight.switchFaces(true);
    const paths = await backUp(faces, 'faces');
    const groups = await Promise.all((await sight.people()).map(sight.photosOf));
    const rightIn = (ids) =>
      Math.max(...Object.values(countBy(ids, (id) => dirname(paths.get(id)))));
    const purity = sumBy(groups, rightIn) / groups.flat().length;
    const groupsEach = groups.length / uniq([...paths.values()].map(dirname)).length;
    const grouped = uniq(groups.flat()).length / paths.size;
    console.log({ purity, groupsEach, grouped, seenOnce: (await sight.people('seenOnce')).length });
    expect(purity).toBeGreaterThanOrEqual(0.98);
    expect(groupsEach).toBeLessThanOrEqual(1.3);
    expect(grouped).toBeGreaterThanOrEqual(0.95);
  });
});
