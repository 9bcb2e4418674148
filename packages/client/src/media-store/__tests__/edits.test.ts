import { HearthrollError } from '@hearthroll/contracts';
import { createMemoryMediaStore } from '@hearthroll/dev/stand-ins/memory-media-store';
import { expect, test, vi } from 'vitest';
import { createEdits } from '../edits';

const request = { edit: { rotate: 90 }, mode: 'copy' };

test('a long edit is asked for again, under one id, until it is saved', async () => {
  const [asset] = createMemoryMediaStore({}).seed([{}]);
  const call = vi.fn(async () =>
    call.mock.calls.length < 3
      ? { status: 202, body: '' }
      : { status: 200, body: JSON.stringify(asset) },
  );
  expect(await createEdits({ call }).edit('id', request)).toEqual(asset);
  const [first, ...later] = call.mock.calls;
  expect(first[2]).toEqual({ ...request, requestId: expect.any(String) });
  expect(later).toEqual([first, first]);
});

test('a device that lacks the route is told from a photo that is gone', async () => {
  const call = () => Promise.reject(new HearthrollError('NOT_FOUND', ''));
  const codeWhere = (editingSupported) =>
    createEdits({ call }, async () => ({ editingSupported }))
      .edit('id', request)
      .catch(({ code }) => code);
  expect([await codeWhere(true), await codeWhere(false)]).toEqual([
    'NOT_FOUND',
    'DEVICE_TOO_OLD_TO_EDIT',
  ]);
});
