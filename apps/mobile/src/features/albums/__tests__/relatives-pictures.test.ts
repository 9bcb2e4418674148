import { HearthrollError, MAX_BATCH_SIZE } from '@hearthroll/contracts';
import { storageOver } from '@hearthroll/dev/testing/memory-storage';
import { difference, range } from 'es-toolkit';
import { fakeSession } from '../../../__tests__/support/fake-services';
import { createSavedAnswers } from '../../../services/saved-answers';
import { createSavedPages } from '../../../services/saved-pages';
import { createMemoryFileCache } from '../../pictures/__tests__/memory-file-cache';
import { createPictureCache } from '../../pictures/picture-cache';
import { clearWithdrawnPictures, REST_PER_BATCH_MS, RETRY_AFTER_MS } from '../relatives-pictures';

const uuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const [own, lake, boat, cake] = range(4).map(uuid);
const assetOf = (id) => ({ id, currentVersionId: id, accountId: id === own ? 'ana' : 'ben' });

const media = { get: async (_assetId, versionId) => ({ url: versionId, headers: {} }) };
const pass = (ms = REST_PER_BATCH_MS) => jest.advanceTimersByTimeAsync(ms);

let cache, saved, call, withdrawn, running, stop;
const cached = () => [...cache.files.values()].map(({ url }) => url);
const onPage = () => JSON.parse(saved.get('pages/album/0')).map(({ id }) => id);
const covers = () => JSON.parse(saved.get('answers/albums')).map(({ cover }) => cover && cover.id);
const asked = () => call.mock.calls.map(([, , { versionIds }]) => versionIds);

async function launch() {
  stop?.();
  const [session, storage] = [fakeSession({ call, account: { id: 'ana' } }), storageOver(saved)];
  running = {
    session,
    answers: createSavedAnswers(storage, session),
    pages: createSavedPages(storage, session),
    pictures: createPictureCache({ cache, media, accountId: 'ana' }),
  };
  session.live.setState({ connection: 'connecting' });
  stop = clearWithdrawnPictures(running);
  session.live.setState({ connection: 'online', mark: { epoch: 'a', change: 0 } });
  await pass();
}

async function view(...versionIds) {
  const stops = versionIds.map((versionId) => {
    const ownerId = versionId === own ? undefined : 'ben';
    const picture = { assetId: versionId, versionId, ownerId, rendition: 'preview' };
    return running.pictures.watch(picture, 'tile', () => {});
  });
  await pass();
  for (const unwatch of stops) unwatch();
}

const savePage = (ids) => running.pages.save('album/0', JSON.stringify(ids.map(assetOf)));
const change = () =>
  running.session.live.setState(({ mark }) => ({ mark: { ...mark, change: mark.change + 1 } }));

beforeEach(async () => {
  jest.useFakeTimers();
  [cache, saved, withdrawn] = [createMemoryFileCache(), new Map(), []];
  call = jest.fn(async (_method, _route, { versionIds }) => {
    const body = JSON.stringify({ versionIds: difference(versionIds, withdrawn) });
    return { status: 200, headers: {}, body };
  });
  await launch();
});
afterEach(() => {
  stop();
  jest.useRealTimers();
});

it('drops each picture, tile and cover that was withdrawn while the app was closed', async () => {
  const [onlyCached, onlyOnPage, onlyCover] = range(4, 7).map(uuid);
  await view(own, lake, onlyCached);
  await savePage([own, boat, onlyOnPage]);
  const albums = [own, cake, onlyCover].map((id) => ({ cover: assetOf(id) }));
  await running.answers.save('albums', albums);

  withdrawn = [onlyCached, onlyOnPage, onlyCover];
  await launch();
  expect(cached()).toEqual([own, lake]);
  expect(onPage()).toEqual([own, boat]);
  expect(covers()).toEqual([own, cake, null]);

  change();
  await pass();
  expect(asked().at(-1).sort()).toEqual([lake, boat, cake]);
});

it("asks only about others' pictures, and lists the cache again only if one has gone", async () => {
  await view(own);
  change();
  await pass();
  expect(asked()).toEqual([]);

  await view(lake, boat);
  const list = jest.spyOn(cache, 'list');
  change();
  await pass();
  expect(asked()).toEqual([[lake, boat]]);
  expect(list).not.toHaveBeenCalled();

  withdrawn = [boat];
  change();
  await pass();
  expect(cached()).toEqual([own, lake]);
});

it('asks in batches, and rests for each of them however fast the library changes', async () => {
  await savePage(range(1, 2 * MAX_BATCH_SIZE + 1).map(uuid));
  for (let ms = 1000; ms < 2 * REST_PER_BATCH_MS; ms += 1000) {
    change();
    await pass(1000);
  }
  expect(asked().map((batch) => batch.length)).toEqual([MAX_BATCH_SIZE, MAX_BATCH_SIZE]);

  await pass(10 * REST_PER_BATCH_MS);
  expect(asked()).toHaveLength(4);
});

it.each([
  ['tries again after a failure', 'INTERNAL', [boat]],
  ['lets a device be that is too old to answer', 'NOT_FOUND', [lake, boat]],
])('drops nothing without an answer, and %s', async (_, code, left) => {
  await view(lake, boat);
  withdrawn = [lake];
  call.mockRejectedValueOnce(new HearthrollError(code, 'No answer'));
  change();
  await pass();
  expect(cached()).toEqual([lake, boat]);

  await pass(RETRY_AFTER_MS);
  expect(cached()).toEqual(left);
});
