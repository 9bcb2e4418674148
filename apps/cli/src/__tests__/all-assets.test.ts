import { createMemoryMediaStore } from '@hearthroll/dev/stand-ins/memory-media-store';
import { expect, test, vi } from 'vitest';
import { allAssets } from '../all-assets';

test('what lands behind the cursor while the pages are read is not missed', async () => {
  const media = createMemoryMediaStore({ readRange: vi.fn() });
  const [kept, deleted] = media.seed([{ takenAt: '2024-01-01T10:00:00+00:00' }, {}]);
  const listAssets = media.listAssets;
  let late;
  vi.spyOn(media, 'listAssets').mockImplementationOnce(async (query) => {
    const page = await listAssets(query);
    [late] = media.seed([{ takenAt: '2025-01-01T10:00:00+00:00' }]);
    await media.delete([deleted.id]);
    return page;
  });
  expect((await allAssets(media)).map(({ id }) => id)).toEqual([late.id, kept.id]);
});
