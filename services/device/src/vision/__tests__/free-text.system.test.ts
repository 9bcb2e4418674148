import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { queryOnce } from '@hearthroll/dev/database';
import { serveTinySiglip, TINY_SIGLIP, writeTinySiglip } from '@hearthroll/dev/testing/tiny-siglip';
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { useHome } from '../../__tests__/support';
import { createVectorTable } from '../free-text/table';
import { createModels } from '../models';
import { packVector, readPacked } from '../vectors';
import { plain, sightOf } from './support';

const WORDS_HALF = 'onnx/text_model_quantized.onnx';
const onlySiglip = () => ({
  ...createModels(),
  findObjects: async () => [],
  readText: async () => [],
});

const onDownload = vi.fn();
const source = await serveTinySiglip(onDownload);
const folder = await mkdtemp(join(tmpdir(), 'hearthroll-model-'));
afterAll(() => Promise.all([source.stop(), rm(folder, { recursive: true })]));

describe('from an address', () => {
  const home = useHome({ createModels: onlySiglip, freeTextSource: { url: `${source.url}/` } });
  const status = async () => (await home.api.get('/vision')).freeText;

  test('nothing is downloaded until the owner asks, and a failure says what went wrong', async () => {
    const { switchFreeText } = sightOf(home.api);
    const member = sightOf(await home.join('member'));
    await expect(member.switchFreeText(true)).rejects.toThrow('OWNER_ONLY');
    expect(await status()).toEqual({ state: 'off', failure: null, needsDownload: true });
    expect(onDownload).not.toHaveBeenCalled();

    source.files.delete(WORDS_HALF);
    await switchFreeText(true);
    await expect.poll(status).toMatchObject({ state: 'failed', failure: 'downloadFailed' });
    source.files.set(WORDS_HALF, Buffer.from('<h1>Sign in to this Wi-Fi</h1>'));
    await switchFreeText(true);
    await expect.poll(status).toMatchObject({ state: 'failed', failure: 'unusable' });
    source.files.set(WORDS_HALF, TINY_SIGLIP[WORDS_HALF]);
  });

  test('the model is downloaded once, across a restart, and then ranks earlier photos', async () => {
    const sight = sightOf(home.api);
    const other = sightOf(await home.join('other'));
    const [[brick, red, green], [theirs]] = await Promise.all([
      sight.show(...['#b06050', 'red', 'green', 'grey'].map((colour) => plain(colour))),
      other.show(plain('red')),
    ]);
    onDownload
      .mockReset()
      .mockImplementation((name) => name === WORDS_HALF && new Promise(() => {}));
    await sight.switchFreeText(true);
    await expect.poll(() => onDownload).toHaveBeenCalledWith(WORDS_HALF);
    const [download] = await sight.tasks();
    expect(download).toMatchObject({ kind: 'model', state: 'running' });
    expect(download.progress).toBeGreaterThan(0);

    await home.device.restart(async () => onDownload.mockReset());
    await expect.poll(status).toEqual({ state: 'on', failure: null, needsDownload: false });
    await Promise.all([sight.idle(), other.idle()]);
    expect(await sight.search('A RED kite on the beach')).toEqual([red, brick]);
    expect(await sight.search('walking in the forest')).toEqual([green]);
    expect(await sight.search('something else')).toEqual([]);
    expect(await other.search('red')).toEqual([theirs]);
    await home.api.post('/assets/delete', { assetIds: [red] });
    expect(await sight.search('red')).toEqual([brick]);

    await sight.switchFreeText(false);
    expect(await sight.search('red')).toEqual([]);
    expect(await queryOnce(home.device.databaseUrl, 'select from picture_vectors')).toEqual([]);
    expect((await sight.switchFreeText(true)).freeText.state).toBe('on');
    await sight.idle();
    expect(await sight.search('red')).toEqual([brick]);
    expect(onDownload.mock.calls).toEqual([[WORDS_HALF]]);
  });
});

describe('from a folder', () => {
  const home = useHome({ createModels: onlySiglip, freeTextSource: { folder, url: source.url } });

  test('it is read where it lies, is never downloaded, and holds nothing up once it has gone', async () => {
    const sight = sightOf(home.api);
    onDownload.mockReset();
    await writeTinySiglip(folder);
    expect((await sight.switchFreeText(true)).freeText.needsDownload).toBe(false);
    const [blue] = await sight.show(plain('blue'), plain('yellow'));
    expect(await sight.search('the sea')).toEqual([blue]);

    await home.device.restart(() => rm(join(folder, 'onnx'), { recursive: true }));
    await sight.show(plain('navy'));
    await expect.poll(() => home.api.get('/vision')).toHaveProperty('freeText.failure', 'unusable');
    await sight.idle();
    expect(onDownload).not.toHaveBeenCalled();
  });
});

test('packed in blocks, thousands of vectors rank as they would one by one', async () => {
  const numbers = fc.int16Array({ minLength: 64, maxLength: 64 });
  const [query, ...vectors] = fc
    .sample(fc.noBias(numbers), { seed: 6, numRuns: 4999 })
    .map((steps) => {
      const length = Math.hypot(...steps);
      return Float32Array.from(steps, (step) => step / length);
    });
  const table = createVectorTable();
  vectors.forEach((vector, at) => table.put(String(at), readPacked(packVector(vector))));
  const cosineOf = (id) => sumBy(range(64), (at) => query[at] * vectors[id][at]);

  const ranked = await table.rank(readPacked(packVector(query)), 0.3);
  const clearlyAbove = Object.keys(vectors).filter((id) => cosineOf(id) > 0.31);
  expect(clearlyAbove.length).toBeGreaterThan(15);
  expect(ranked).toEqual(expect.arrayContaining(clearlyAbove));
  expect(cosineOf(ranked.at(-1))).toBeGreaterThan(0.29);
});
