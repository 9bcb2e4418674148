import { nativeError } from './support/native-error';
import { createPhone, launch, neverAborted, SYSTEMS, withCode } from './support/phone';

const found = (uri: string) => ({
  uri,
  name: 'IMG_1.CR3',
  size: 5e9,
  type: null,
  bookmarkStatus: 'success',
  bookmark: 'Ym9vaw==',
});

test('Android keeps a picked file open by its URI, until it is released', async () => {
  const { platform, native } = launch(createPhone('android'));
  const uri = 'content://com.android.externalstorage.documents/document/1234%3AIMG_1.CR3';
  native.RNDocumentPicker.pick.mockResolvedValue([found(uri)]);

  expect(await platform.picker.pick()).toEqual([
    { ref: uri, fileName: 'IMG_1.CR3', byteSize: 5e9 },
  ]);
  expect(native.RNDocumentPicker.pick.mock.lastCall).toMatchObject([
    { mode: 'open', requestLongTermAccess: true, allowMultiSelection: true },
  ]);
  await platform.picker.release([uri]);
  expect(native.RNDocumentPicker.releaseLongTermAccess).toHaveBeenCalledWith([uri]);
});

test('iOS keeps only the bookmark, and gives the open file back at once', async () => {
  const { platform, native } = launch(createPhone('ios'));
  const uri = 'file:///card/IMG_1.CR3';
  native.RNDocumentPicker.pick.mockResolvedValue([found(uri)]);

  expect(await platform.picker.pick()).toMatchObject([{ ref: 'bookmark:Ym9vaw==' }]);
  expect(native.RNDocumentPicker.releaseSecureAccess).toHaveBeenCalledWith([uri]);
});

test.each(SYSTEMS)('on %s, closing the picker is no fault, but its failure is', async (os) => {
  const { platform, native } = launch(createPhone(os));
  native.RNDocumentPicker.pick.mockRejectedValueOnce(nativeError('OPERATION_CANCELED', 'Closed'));
  expect(await platform.picker.pick()).toEqual([]);
  native.RNDocumentPicker.pick.mockRejectedValueOnce(nativeError('UNABLE_TO_OPEN_FILE_TYPE', 'No'));
  await expect(platform.picker.pick()).rejects.toMatchObject(withCode('FILE_UNREADABLE'));
});

test('Android asks for photo locations before it opens the picker', async () => {
  const phone = createPhone('android');
  phone.granted.clear();
  const { platform, native } = launch(phone);
  let grantedThen: string[] = [];
  native.RNDocumentPicker.pick.mockImplementation(async () => {
    grantedThen = [...phone.granted];
    return [found('content://card/1')];
  });

  expect(await platform.picker.pick()).toHaveLength(1);
  expect(grantedThen).toContain('ACCESS_MEDIA_LOCATION');
});

test.each([
  ['PHOTO_ACCESS_DENIED', () => false],
  ['LOCATION_ACCESS_MISSING', (permission: string) => permission !== 'ACCESS_MEDIA_LOCATION'],
])('a refusal on Android opens no picker and is %s', async (code, willGrant) => {
  const phone = Object.assign(createPhone('android'), { granted: new Set(), willGrant });
  const { platform, native } = launch(phone);

  await expect(platform.picker.pick()).rejects.toMatchObject(withCode(code));
  expect(native.RNDocumentPicker.pick).not.toHaveBeenCalled();
});

const send = ({ platform }: ReturnType<typeof launch>, handle: string) =>
  platform.files.sendRange(
    { handle, offset: 0, length: 1 },
    { url: '', headers: {} },
    { signal: neverAborted },
  );

test.each([
  ['Android 9', 'android', 'content://card/1'],
  ['iOS', 'ios', 'bookmark:Ym9vaw=='],
] as const)('on %s, a file is picked and sent with no photo access', async (_name, os, handle) => {
  const phone = Object.assign(createPhone(os, 28), { iosAccess: 'denied', granted: new Set() });
  const app = launch(phone);
  app.native.RNDocumentPicker.pick.mockResolvedValue([found('content://card/1')]);
  app.native.NativeHearthroll.sendRange = async () => ({ status: 204 });

  expect(await app.platform.picker.pick()).toMatchObject([{ ref: handle }]);
  expect(await send(app, handle)).toEqual({ status: 204 });
  expect(phone.granted.size).toBe(0);
});
