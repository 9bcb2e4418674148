import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { serve } from './support/http-server';
import { nativeError } from './support/native-error';
import { boot, createPhone, launch, SYSTEMS, withCode, type Phone } from './support/phone';

const filesOn = ({ cacheDir }: Phone) =>
  fs
    .readdirSync(cacheDir, { recursive: true, encoding: 'utf8' })
    .filter((file) => fs.statSync(path.join(cacheDir, file)).isFile())
    .sort();

describe.each(SYSTEMS)('the file cache on %s', (os) => {
  test('downloads under any name, replaces, lists and removes', async () => {
    const phone = createPhone(os);
    const url = await serve(phone, (request, response) =>
      response.end(request.headers.authorization),
    );
    const { cache } = launch(phone).platform;
    const name = "Mum's 50% #1 生日!.jpg";
    const onProgress = jest.fn();

    await cache.download({ url, headers: { authorization: 'old' } }, `a/b/${name}`);
    const size = await cache.download(
      { url, headers: { authorization: 'newer' } },
      `a/b/${name}`,
      undefined,
      onProgress,
    );

    const uri = String(await cache.locate(`a/b/${name}`));
    expect(size).toBe(5);
    expect(onProgress).toHaveBeenLastCalledWith(5);
    expect(uri).toMatch(/^file:\/\/[\w/.%-]+$/);
    expect(fs.readFileSync(fileURLToPath(uri), 'utf8')).toBe('newer');
    expect(await cache.list('a/b')).toEqual([
      { name, byteSize: 5, modifiedMs: expect.any(Number) },
    ]);
    expect(await cache.list('a')).toEqual([]);

    await cache.remove('a');
    await cache.remove('a');
    expect(await cache.locate(`a/b/${name}`)).toBeNull();
    expect(await cache.list('a/b')).toEqual([]);
    expect(filesOn(phone)).toEqual([]);
  });

  test.each([
    [206, 'UNEXPECTED_REPLY'],
    [404, 'NOT_FOUND'],
    [502, 'DEVICE_UNREACHABLE'],
  ])('the status %d leaves no file and is %s', async (status, code) => {
    const phone = createPhone(os);
    const url = await serve(phone, (_request, response) => response.writeHead(status).end('text'));

    const download = launch(phone).platform.cache.download({ url, headers: {} }, 'a.jpg');

    await expect(download).rejects.toMatchObject(withCode(code));
    expect(filesOn(phone)).toEqual([]);
  });

  test.each(['DEVICE_UNREACHABLE', 'CANCELLED'])(
    'a download that ends half-way as %s leaves no file',
    async (code) => {
      const phone = createPhone(os);
      const abort = new AbortController();
      let interrupt = () => abort.abort();
      const url = await serve(phone, (_request, response) => {
        if (code !== 'CANCELLED') interrupt = () => response.destroy();
        response.writeHead(200, { 'content-length': 100 }).write('half');
      });
      const { platform, native } = launch(phone);

      const download = platform.cache.download({ url, headers: {} }, 'a.jpg', abort.signal, () =>
        interrupt(),
      );

      await expect(download).rejects.toMatchObject(withCode(code));
      expect(filesOn(phone)).toEqual([]);
      expect(native.RNFSManager.stopDownload).toHaveBeenCalledTimes(Number(abort.signal.aborted));
    },
  );
});

test.each([
  ['android', 'EUNSPECIFIED', 'write failed: ENOSPC (No space left on device)'],
  ['ios', 'ENSPOSIXERRORDOMAIN28', 'Der Vorgang konnte nicht abgeschlossen werden.'],
] as const)('a full phone is told apart from a lost device on %s', async (os, code, message) => {
  const { platform, native } = launch(createPhone(os));
  native.RNFSManager.downloadFile.mockRejectedValue(nativeError(code, message));

  await expect(platform.cache.download({ url: '', headers: {} }, 'a.jpg')).rejects.toMatchObject(
    withCode('PHONE_FULL'),
  );
});

test('a launch removes what killed runs left, and keeps the copy of a paused upload', async () => {
  const phone = createPhone('ios');
  const ageInDays = {
    'incoming/1.partial': 0.01,
    'staging/2.partial': 0.01,
    'staging/old': 8,
    'staging/paused': 2,
    'map/1/6/30/24': 0,
    'accounts/a': 90,
  };
  for (const [name, days] of Object.entries(ageInDays)) {
    const file = path.join(phone.cacheDir, name);
    const time = new Date(Date.now() - days * 86_400_000);
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, name);
    fs.utimesSync(file, time, time);
  }

  boot(phone);
  await require('../sweep').sweepLeftovers();

  expect(filesOn(phone)).toEqual(['accounts/a', 'staging/paused']);
});
