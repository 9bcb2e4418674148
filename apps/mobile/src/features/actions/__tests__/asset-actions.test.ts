import { HearthrollError } from '@hearthroll/contracts';
import Toast from 'react-native-toast-message';
import { fakeLibrary, fakeSession } from '../../../__tests__/support/fake-services';
import { createMemoryFileCache } from '../../pictures/__tests__/memory-file-cache';
import { sampleAsset } from '../../pictures/__tests__/sample-asset';
import { createAssetActions, SHARED_COPY_LIFETIME_MS } from '../asset-actions';
import { sweepCopies, transferProgress } from '../transfer';

const [a, b, c] = ['a', 'b', 'c'].map((id) => sampleAsset(id));
const part = (role, fileName, mimeType) => ({ id: role, role, fileName, mimeType, byteSize: 1000 });
const settle = () => jest.advanceTimersByTimeAsync(0);

let cache, media, session, library, actions, shared, saved, toasts;
const share = (assets) => actions.share(assets.map((asset) => ({ asset, local: null })));

beforeEach(() => {
  jest.useFakeTimers();
  [shared, saved, toasts] = [[], [], []];
  jest.spyOn(Toast, 'show').mockImplementation(({ props }) => toasts.push(props));
  cache = createMemoryFileCache();
  media = {
    get: async (_id, versionId) => ({ url: versionId }),
    getPart: async (_id, partId) => ({ url: partId }),
    setFavourite: jest.fn(),
    delete: jest.fn(),
    restore: jest.fn(),
    purge: jest.fn(),
  };
  session = fakeSession({ media });
  library = fakeLibrary();

  /** `name ← where it came from`, read while the copy must still be there. */
  const read = (uri) =>
    uri && `${uri.split('/').at(-1)} ← ${cache.files.get(uri.replace('file:///', '')).url}`;
  const sharing = {
    shareFiles: async (files) => shared.push(...files.map((f) => [read(f.uri), f.mimeType])),
  };
  const photos = {
    save: async ({ uri, kind, motionUri }) => saved.push([kind, read(uri), read(motionUri)]),
    copyToCache: async (ref, path) => cache.files.set(path, { url: ref }),
  };
  const files = {
    listParts: async (id) => [
      { role: 'original', ref: `phone ${id}`, fileName: `${id}.heic` },
      ...(id === 'cropped' ? [{ role: 'edit', ref: 'phone edit', fileName: 'edit.jpg' }] : []),
    ],
  };
  actions = createAssetActions({ cache, files, sharing, photos }, { session, library });
});
afterEach(() => jest.useRealTimers());

describe('Share', () => {
  it('hands over originals under their own names, also where two have the same', async () => {
    const twins = ['a', 'b'].map((id) => sampleAsset(id, { fileName: 'IMG_0007.JPG' }));
    expect(await share(twins)).toBe(true);
    expect(shared).toEqual([
      ['IMG_0007.JPG ← a-1', 'image/jpeg'],
      ['IMG_0007.JPG ← b-1', 'image/jpeg'],
    ]);
  });

  it('hands over an edited photo as it is shown, without what was cropped away', async () => {
    const parts = [part('edit', 'FullSizeRender.heic', 'image/heic')];
    await share([sampleAsset('a', { parts, currentPartId: parts[0].id })]);
    expect(shared).toEqual([['a.heic ← edit', 'image/heic']]);
  });

  it("hands over the phone's own files with the device out of reach, backed up or not", async () => {
    const local = (localId) => ({ localId, kind: 'photo', byteSize: null });
    session.live.setState({ connection: 'offline' });
    await actions.share([
      { asset: null, local: local('cropped') },
      { asset: a, local: local('a') },
    ]);
    expect(shared).toEqual([
      ['edit.jpg ← phone edit', 'image/*'],
      ['a.heic ← phone a', 'image/*'],
    ]);
  });

  it('leaves the copies for the other app to read, then removes them', async () => {
    await share([a]);
    expect(cache.files.size).toBe(1);
    await jest.advanceTimersByTimeAsync(SHARED_COPY_LIFETIME_MS);
    expect(cache.files.size).toBe(0);
  });

  it('has its copies swept where the app stopped before that', async () => {
    await share([a]);
    await sweepCopies(cache, session.account.id);
    expect(cache.files.size).toBe(0);
  });

  it('shows progress over all files, and leaves nothing behind when cancelled', async () => {
    cache.holding = true;
    const sharing = share([a, b, c]);
    await settle();
    cache.releaseOne();
    await settle();
    expect(transferProgress.getState()).toMatchObject({ doneBytes: 1500, totalBytes: 3000 });

    transferProgress.getState().cancel();
    expect(await sharing).toBe(false);
    expect([shared, toasts, cache.files.size, transferProgress.getState()]).toEqual([
      [],
      [],
      0,
      null,
    ]);
  });

  it('hands over no file that arrived short', async () => {
    cache.byteSize = 999;
    expect(await share([a])).toBe(false);
    expect([shared, cache.files.size]).toEqual([[], 0]);
    expect(toasts).toMatchObject([{ tone: 'danger' }]);
  });
});

describe('Save to phone', () => {
  it('saves originals, a Live Photo with its clip, and removes the copies', async () => {
    await actions.saveToPhone([
      sampleAsset('a', { parts: [part('motion', 'a.MOV', 'video/quicktime')] }),
      sampleAsset('b', { kind: 'video', fileName: 'b.mp4' }),
      sampleAsset('c', { kind: 'raw', fileName: 'c.dng' }),
    ]);
    expect(saved).toEqual([
      ['photo', 'a.jpg ← a-1', 'a.MOV ← motion'],
      ['video', 'b.mp4 ← b-1', undefined],
      ['photo', 'c.dng ← c-1', undefined],
    ]);
    expect(cache.files.size).toBe(0);
    expect(toasts).toEqual([{ message: '3 items saved to this phone' }]);
  });

  it('saves the RAW beside a JPEG, or a Live clip, by itself when asked for that part', async () => {
    const parts = [
      part('alternate', 'a.CR3', 'image/x-canon-cr3'),
      part('motion', 'a.MOV', 'video/quicktime'),
    ];
    for (const one of parts) await actions.saveToPhone([sampleAsset('a', { parts })], one);
    expect(saved).toEqual([
      ['photo', 'a.CR3 ← alternate', undefined],
      ['video', 'a.MOV ← motion', undefined],
    ]);
  });

  it('says how far it got when the device goes away', async () => {
    cache.refuses = (url) => url === 'c-1';
    expect(await actions.saveToPhone([a, b, c])).toBe(false);
    expect(toasts).toEqual([{ message: 'Saved 2 of 3. Device unreachable', tone: 'danger' }]);
  });

  it('saves once for a double tap', async () => {
    await Promise.all([actions.saveToPhone([a]), actions.saveToPhone([a])]);
    expect(saved).toHaveLength(1);
  });
});

describe('changes', () => {
  it('deletes with an Undo that restores, and refreshes the library after each', async () => {
    await actions.remove([a, b]);
    expect(media.delete).toHaveBeenCalledWith(['a', 'b']);
    expect(library.refresh).toHaveBeenCalledTimes(1);
    expect(toasts[0].message).toBe(
      '2 items moved to Recently deleted. Any copies on this phone stay.',
    );

    toasts[0].action.onPress();
    await settle();
    expect(media.restore).toHaveBeenCalledWith(['a', 'b']);
    expect(library.refresh).toHaveBeenCalledTimes(2);
  });

  it('offers no Undo for a delete that the device refused', async () => {
    media.delete.mockRejectedValue(new HearthrollError('NOT_FOUND', 'Gone'));
    expect(await actions.remove([a])).toBe(false);
    expect(toasts).toEqual([{ message: 'This is no longer on the home device.', tone: 'danger' }]);
  });

  it.each(['share', 'saveToPhone', 'setFavourite', 'remove', 'restore', 'purge'])(
    'refuses %s while offline, and sends nothing',
    async (name) => {
      session.live.setState({ connection: 'offline' });
      expect(await actions[name]([a], true)).toBe(false);

      expect(toasts).toEqual([{ message: 'Device unreachable', tone: 'danger' }]);
      const writes = [media.setFavourite, media.delete, media.restore, media.purge];
      expect([...cache.requested, ...writes.flatMap(({ mock }) => mock.calls)]).toEqual([]);
    },
  );
});
