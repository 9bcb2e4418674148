import { KIB, MIB, UPLOAD_BLOCK_BYTES } from '@hearthroll/contracts';
import { describe, expect, it, vi } from 'vitest';
import {
  createPhone,
  createStorage,
  fault,
  finish,
  never,
  pass,
  sha256,
  sleep,
  START_MS,
  until,
  useFakeClock,
} from './phone';

useFakeClock();

describe('a run', () => {
  it('sends each original unchanged, and leaves no copy or timer behind', async () => {
    const phone = createPhone();
    phone.addPhotos(3);
    const engine = await phone.backUp();

    const assets = await phone.assets();
    expect(assets).toHaveLength(3);
    for (const { id, fileName, contentHash } of assets) {
      expect(contentHash).toBe(sha256(phone.contents.get(fileName)));
      expect(engine.job(fileName)).toMatchObject({
        state: 'done',
        outcome: 'sent',
        assetId: id,
        contentHash,
      });
    }
    expect(engine.now()).toMatchObject({
      settings: { enabled: true, wifiOnly: true, includeVideos: true, albumIds: null },
      activity: 'idle',
      doneCount: 3,
      roundDoneCount: 3,
      remainingCount: 0,
      remainingBytes: 0,
      waitingSinceMs: null,
    });
    expect(engine.now().lastDoneAtMs).toBeGreaterThanOrEqual(START_MS);
    expect(phone.copies.size).toBe(0);
    expect(vi.getTimerCount()).toBe(0);
  });

  it('imports without being told the network, but never backs up so', async () => {
    const phone = createPhone();
    phone.add('a.jpg');
    await phone.backUp({ network: null });
    expect(phone.chunks).toEqual([]);

    await phone.backUp({ network: null, intent: 'import', storage: createStorage() });
    expect(await phone.storedNames()).toEqual(['a.jpg']);
  });

  it('tells the device what the phone knows of the date, and no more', async () => {
    const phone = createPhone();
    phone.add('dated.png', { libraryTimeMs: 5000, modifiedMs: 9000 });
    phone.add('undated.png', { libraryTimeMs: null, modifiedMs: 0 });
    const initUpload = vi.spyOn(phone.media, 'initUpload');
    await phone.backUp();

    const common = { intent: 'backup', timeZone: 'America/Los_Angeles' };
    expect(initUpload.mock.calls.map(([, , details]) => details)).toEqual([
      { ...common, filename: 'dated.png', libraryTimeMs: 5000, fileTimeMs: 9000 },
      { ...common, filename: 'undated.png' },
    ]);
  });

  it('shares one scan among calls that overlap', async () => {
    const phone = createPhone();
    phone.addPhotos(2);
    const list = vi.spyOn(phone.source, 'list');
    const engine = phone.launch();
    await finish(Promise.all([engine.run(), engine.run(), engine.run()]));
    expect(list).toHaveBeenCalledOnce();
    expect(phone.chunks).toHaveLength(2);
  });

  it('announces a hash before its asset exists, and then the end', async () => {
    const phone = createPhone();
    phone.add('a.jpg');
    phone.beforeChunk = () => sleep(5000);
    const engine = phone.launch();
    const seen = [];
    engine.onJobsChanged((ids) => seen.push(...ids.map(engine.job)));
    await finish(engine.run());

    const contentHash = sha256(phone.contents.get('a.jpg'));
    expect(seen).toMatchObject([{ state: 'sending', contentHash }, { state: 'done' }]);
  });

  it('counts down the bytes left within a chunk, and takes back those never acknowledged', async () => {
    const phone = createPhone();
    phone.add('a.jpg', { size: 100 * KIB });
    phone.beforeChunk = (_, { onProgress }) => never(onProgress(30 * KIB));
    const engine = phone.launch();
    engine.start();
    await pass(1000);
    expect(engine.now().remainingBytes).toBe(70 * KIB);
    engine.setNetwork('none');
    expect(engine.now().remainingBytes).toBe(100 * KIB);
  });

  it('reports its speed, and the time left also where sizes are not listed', async () => {
    const phone = createPhone();
    phone.addPhotos(100, () => ({ size: 100 * KIB, byteSize: null }));
    phone.beforeChunk = () => sleep(1000);
    const engine = phone.launch();
    engine.start();
    await until(() => engine.now().doneCount >= 60);

    expect(engine.now().bytesPerSecond / (400 * KIB)).toBeCloseTo(1, 1);
    expect(engine.now().secondsLeft).toBeCloseTo(10, 0);
  });
});

describe('the order', () => {
  it('keeps four photos in flight, newest first, and lets a new one go next', async () => {
    const phone = createPhone();
    phone.addPhotos(12);
    phone.beforeChunk = () => sleep(10_000);
    const engine = phone.launch();
    engine.start();
    await pass(1000);
    expect(engine.now().active).toHaveLength(4);

    phone.add('just-taken.jpg');
    await finish(engine.run());
    expect(phone.hashed.slice(0, 6)).toEqual([
      'IMG_11.jpg',
      'IMG_10.jpg',
      'IMG_9.jpg',
      'IMG_8.jpg',
      'just-taken.jpg',
      'IMG_7.jpg',
    ]);
  });

  it('never lets large videos hold photos up', async () => {
    const phone = createPhone();
    phone.addPhotos(20);
    for (const name of 'abcdef')
      phone.add(`${name}.mp4`, { byteSize: name < 'd' ? null : 900 * MIB });
    phone.beforeChunk = ({ ref }) => (ref.endsWith('.mp4') ? never() : sleep(100));
    const engine = phone.launch();
    engine.start();
    await pass(2000);
    expect(engine.now()).toMatchObject({ doneCount: 20, active: [{ job: { fileName: 'f.mp4' } }] });
  });
});

describe('duplicates', () => {
  it('uploads identical content once, though both are in flight', async () => {
    const phone = createPhone();
    phone.addPhotos(3, () => ({ content: 'same' }));
    phone.beforeChunk = () => sleep(1000);
    const engine = await phone.backUp();

    const [asset, ...others] = await phone.assets();
    const jobs = [...engine.jobs().values()];
    expect(others).toEqual([]);
    expect(phone.chunks).toHaveLength(1);
    expect(jobs.map(({ outcome }) => outcome).sort()).toEqual(['duplicate', 'duplicate', 'sent']);
    expect(jobs.map(({ assetId }) => assetId)).toEqual([asset.id, asset.id, asset.id]);
  });

  it('sends no byte after a reinstall that changed every local id', async () => {
    const phone = createPhone();
    phone.addPhotos(200);
    await phone.backUp();

    phone.roll.length = 0;
    phone.chunks.length = 0;
    phone.addPhotos(200, (index) => ({ localId: `new-${index}` }));
    const engine = await phone.backUp({ storage: createStorage() });
    expect(phone.chunks).toEqual([]);
    expect(engine.now()).toMatchObject({ doneCount: 200, remainingCount: 0 });
    expect(await phone.assets()).toHaveLength(200);
  });

  it('leaves a purged photo deleted, even after a reinstall, until it is imported', async () => {
    const phone = createPhone();
    phone.add('a.heic', { parts: { motion: 'a.mov' } });
    const { assetId } = (await phone.backUp()).job('a.heic');
    await phone.device.delete([assetId]);
    await phone.device.purge([assetId]);

    await phone.backUp();
    const reinstalled = await phone.backUp({ storage: createStorage() });
    expect(reinstalled.job('a.heic')).toMatchObject({
      state: 'done',
      outcome: 'deleted',
      assetId: null,
    });
    expect(await phone.assets()).toEqual([]);
    expect(phone.copies.size).toBe(0);

    await phone.backUp({ intent: 'import', storage: createStorage() });
    expect(await phone.storedNames()).toEqual(['a.heic']);
  });
});

describe('an item with parts', () => {
  it('is done only when all are, and hashes none twice on the way', async () => {
    const phone = createPhone();
    phone.add('a.heic', { parts: { motion: 'a.mov', edit: 'a-edit.jpg' } });
    phone.beforeChunk = async ({ ref }) => ref === 'a.mov' && phone.device.timeOut();
    const first = await phone.backUp();
    expect(first.job('a.heic')).toMatchObject({ state: 'paused', assetId: null });

    phone.beforeChunk = async () => {};
    phone.device.recover();
    const second = await phone.backUp();
    const [asset] = await phone.assets();
    expect(asset.parts).toMatchObject([
      { role: 'motion', fileName: 'a.mov' },
      { role: 'edit', fileName: 'a-edit.jpg' },
    ]);
    expect(second.job('a.heic')).toMatchObject({
      outcome: 'sent',
      assetId: asset.id,
      total: 6 * KIB,
    });
    expect(phone.hashed).toEqual(['a.heic', 'a.mov', 'a-edit.jpg']);
  });

  it('sends only the edit when a backed-up photo is edited on the phone', async () => {
    const phone = createPhone();
    phone.add('a.heic');
    await phone.backUp();
    phone.remove('a.heic');
    phone.add('a.heic', { parts: { edit: 'a-edit.jpg' }, modifiedMs: START_MS });
    await phone.backUp();
    expect(phone.chunks.map(({ ref }) => ref)).toEqual(['a.heic', 'a-edit.jpg']);
  });
});

describe('a file that changes on the way', () => {
  it.each([
    ['was rewritten', (phone) => phone.contents.set('a.jpg', Buffer.alloc(2 * KIB, 'other'))],
    ['shrank', (phone) => phone.contents.set('a.jpg', Buffer.alloc(KIB, 'other'))],
    ['lost its staged copy', (phone) => phone.copies.clear()],
  ])('is prepared again, at no cost, when it %s', async (_, change) => {
    const phone = createPhone();
    phone.add('a.jpg');
    phone.beforeChunk = async () => phone.chunks.length === 1 && change(phone);
    const engine = await phone.backUp();

    const contentHash = sha256(phone.contents.get('a.jpg'));
    expect(await phone.assets()).toMatchObject([{ contentHash }]);
    expect(engine.job('a.jpg')).toMatchObject({ state: 'done', attempts: 0, contentHash });
    expect(phone.copies.size).toBe(0);
  });

  it('spends an attempt if it never stops changing', async () => {
    const phone = createPhone();
    phone.add('a.jpg');
    phone.beforeChunk = async () => phone.contents.get('a.jpg').fill(phone.chunks.length);
    const engine = await phone.backUp();
    expect(engine.job('a.jpg')).toMatchObject({ attempts: 1, fault: { code: 'HASH_MISMATCH' } });
    expect(phone.copies.size).toBe(0);
  });
});

describe('the chunk size', () => {
  it.each(['BODY_TOO_LARGE', 'DEVICE_UNREACHABLE'])(
    'shrinks by whole blocks where large bodies end in %s',
    async (code) => {
      const phone = createPhone();
      phone.add('a.mp4', { size: 3 * MIB + 17 });
      phone.beforeChunk = async ({ length }) => {
        if (length > 300_000) throw fault(code);
      };
      const engine = await phone.backUp();

      const passed = phone.chunks.filter(({ length }) => length <= 300_000).slice(0, -1);
      expect(new Set(passed.map(({ length }) => length))).toEqual(
        new Set([4 * UPLOAD_BLOCK_BYTES]),
      );
      expect(phone.device.bytesReceived).toBe(3 * MIB + 17);
      expect(engine.job('a.mp4')).toMatchObject({ state: 'done', attempts: 0 });
    },
  );

  it('stays as it is after one dropped connection', async () => {
    const phone = createPhone();
    phone.add('a.jpg', { size: MIB });
    phone.device.timeOut({ only: ['putChunk'], times: 1 });
    await phone.backUp();
    expect(phone.chunks.map(({ length }) => length)).toEqual([MIB, MIB]);
  });

  it('stops at one block, where the run pauses', async () => {
    const phone = createPhone();
    phone.add('a.jpg', { size: MIB });
    phone.device.refuse('BODY_TOO_LARGE', { only: ['putChunk'] });
    const engine = await phone.backUp();
    expect(phone.chunks.at(-1).length).toBe(UPLOAD_BLOCK_BYTES);
    expect(engine.now()).toMatchObject({ activity: 'paused', faulted: [{ attempts: 0 }] });
  });
});
