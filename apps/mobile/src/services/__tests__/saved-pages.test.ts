import { MAX_SAVED_PAGES } from '@hearthroll/contracts';
import { storageOver } from '@hearthroll/dev/testing/memory-storage';
import { range } from 'es-toolkit';
import { createSavedPages } from '../saved-pages';

let saved, storage, call, pages;
beforeEach(() => {
  [saved, call] = [new Map(), jest.fn()];
  storage = storageOver(saved);
  pages = createSavedPages(storage, { call });
});

const keys = () => [...saved.keys()].filter((key) => key !== 'pages/names').sort();
const page = (name) => JSON.parse(saved.get(`pages/${name}`));
const delta = (assets, removedIds = []) => ({ assets, removedIds });

it('keeps the pages that were opened last, of what is still listed', async () => {
  const opened = [...range(MAX_SAVED_PAGES).map((id) => `album/${id}`), 'album/0', 'folder/0'];

  await Promise.all(opened.map((name) => pages.save(name, '[]')));
  expect(keys()).toHaveLength(MAX_SAVED_PAGES);
  expect(keys()).not.toContain('pages/album/1');

  await pages.keepOnly('album', [{ id: '0' }]);
  expect(keys()).toEqual(['pages/album/0', 'pages/folder/0']);
});

it('follows what is deleted, purged or edited', async () => {
  await pages.save('album/0', '[{"id":"deleted"},{"id":"cropped"},{"id":"kept"}]');
  await pages.save('folder/0', '[{"id":"deleted"},{"id":"purged"}]');

  const cropped = { id: 'cropped', currentVersionId: 'new' };
  await pages.follow([delta([{ id: 'deleted', deletedAt: '2024' }]), delta([cropped], ['purged'])]);
  expect([page('album/0'), page('folder/0')]).toEqual([[cropped, { id: 'kept' }], []]);
});

it('reads a page again only for a change to what it holds', async () => {
  await pages.save('album/0', '[{"id":"a"}]');
  await pages.follow([delta([{ id: 'b' }])]);
  const getMany = jest.spyOn(storage, 'getMany');
  await pages.follow([delta([{ id: 'c' }])]);
  expect(getMany).not.toHaveBeenCalledWith(['pages/album/0']);

  await pages.save('album/0', '[{"id":"a"},{"id":"c"}]');
  await pages.follow([delta([], ['c'])]);
  expect(page('album/0')).toEqual([{ id: 'a' }]);
});

it('keeps only what the device gives again, once changes have been missed', async () => {
  await pages.save('folder/0', '[{"id":"deleted"}]');
  await pages.save('album/0', '[{"id":"deleted"}]');
  const askedForAlbum = new Promise((asked) => {
    call
      .mockRejectedValueOnce(new Error('Device unreachable'))
      .mockImplementation(async (_, route) => {
        asked(route);
        return { status: 200, headers: {}, body: '{"assets":[],"nextCursor":null}' };
      });
  });

  await pages.follow(null);
  expect(await askedForAlbum).toBe('/albums/0/assets');
  await pages.follow([]);
  expect([keys(), page('album/0')]).toEqual([['pages/album/0'], []]);
});
