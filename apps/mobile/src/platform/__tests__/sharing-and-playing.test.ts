import { createPhone, launch } from './support/phone';

test.each([
  [['image/heic'], 'image/heic'],
  [['image/heic', 'image/jpeg'], 'image/*'],
  [['image/heic', 'video/mp4'], '*/*'],
])('%j are shared as %s, and closing the sheet is no fault', async (mimeTypes, type) => {
  const { platform, native } = launch(createPhone('android'));
  const files = mimeTypes.map((mimeType, index) => ({ uri: `file:///${index}`, mimeType }));

  await platform.sharing.shareFiles(files);

  expect(native.RNShare.open.mock.calls).toMatchObject([
    [{ type, urls: files.map(({ uri }) => uri) }],
  ]);
});

test('a link goes to the share sheet as text', async () => {
  const { platform, native } = launch(createPhone('android'));

  await platform.sharing.shareText('https://example.com/s/1');

  expect(native.RNShare.open.mock.calls).toMatchObject([[{ message: 'https://example.com/s/1' }]]);
});

test("the phone's name, language, zone and clipboard are the system's", () => {
  const { platform, native } = launch(createPhone('android'));
  platform.sharing.copyText('code');

  expect(native.RNCClipboard.setString).toHaveBeenCalledWith('code');
  expect(platform.locale.languages()).toEqual(['zh-Hant-TW']);
  expect(platform.locale.timeZone()).toBe('Asia/Taipei');
  expect(platform.locale.uses24HourClock()).toBe(true);
  expect(platform.phoneName).toBe('Pixel 8');
});

test('the player sends the headers, stays off AirPlay and reports what happens', async () => {
  const { VideoPlayer } = launch(createPhone('ios')).platform;
  const { createElement, act } = require('react');
  const events = { onReady: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };
  const source = { url: 'http://127.0.0.1:1/file', headers: { authorization: 'Bearer a' } };

  const tree = await act(async () =>
    require('react-test-renderer').create(
      createElement(VideoPlayer, { source, paused: false, controls: true, ...events }),
    ),
  );
  const { props } = tree.root.findByType('RCTVideo');
  await act(async () => {
    for (const name of ['onReadyForDisplay', 'onVideoEnd', 'onVideoError'])
      props[name]({ nativeEvent: {} });
  });

  expect(props).toMatchObject({
    src: { uri: source.url, requestHeaders: [{ key: 'authorization', value: 'Bearer a' }] },
    allowsExternalPlayback: false,
    controls: true,
  });
  for (const listener of Object.values(events)) expect(listener).toHaveBeenCalledTimes(1);
});
