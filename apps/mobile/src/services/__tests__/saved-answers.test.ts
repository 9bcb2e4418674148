import { storageOver } from '@hearthroll/dev/testing/memory-storage';
import { createSavedAnswers } from '../saved-answers';

const [kept, deleted, purged, edited] = [1, 2, 3, 4].map((number) => ({
  id: `asset-${number}`,
  currentVersionId: `00000000-0000-4000-8000-00000000000${number}`,
}));

let saved, storage, call, answers;
const stored = (name) => JSON.parse(saved.get(`answers/${name}`));
const albumsWith = (...covers) => covers.map((cover) => ({ title: 'Lake', cover }));
const delta = (assets, removedIds = []) => ({ assets, removedIds });
const deletion = [delta([{ ...deleted, deletedAt: '2024' }])];

beforeEach(() => {
  saved = new Map([
    ['answers/albums', JSON.stringify(albumsWith(kept, deleted, edited, null))],
    ['answers/categories', JSON.stringify({ places: { townCount: 1, cover: purged } })],
    ['answers/folders', 'Not JSON'],
    ['answers/memories', JSON.stringify([{ year: 2020, cover: deleted }])],
  ]);
  [storage, call] = [storageOver(saved), jest.fn()];
  answers = createSavedAnswers(storage, { call });
});

it('has every cover follow what is deleted, purged or edited', async () => {
  const cropped = { ...edited, currentVersionId: 'new' };
  await answers.follow([...deletion, delta([cropped], [purged.id])]);
  expect(stored('albums')).toEqual(albumsWith(kept, null, cropped, null));
  expect(stored('categories')).toEqual({ places: { townCount: 1, cover: null } });
  expect(stored('memories')).toEqual([{ year: 2020, cover: null }]);
});

it('changes the copy in memory too, even on a phone that is full', async () => {
  let copy = albumsWith(kept, deleted);
  answers.onRevise('albums', (revision) => (copy = revision(copy)));
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('Full'));
  await answers.follow(deletion);
  expect(copy).toEqual(albumsWith(kept, null));
});

it("reads and writes nothing more for a backup's changes", async () => {
  await answers.follow([delta([{ id: 'first' }])]);
  const uses = ['getMany', 'setMany'].map((method) => jest.spyOn(storage, method));
  await answers.follow([delta([{ id: 'second' }])]);
  for (const use of [...uses, call]) expect(use).not.toHaveBeenCalled();
});

it('keeps only the covers that the device confirms, once changes have been missed', async () => {
  const body = JSON.stringify({ versionIds: [kept.currentVersionId] });
  call.mockResolvedValueOnce({ status: 200, headers: {}, body });
  await answers.follow(null);
  expect(stored('albums')).toEqual(albumsWith(kept, null, null, null));

  call.mockRejectedValueOnce(new Error('Device unreachable'));
  await answers.follow(null);
  expect(await answers.covers()).toEqual([]);
});
