import { MAX_SAVED_PAGES } from '@hearthroll/contracts';
import { storageOver } from '@hearthroll/dev/testing/memory-storage';
import { range } from 'es-toolkit';
import { dropFromPages, keepOnlyPages, savePage } from '../saved-pages';

it('keeps the pages that were opened last, of what is still listed', async () => {
  const storage = storageOver(new Map());
  const pages = async () => (await storage.getAllKeys()).filter((key) => key !== 'pages/names');
  const opened = [...range(MAX_SAVED_PAGES).map((id) => `album/${id}`), 'album/0', 'folder/0'];

  await Promise.all(opened.map((name) => savePage(storage, name, '[]')));
  expect(await pages()).toHaveLength(MAX_SAVED_PAGES);
  expect(await pages()).not.toContain('pages/album/1');

  await keepOnlyPages(storage, 'album', [{ id: '0' }]);
  expect((await pages()).sort()).toEqual(['pages/album/0', 'pages/folder/0']);
});

it('takes a deleted photo out of every page', async () => {
  const saved = new Map();
  const storage = storageOver(saved);
  await savePage(storage, 'album/0', '[{"id":"gone"},{"id":"kept"}]');
  await savePage(storage, 'folder/0', '[{"id":"gone"}]');

  await dropFromPages(storage, [{ id: 'gone' }]);
  expect([saved.get('pages/album/0'), saved.get('pages/folder/0')]).toEqual([
    '[{"id":"kept"}]',
    '[]',
  ]);
});
