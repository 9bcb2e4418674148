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

test.each([
  ['android', 'content://com.android.externalstorage.documents/document/1'],
  ['ios', 'bookmark:Ym9vaw=='],
])('on %s, a picked file is sent with no access to the photo library', async (os, handle) => {
  const phone = Object.assign(createPhone(os), { iosAccess: 'denied', granted: new Set() });
  const { platform, native } = launch(phone);
  native.NativeHearthroll.sendRange = async () => ({ status: 204 });
  const [range, to] = [
    { handle, offset: 0, length: 1 },
    { url: '', headers: {} },
  ];
  expect(await platform.files.sendRange(range, to, { signal: neverAborted })).toEqual({
    status: 204,
  });
});
