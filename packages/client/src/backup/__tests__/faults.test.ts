import { MIB, MINUTE_MS } from '@hearthroll/contracts';
import { describe, expect, it, vi } from 'vitest';
import { createPhone, fault, finish, never, pass, sleep, until, useFakeClock } from './phone';

useFakeClock();

const LARGE_VIDEO = { size: 20 * MIB, byteSize: null };
const offsetsOf = (phone) => phone.chunks.map(({ offset }) => offset / MIB);

describe("a file's own fault", () => {
  it('holds nothing else up, and is named with its reason', async () => {
    const phone = createPhone();
    phone.addPhotos(10);
    phone.contents.delete('IMG_7.jpg');
    phone.beforePrepare = async (ref) => ref === 'IMG_5.jpg' && never();
    const engine = await phone.backUp();

    expect(await phone.assets()).toHaveLength(8);
    const { doneCount, remainingCount, faulted } = engine.now();
    expect([doneCount, remainingCount]).toEqual([8, 2]);
    expect(Object.fromEntries(faulted.map((job) => [job.fileName, job.fault.code]))).toEqual({
      'IMG_7.jpg': 'FILE_MISSING',
      'IMG_5.jpg': 'FILE_READ_TIMEOUT',
    });
  });

  it('is retried after 1, 5, 30 and 30 minutes, then fails until Retry', async () => {
    const phone = createPhone();
    phone.add('a.jpg');
    const triedAtMs = [];
    phone.beforePrepare = async () => {
      if (triedAtMs.push(Date.now()) <= 5) throw fault('FILE_UNREADABLE');
    };
    const engine = phone.launch();
    engine.start();
    await pass(24 * 60 * MINUTE_MS);
    await finish(engine.stop());
    expect(triedAtMs.map((ms) => (ms - triedAtMs[0]) / MINUTE_MS)).toEqual([0, 1, 6, 36, 66]);

    const relaunched = await phone.backUp();
    expect(relaunched.now().faulted).toMatchObject([
      { state: 'failed', attempts: 5, retryAtMs: null },
    ]);
    relaunched.retry('a.jpg');
    await finish(relaunched.run());
    expect(relaunched.now()).toMatchObject({ doneCount: 1, faulted: [] });
  });

  it('is not retried early by a relaunch', async () => {
    const phone = createPhone();
    phone.add('empty.jpg', { size: 0 });
    await phone.backUp();
    const engine = await phone.backUp();
    expect(engine.job('empty.jpg')).toMatchObject({ attempts: 1, fault: { code: 'EMPTY_FILE' } });
  });

  it('is not found in a slow read that advances, nor in one that was suspended', async () => {
    const phone = createPhone();
    phone.add('a.mp4');
    phone.beforePrepare = async (_, { onProgress }) => {
      for (let step = 0; step < 20; step++) {
        await sleep(30_000);
        vi.setSystemTime(Date.now() + 60 * MINUTE_MS);
        onProgress('hashing', step / 20);
      }
    };
    expect((await phone.backUp()).job('a.mp4')).toMatchObject({ state: 'done', attempts: 0 });
  });
});

describe('a pause', () => {
  it.each([
    ['DEVICE_UNREACHABLE', 'unreachable'],
    ['DEVICE_MISMATCH', 'unreachable'],
    ['UNEXPECTED_REPLY', 'unreachable'],
    ['INTERNAL', 'unreachable'],
    ['TOO_MANY_UPLOADS', 'unreachable'],
    ['DEVICE_FULL', 'deviceFull'],
    ['NO_SOUND_DISK', 'noSoundDisk'],
    ['SIGNED_OUT', 'signedOut'],
    ['PHONE_FULL', 'phoneFull'],
    ['PHOTO_ACCESS_DENIED', 'photoAccess'],
    ['LOCATION_ACCESS_MISSING', 'locationAccess'],
  ])('for %s holds steady, spends nothing and lifts by itself', async (code, pauseReason) => {
    const phone = createPhone();
    phone.addPhotos(30);
    phone.device.refuse(code);
    const engine = phone.launch();
    engine.start();
    await pass(1000);
    const shown = new Set();
    const stopWatching = engine.status.subscribe((status) => shown.add(status.pauseReason));
    await pass(120 * MINUTE_MS);
    stopWatching();
    expect([...shown]).toEqual([pauseReason]);

    phone.device.recover();
    await pass(3 * MINUTE_MS);
    expect(engine.now()).toMatchObject({ activity: 'idle', pauseReason: null, doneCount: 30 });
    expect([...engine.jobs().values()].filter(({ attempts }) => attempts > 0)).toEqual([]);
    expect(phone.hashed).toHaveLength(30);
  });

  it('stops a video at once on mobile data, and resumes it from that offset', async () => {
    const phone = createPhone();
    phone.add('a.mp4', LARGE_VIDEO);
    phone.beforeChunk = () => sleep(1000);
    const engine = phone.launch();
    engine.start();
    await until(() => phone.chunks.length === 2);

    engine.setNetwork('cellular');
    await pass(60 * MINUTE_MS);
    expect(phone.device.bytesReceived).toBe(8 * MIB);
    expect(engine.now()).toMatchObject({
      pauseReason: 'waitingForWifi',
      active: [],
      remainingBytes: 12 * MIB,
    });
    expect(engine.job('a.mp4')).toMatchObject({ state: 'paused', bytesSent: 8 * MIB });

    engine.setNetwork('wifi');
    await pass(5000);
    expect(offsetsOf(phone)).toEqual([0, 8, 8, 16]);
    expect(engine.job('a.mp4')).toMatchObject({ state: 'done', attempts: 0 });
    expect(phone.hashed).toEqual(['a.mp4']);
  });

  it('comes when background time runs out, and the next launch goes on from there', async () => {
    const phone = createPhone();
    phone.add('a.mp4', LARGE_VIDEO);
    const time = new AbortController();
    phone.beforeChunk = async () => phone.chunks.length === 3 && time.abort();
    await finish(phone.launch().run(time.signal));
    expect(phone.device.bytesReceived).toBe(16 * MIB);

    const engine = await phone.backUp();
    expect(offsetsOf(phone)).toEqual([0, 8, 16, 16]);
    expect(engine.job('a.mp4')).toMatchObject({ state: 'done', attempts: 0 });
    expect(phone.hashed).toEqual(['a.mp4']);
  });

  it('does not come from a background deadline while the app itself is backing up', async () => {
    const phone = createPhone();
    phone.add('a.jpg');
    const time = new AbortController();
    phone.beforeChunk = async () => time.abort();
    const engine = phone.launch();
    engine.start();
    await finish(engine.run(time.signal));
    await pass(1000);
    expect(engine.now().doneCount).toBe(1);
    expect(phone.chunks).toHaveLength(1);
  });

  it('follows the settings, which outlive the app', async () => {
    const phone = createPhone();
    phone.add('a.jpg');
    await phone.launch().updateSettings({ enabled: false, wifiOnly: false });
    const engine = await phone.backUp({ network: 'cellular' });
    expect(engine.now()).toMatchObject({ pauseReason: 'turnedOff', remainingCount: 1 });

    engine.start();
    await engine.updateSettings({ enabled: true });
    await pass(1000);
    expect(await phone.storedNames()).toEqual(['a.jpg']);
  });

  it('reads no file while the system would blank its location', async () => {
    const phone = createPhone();
    phone.add('a.jpg');
    const engine = phone.launch();
    engine.setAccess({ level: 'full', keepsLocation: false });
    engine.start();
    await pass(MINUTE_MS);
    expect(engine.now()).toMatchObject({ pauseReason: 'locationAccess', remainingCount: 1 });
    expect(phone.hashed).toEqual([]);

    engine.setAccess({ level: 'full', keepsLocation: true });
    await pass(1000);
    expect(engine.now().doneCount).toBe(1);
  });

  it('for one video too large to stage lets photos and other videos by', async () => {
    const phone = createPhone();
    phone.addPhotos(10);
    phone.add('short.mp4', { byteSize: null });
    phone.add('huge.mp4', { byteSize: null });
    phone.beforePrepare = async (ref) => ref === 'huge.mp4' && Promise.reject(fault('PHONE_FULL'));
    const engine = phone.launch();
    engine.start();
    await pass(5000);
    expect(engine.now()).toMatchObject({
      doneCount: 11,
      faulted: [{ fileName: 'huge.mp4', attempts: 0, fault: { code: 'PHONE_FULL' } }],
    });
  });

  it('for one file that the device chokes on lets the others by', async () => {
    const phone = createPhone();
    phone.addPhotos(20);
    phone.beforeChunk = ({ ref }) =>
      ref === 'IMG_19.jpg' ? Promise.reject(fault('INTERNAL')) : sleep(10);
    const engine = await phone.backUp();
    expect(engine.now()).toMatchObject({ doneCount: 19, faulted: [{ attempts: 0 }] });
  });
});

it('waits for an original that iCloud will not hand over, and spends nothing', async () => {
  const phone = createPhone();
  phone.addPhotos(3);
  phone.beforePrepare = async (ref, { onProgress }) => {
    if (ref === 'IMG_0.jpg') throw fault('FILE_IN_CLOUD');
    if (ref === 'IMG_1.jpg') await never(onProgress('downloading', 0.25));
  };
  const engine = phone.launch();
  engine.start();
  await pass(1000);
  expect(engine.now().active).toMatchObject([{ step: 'downloading', fraction: 0.25 }]);
  await pass(2 * MINUTE_MS);
  expect(engine.now()).toMatchObject({ remainingCount: 2, inCloudCount: 2, faulted: [] });

  await pass(600 * MINUTE_MS);
  phone.beforePrepare = async () => {};
  await pass(32 * MINUTE_MS);
  expect(engine.now()).toMatchObject({ doneCount: 3, inCloudCount: 0 });
});

it('touches nothing once it is stopped, though a read ends later', async () => {
  const phone = createPhone();
  phone.addPhotos(6);
  phone.beforePrepare = () => sleep(20_000);
  const engine = phone.launch();
  engine.start();
  await pass(1000);
  await finish(engine.stop());

  phone.storage.values.clear();
  await pass(60 * MINUTE_MS);
  expect([phone.storage.values.size, phone.chunks.length, phone.copies.size]).toEqual([0, 0, 0]);
  expect(vi.getTimerCount()).toBe(0);
});
