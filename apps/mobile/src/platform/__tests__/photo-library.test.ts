import type { LocalItem } from '@hearthroll/client';
import type { PhotoLibrary } from '../types';
import { nativeError } from './support/native-error';
import { sha256 } from './support/own-module';
import { createPhone, launch, neverAborted, SYSTEMS, withCode } from './support/phone';
import { addItem } from './support/photos';

async function listAll(
  photos: PhotoLibrary,
  albumId?: string,
  afterPage?: (page: LocalItem[]) => void,
) {
  const items: LocalItem[] = [];
  let cursor: string | undefined;
  do {
    const page = await photos.list({ albumId, cursor });
    items.push(...page.items);
    afterPage?.(page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

const idsOf = (items: LocalItem[]) => items.map(({ localId }) => localId);

describe.each(SYSTEMS)('the photo library on %s', (os) => {
  test('lists 30,000 items once each, in order, walking the library at most three times', async () => {
    const phone = createPhone(os);
    for (let n = 1; n < 30_000; n++) addItem(phone, `IMG_${n}.JPG`);
    addItem(phone, 'undated.png', { takenMs: undefined });

    const items = await listAll(launch(phone).platform.photos);

    expect(items).toHaveLength(30_000);
    expect(items.every(({ localId }, index) => localId === phone.items[index]?.uri)).toBe(true);
    expect(phone.assetsWalked).toBeLessThan(90_000);
  });

  test('lists a video whose length the system cannot read', async () => {
    const phone = createPhone(os);
    addItem(phone, 'party.mp4', { durationMs: 12_400 });
    addItem(phone, 'odd.mp4');

    expect(await listAll(launch(phone).platform.photos)).toMatchObject([
      { kind: 'video', fileName: 'party.mp4', durationMs: 12_400 },
      { kind: 'video', fileName: 'odd.mp4', durationMs: null },
    ]);
  });

  test('lists one album, whatever its title', async () => {
    const phone = createPhone(os);
    const trip = addItem(phone, 'a.jpg', { album: 'Rome: 100% “fun”' });
    addItem(phone, 'b.jpg');
    addItem(phone, 'c.jpg');
    const { photos } = launch(phone).platform;

    const albums = await photos.albums();

    expect(albums).toMatchObject([
      { title: 'Camera', count: 2 },
      { title: trip.album, count: 1 },
    ]);
    expect(idsOf(await listAll(photos, albums[1]?.id))).toEqual([trip.uri]);
  });

  test('without access is refused, not empty, and raises no prompt', async () => {
    const phone = Object.assign(createPhone(os), { iosAccess: 'not-determined' });
    phone.granted.clear();
    const { platform, native } = launch(phone);
    platform.photos.onChange(() => {});

    expect(await platform.photos.access()).toMatchObject({ level: 'unasked' });
    await expect(platform.photos.list({})).rejects.toMatchObject(withCode('PHOTO_ACCESS_DENIED'));
    await expect(platform.photos.albums()).rejects.toMatchObject(withCode('PHOTO_ACCESS_DENIED'));
    expect(native.RNCCameraRoll.getPhotos).not.toHaveBeenCalled();
    expect(native.NativeHearthroll.watchLibrary).not.toHaveBeenCalled();
  });

  test('tells of changes once it has been read', async () => {
    const phone = createPhone(os);
    const { platform, native } = launch(phone);
    const listener = jest.fn();
    const stop = platform.photos.onChange(listener);

    await platform.photos.list({});
    phone.events.emit('onLibraryChange');
    stop();
    phone.events.emit('onLibraryChange');

    expect(native.NativeHearthroll.watchLibrary).toHaveBeenCalled();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  test('a listing goes on when the item at its cursor is deleted', async () => {
    const phone = createPhone('ios');
    const uris = Array.from({ length: 5000 }, (_, n) => addItem(phone, `IMG_${n}.HEIC`).uri);

    const items = await listAll(launch(phone).platform.photos, undefined, (page) => {
      phone.items = phone.items.filter(({ uri }) => uri !== page.at(-1)?.localId);
    });

    expect([...new Set(idsOf(items))]).toEqual(uris);
  });

  test.each([Date.UTC(2001, 0, 1), Date.UTC(1962, 0, 1)])(
    'scans that all bear the time %d are each listed once',
    async (takenMs) => {
      const phone = createPhone('ios');
      const uris = Array.from(
        { length: 5000 },
        (_, n) => addItem(phone, `${n}.tif`, { takenMs }).uri,
      );
      expect(idsOf(await listAll(launch(phone).platform.photos))).toEqual(uris);
    },
  );

  test('a favourite is no change to an item, but an edit is', async () => {
    const phone = createPhone('ios');
    const item = addItem(phone, 'IMG_1.HEIC');
    const { photos } = launch(phone).platform;
    const modified = async () => (await listAll(photos))[0]?.modifiedMs;
    const atFirst = await modified();

    item.modifiedMs += 1000;
    expect(await modified()).toBe(atFirst);

    item.files.fullSizePhoto = { fileName: 'FullSizeRender.heic', bytes: Buffer.from('edit') };
    expect(await modified()).not.toBe(atFirst);
  });

  test.each([
    ['limited', 'limited'],
    ['denied', 'denied'],
    ['unavailable', 'denied'],
    ['granted', 'full'],
  ])('the answer %s means %s access', async (iosAccess, level) => {
    const { platform, native } = launch(Object.assign(createPhone('ios'), { iosAccess }));
    expect(await platform.photos.requestAccess()).toEqual({ level, keepsLocation: true });
    expect(native.RNCCameraRollPermission.requestReadWritePermission).toHaveBeenCalled();
  });

  test("camera-roll's own refusal is denied access", async () => {
    const { platform, native } = launch(createPhone('ios'));
    native.RNCCameraRoll.getPhotos.mockRejectedValue(
      nativeError('E_PHOTO_LIBRARY_AUTH_RESTRICTED', 'Access to photo library is restricted'),
    );
    await expect(platform.photos.list({})).rejects.toMatchObject(withCode('PHOTO_ACCESS_DENIED'));
  });

  test('a Live Photo is saved as one item, if adding is allowed', async () => {
    const phone = createPhone('ios');
    const { platform, native } = launch(phone);
    const live = { uri: 'file:///a.HEIC', kind: 'photo', motionUri: 'file:///a.MOV' } as const;

    await platform.photos.save(live);
    phone.iosAccess = 'denied';
    await expect(platform.photos.save(live)).rejects.toMatchObject(withCode('PHOTO_ACCESS_DENIED'));

    expect(native.NativeHearthroll.saveToLibrary.mock.calls).toEqual([
      [live.uri, false, live.motionUri],
    ]);
  });
});

describe('on Android', () => {
  test('the day that a file was added or written is not when it was taken', async () => {
    const phone = createPhone('android');
    const takenMs = Date.UTC(2020, 8, 14);
    addItem(phone, 'PXL_1.jpg', { takenMs });
    addItem(phone, 'IMG-20200914-WA0003.jpg', { takenMs: undefined });
    addItem(phone, 'IMG-20200914-WA0004.jpg', { takenMs: 1.7e12, modifiedMs: 1.7e12 });

    const items = await listAll(launch(phone).platform.photos);

    expect(items.map(({ libraryTimeMs }) => libraryTimeMs)).toEqual([takenMs, null, null]);
  });

  test.each([
    [28, 'READ_EXTERNAL_STORAGE'],
    [29, 'READ_EXTERNAL_STORAGE ACCESS_MEDIA_LOCATION'],
    [33, 'READ_MEDIA_IMAGES READ_MEDIA_VIDEO ACCESS_MEDIA_LOCATION'],
    [
      34,
      'READ_MEDIA_IMAGES READ_MEDIA_VIDEO READ_MEDIA_VISUAL_USER_SELECTED ACCESS_MEDIA_LOCATION',
    ],
  ])('API %d is asked for %s', async (apiLevel, permissions) => {
    const phone = createPhone('android', apiLevel);
    phone.granted.clear();

    const access = await launch(phone).platform.photos.requestAccess();

    expect(access).toEqual({ level: 'full', keepsLocation: true });
    expect([...phone.granted].join(' ')).toBe(permissions);
  });

  test.each([
    [/USER_SELECTED|LOCATION/, { level: 'limited', keepsLocation: true }],
    [/READ_/, { level: 'full', keepsLocation: false }],
    [/^$/, { level: 'denied', keepsLocation: false }],
  ])('allowing only %s gives %j, also after a restart', async (allowed, access) => {
    const phone = createPhone('android');
    phone.granted.clear();
    phone.willGrant = (permission) => allowed.test(permission);

    expect(await launch(phone).platform.photos.requestAccess()).toEqual(access);
    expect(await launch(phone).platform.photos.access()).toEqual(access);
  });

  test('from version 10, saving avoids camera-roll, which ends the app on a refusal', async () => {
    const { platform, native } = launch(createPhone('android', 29));
    const { saveToLibrary } = native.NativeHearthroll;
    const file = { uri: 'file:///a.HEIC', kind: 'photo', motionUri: 'file:///a.MOV' } as const;

    await platform.photos.save(file);
    expect(saveToLibrary).toHaveBeenCalledWith(file.uri, false, file.motionUri);

    saveToLibrary.mockRejectedValue(
      nativeError('FILE_UNREADABLE', 'write failed: ENOSPC (No space left on device)'),
    );
    await expect(platform.photos.save(file)).rejects.toMatchObject(withCode('PHONE_FULL'));
    expect(native.RNCCameraRoll.saveToCameraRoll).not.toHaveBeenCalled();
  });

  test("a Live Photo's clip is saved beside its still", async () => {
    const phone = createPhone('android', 28);
    const { platform, native } = launch(phone);

    await platform.photos.save({
      uri: 'file:///a.HEIC',
      kind: 'photo',
      motionUri: 'file:///a.MOV',
    });

    expect(phone.granted).toContain('WRITE_EXTERNAL_STORAGE');
    expect(native.RNCCameraRoll.saveToCameraRoll.mock.calls).toMatchObject([
      ['file:///a.HEIC', { type: 'photo' }],
      ['file:///a.MOV', { type: 'video' }],
    ]);
  });
});

describe('freeing up space', () => {
  const question = { title: 'Remove?', message: '', confirmLabel: 'Yes', cancelLabel: 'No' };

  test.each(SYSTEMS)('%s inspects as it lists, and hashes with no copy', async (os) => {
    const phone = createPhone(os);
    const edit = { fileName: 'FullSizeRender.jpg', bytes: Buffer.from('edit') };
    addItem(phone, 'edited.jpg', { files: { fullSizePhoto: edit } });
    const { uri } = addItem(phone, 'plain.jpg');
    const { photos, files, cache } = launch(phone).platform;
    const items = await listAll(photos);
    const timesOf = (some: { localId: string; modifiedMs: number }[]) =>
      new Map(some.map(({ localId, modifiedMs }) => [localId, modifiedMs]));

    expect(timesOf(await photos.inspect([...idsOf(items), 'gone']))).toEqual(timesOf(items));
    const [{ ref }] = await files.listParts(uri);
    const measured = await photos.measure(ref, { signal: neverAborted, onProgress() {} });
    expect(measured).toEqual({ size: 9, sha256: sha256('plain.jpg') });
    expect(await cache.list('staging')).toEqual([]);
  });

  test('iOS tells a refusal from a failure', async () => {
    const { platform, native } = launch(createPhone('ios'));
    const remove = () => platform.photos.remove(['ph://1'], question);
    expect(await remove()).toBe(true);
    native.NativeHearthroll.removeFromLibrary
      .mockResolvedValueOnce(false)
      .mockRejectedValueOnce(nativeError('REMOVAL_FAILED', 'PHPhotosErrorDomain 3300'));
    expect(await remove()).toBe(false);
    await expect(remove()).rejects.toMatchObject(withCode('REMOVAL_FAILED'));
  });

  test('so does Android 11, which needs no further permission', async () => {
    const phone = createPhone('android', 30);
    const { platform, native } = launch(phone);
    const remove = () => platform.photos.remove(['content://1'], question);
    expect(await remove()).toBe(true);
    native.RNCCameraRoll.deletePhotos
      .mockRejectedValueOnce(nativeError('ERROR', 'Deletion was not completed'))
      .mockRejectedValueOnce(nativeError('ERROR', 'Activity is null'));
    expect(await remove()).toBe(false);
    await expect(remove()).rejects.toMatchObject(withCode('REMOVAL_FAILED'));
    expect(phone.granted).not.toContain('WRITE_EXTERNAL_STORAGE');
  });

  test.each([24, 29])('API %i has no prompt, so nothing goes without a yes', async (apiLevel) => {
    const phone = createPhone('android', apiLevel);
    const { platform, native } = launch(phone);
    const alert = jest.spyOn(require('react-native').Alert, 'alert');
    function answer(label: string) {
      alert.mockImplementation((_title, _message, buttons) =>
        buttons.find(({ text }) => text === label).onPress(),
      );
      return platform.photos.remove(['content://1'], question);
    }

    phone.willGrant = () => false;
    await expect(answer('Yes')).rejects.toMatchObject(withCode('PHOTO_ACCESS_DENIED'));
    phone.willGrant = () => true;
    expect(await answer('No')).toBe(false);
    expect(native.RNCCameraRoll.deletePhotos).not.toHaveBeenCalled();
    expect(await answer('Yes')).toBe(true);
    expect(native.RNCCameraRoll.deletePhotos).toHaveBeenCalledWith(['content://1']);
  });
});
