import { text } from 'node:stream/consumers';
import { serve } from './support/http-server';
import { sha256 } from './support/own-module';
import { createPhone, launch, neverAborted, SYSTEMS, withCode } from './support/phone';
import { addItem } from './support/photos';

const file = (fileName: string) => ({ fileName, bytes: Buffer.from(fileName) });
const options = { allowNetwork: true, signal: neverAborted, onProgress() {} };

test('an edited Live Photo gives its original first, then its clip, its RAW and the edit', async () => {
  const phone = createPhone('ios');
  const { uri } = addItem(phone, 'IMG_1.HEIC', {
    files: {
      fullSizePhoto: file('FullSizeRender.jpg'),
      alternatePhoto: file('IMG_1.DNG'),
      pairedVideo: file('IMG_1.MOV'),
    },
  });

  expect(await launch(phone).platform.files.listParts(uri)).toMatchObject([
    { role: 'original', fileName: 'IMG_1.HEIC' },
    { role: 'motion', fileName: 'IMG_1.MOV' },
    { role: 'alternate', fileName: 'IMG_1.DNG' },
    { role: 'edit', fileName: 'IMG_1_edited.jpg' },
  ]);
});

test("a trimmed video's edit is the video, not its poster", async () => {
  const phone = createPhone('ios');
  const { uri } = addItem(phone, 'IMG_2.MOV', {
    files: { fullSizePhoto: file('FullSizeRender.jpg'), fullSizeVideo: file('FullSizeRender.mov') },
  });

  expect(await launch(phone).platform.files.listParts(uri)).toMatchObject([
    { role: 'original', fileName: 'IMG_2.MOV' },
    { role: 'edit', fileName: 'IMG_2_edited.mov' },
  ]);
});

test('an original is copied to the cache for sharing, also from iCloud', async () => {
  const phone = createPhone('ios');
  const ref = `${addItem(phone, 'IMG_3.HEIC', { isInCloud: true }).uri}#photo`;
  const { files, photos, cache } = launch(phone).platform;

  await photos.copyToCache(ref, 'outgoing/1/IMG_3.HEIC', neverAborted);
  const { size } = await files.prepare(ref, options);
  expect(await cache.list('outgoing/1')).toMatchObject([{ name: 'IMG_3.HEIC', byteSize: size }]);
});

test('an original in iCloud is downloaded as a step of its own, and only when allowed', async () => {
  const phone = createPhone('ios');
  const inCloud = `${addItem(phone, 'IMG_3.HEIC', { isInCloud: true }).uri}#photo`;
  const onPhone = `${addItem(phone, 'IMG_4.HEIC').uri}#photo`;
  const { files } = launch(phone).platform;
  const onProgress = jest.fn();

  await expect(files.prepare(inCloud, { ...options, allowNetwork: false })).rejects.toMatchObject(
    withCode('FILE_IN_CLOUD'),
  );
  await Promise.all([
    files.prepare(inCloud, { ...options, onProgress }),
    files.prepare(onPhone, options),
  ]);

  expect(onProgress.mock.calls).toEqual([
    ['downloading', 0.5],
    ['hashing', 1],
  ]);
});

describe.each(SYSTEMS)('on %s', (os) => {
  test('a range goes out with its headers, and a refusal comes back as a reply', async () => {
    const phone = createPhone(os);
    const { uri } = addItem(phone, 'a.jpg', { bytes: Buffer.from('0123456789') });
    const url = await serve(phone, async (request, response) => {
      const echo = `${request.method} ${request.headers['upload-offset']} ${await text(request)}`;
      response.writeHead(409, { 'Upload-Offset': '0' }).end(echo);
    });
    const { files } = launch(phone).platform;
    const [part] = await files.listParts(uri);
    const prepared = await files.prepare(part.ref, options);
    const onProgress = jest.fn();

    const reply = await files.sendRange(
      { handle: prepared.handle, offset: 2, length: 4 },
      { url, headers: { 'upload-offset': '2' } },
      { signal: neverAborted, onProgress },
    );

    expect(prepared).toMatchObject({ size: 10, sha256: sha256('0123456789') });
    expect(reply).toMatchObject({
      status: 409,
      headers: { 'upload-offset': '0' },
      body: 'PATCH 2 2345',
    });
    expect(onProgress.mock.calls).toEqual([[2]]);
  });

  test('a read that never returns is given up at once when cancelled', async () => {
    const phone = createPhone(os);
    const { platform, native } = launch(phone);
    const abort = new AbortController();
    native.NativeHearthroll.prepare.mockImplementation(() => {
      setImmediate(() => abort.abort());
      return new Promise(() => {});
    });

    await expect(
      platform.files.prepare('ref', { ...options, signal: abort.signal }),
    ).rejects.toMatchObject(withCode('CANCELLED'));

    const [[job]] = native.NativeHearthroll.prepare.mock.calls;
    expect(native.NativeHearthroll.cancel.mock.calls).toEqual([[job]]);
    expect(phone.events.listenerCount('onProgress')).toBe(0);
  });

  test('a deleted photo is a missing file', async () => {
    const { files } = launch(createPhone(os)).platform;
    await expect(files.listParts('ph://gone')).rejects.toMatchObject(withCode('FILE_MISSING'));
  });
});

test('Android reads and sends nothing while it would blank the coordinates', async () => {
  const phone = createPhone('android');
  phone.granted.delete('ACCESS_MEDIA_LOCATION');
  const { uri } = addItem(phone, 'PXL_1.jpg');
  const { platform, native } = launch(phone);
  const range = { handle: uri, offset: 0, length: 1 };
  const refusal = withCode('LOCATION_ACCESS_MISSING');

  await expect(platform.files.prepare(uri, options)).rejects.toMatchObject(refusal);
  await expect(
    platform.files.sendRange(range, { url: '', headers: {} }, options),
  ).rejects.toMatchObject(refusal);

  expect(native.NativeHearthroll.prepare).not.toHaveBeenCalled();
  expect(native.NativeHearthroll.sendRange).not.toHaveBeenCalled();
});
