import { MINUTE_MS } from '@hearthroll/contracts';
import { describe, expect, it, vi } from 'vitest';
import { newJob } from '../job';
import { createShards } from '../shards';
import {
  createPhone,
  fault,
  finish,
  pass,
  sha256,
  sleep,
  START_MS,
  until,
  useFakeClock,
} from './phone';

useFakeClock();

const idsOf = (engine) => [...engine.jobs().keys()].sort();

describe('a scan', () => {
  it('hashes only what is new or changed, however old its date', async () => {
    const phone = createPhone();
    const [changed] = phone.addPhotos(120);
    await phone.backUp();

    phone.hashed.length = 0;
    changed.modifiedMs += 1;
    phone.add('from-1999.jpg', { libraryTimeMs: Date.UTC(1999, 0) });
    await phone.backUp();
    expect(phone.hashed.sort()).toEqual(['IMG_0.jpg', 'from-1999.jpg']);
  });

  it('drops what has left the phone, with its staged copy', async () => {
    const phone = createPhone();
    phone.addPhotos(2);
    await phone.backUp();
    phone.add('half-sent.jpg');
    phone.device.timeOut();
    await phone.backUp();
    expect(phone.copies.size).toBe(1);

    phone.remove('IMG_0.jpg');
    phone.remove('half-sent.jpg');
    const engine = await phone.backUp();
    expect(idsOf(engine)).toEqual(['IMG_1.jpg']);
    expect(engine.now()).toMatchObject({ activity: 'idle', doneCount: 1, remainingCount: 0 });
    expect(phone.copies.size).toBe(0);
  });

  it('that breaks off forgets nothing, says so, and is tried again', async () => {
    const phone = createPhone();
    phone.addPhotos(120);
    await phone.backUp();
    const { list } = phone.source;
    phone.source.list = (query) =>
      query.cursor ? Promise.reject(fault('FILE_UNREADABLE')) : list(query);
    const engine = phone.launch();
    engine.start();
    await pass(1000);
    expect(engine.now()).toMatchObject({ doneCount: 120, scanFault: { code: 'FILE_UNREADABLE' } });

    phone.source.list = list;
    await pass(MINUTE_MS);
    expect(engine.now()).toMatchObject({ doneCount: 120, scanFault: null });
  });

  it('keeps a done photo that slipped between two pages', async () => {
    const phone = createPhone({ pageSize: 2 });
    phone.addPhotos(4);
    await phone.backUp();
    const { list } = phone.source;
    vi.spyOn(phone.source, 'list').mockImplementationOnce((query) =>
      list(query).finally(() => phone.remove('IMG_3.jpg')),
    );
    expect((await phone.backUp()).job('IMG_1.jpg').state).toBe('done');
  });

  it.each(['limited', 'denied'])('under %s access forgets nothing that is done', async (level) => {
    const phone = createPhone();
    phone.addPhotos(5);
    const engine = await phone.backUp();
    phone.roll.length = 1;
    engine.setAccess({ level, keepsLocation: true });
    await finish(engine.run());
    expect(engine.now().doneCount).toBe(5);
  });

  it('of fewer albums keeps what is done, and sends no more from the others', async () => {
    const phone = createPhone();
    phone.add('old.jpg', { album: 'chat' });
    const engine = await phone.backUp();
    phone.add('private.jpg', { album: 'chat' });
    phone.add('clip.mp4', { album: 'camera' });
    phone.add('kept.jpg', { album: 'camera' });
    engine.setNetwork('none');
    await finish(engine.run());
    await engine.updateSettings({ albumIds: ['camera'], includeVideos: false });

    const relaunched = await phone.backUp();
    expect(await phone.storedNames()).toEqual(['kept.jpg', 'old.jpg']);
    expect(idsOf(relaunched)).toEqual(['kept.jpg', 'old.jpg']);

    await relaunched.updateSettings({ albumIds: null, includeVideos: true });
    expect(relaunched.now().activity).toBe('starting');
    await finish(relaunched.run());
    expect(phone.hashed.sort()).toEqual(['clip.mp4', 'kept.jpg', 'old.jpg', 'private.jpg']);
  });

  it('has to end before anything looks complete, though sending begins sooner', async () => {
    const phone = createPhone();
    phone.addPhotos(60);
    const { list } = phone.source;
    phone.source.list = (query) => sleep(10_000).then(() => list(query));
    const engine = phone.launch();
    engine.start();
    await pass(15_000);
    expect(engine.now()).toMatchObject({ activity: 'starting', doneCount: 50, remainingCount: 0 });
  });
});

describe('the saved queue', () => {
  it('gives back each job as it was, and announces them', async () => {
    const phone = createPhone();
    phone.add('"naïve" 照片\n.heic', { parts: { motion: 'a.mov' }, libraryTimeMs: null });
    phone.add('empty.mp4', { size: 0, durationMs: 1500 });
    const publicPart = (engine) => [...engine.jobs().values()].map(({ queuedAtMs, ...job }) => job);
    const before = await phone.backUp();

    const after = phone.launch();
    const listener = vi.fn();
    after.onJobsChanged(listener);
    await pass(1000);
    expect(publicPart(after)).toEqual(publicPart(before));
    expect(after.now().waitingSinceMs).toBe(before.now().waitingSinceMs);
    expect(listener.mock.calls).toEqual([[[...before.jobs().keys()]]]);
  });

  it.each([
    ['cut short', (text) => text.slice(0, 500), 128],
    ['of another shape', () => '{"rows":7}', 128],
    ['wrong in one row', (text) => text.replace(/^\[\["[^"]+"/, '[[null'), 1],
  ])('loses only bookkeeping to a shard that is %s', async (_, damage, hashedAgain) => {
    const phone = createPhone();
    phone.addPhotos(200);
    await phone.backUp();
    const { values } = phone.storage;
    values.set('backup/jobs/0', damage(values.get('backup/jobs/0')));

    const engine = await phone.backUp();
    expect(engine.now()).toMatchObject({ doneCount: 200, remainingCount: 0 });
    expect(phone.hashed).toHaveLength(200 + hashedAgain);
    expect(phone.chunks).toHaveLength(200);
  });

  it('need not be writable for photos to be backed up', async () => {
    const phone = createPhone();
    phone.addPhotos(5);
    phone.storage.setMany = () => Promise.reject(fault('PHONE_FULL'));
    expect((await phone.backUp()).now().doneCount).toBe(5);
  });

  it('never falls back on the default settings when it cannot be read', async () => {
    const phone = createPhone();
    phone.add('a.jpg');
    await phone.launch().updateSettings({ enabled: false });
    const getMany = vi.spyOn(phone.storage, 'getMany').mockRejectedValue(fault('FILE_UNREADABLE'));
    const engine = await phone.backUp();
    expect(engine.now().scanFault).not.toBeNull();

    getMany.mockRestore();
    await finish(engine.run());
    expect(engine.now()).toMatchObject({ pauseReason: 'turnedOff', scanFault: null });
    expect(phone.chunks).toEqual([]);
  });

  it('of 120,000 loads and scans in slices, and a change rewrites one small shard', async () => {
    const phone = createPhone({ pageSize: 5000 });
    const newest = phone.add('newest.jpg');
    const shards = createShards(phone.storage);
    const done = {
      state: 'done',
      outcome: 'sent',
      assetId: crypto.randomUUID(),
      contentHash: sha256(''),
    };
    for (let index = 1; index < 120_000; index++) {
      phone.roll.push({
        ...newest,
        localId: `ph://${crypto.randomUUID()}/L0/001`,
        libraryTimeMs: 1e12 - index,
      });
    }
    phone.roll.forEach((item, index) =>
      shards.put({ ...newJob(item, START_MS), ...(index % 6 && done) }),
    );
    await finish(shards.save());

    const setMany = vi.spyOn(phone.storage, 'setMany');
    const engine = phone.launch({ network: 'none' });
    const jobs = engine.jobs();
    let visits = 0;
    jobs.get = (localId) => (visits++, Map.prototype.get.call(jobs, localId));
    let longestStretch = 0;
    let workBefore = 0;
    const { setTimeout } = globalThis;
    const yields = vi.spyOn(globalThis, 'setTimeout').mockImplementation((callback, ms) =>
      setTimeout(() => {
        longestStretch = Math.max(longestStretch, jobs.size + visits - workBefore);
        workBefore = jobs.size + visits;
        callback();
      }, ms),
    );
    await finish(engine.run());
    yields.mockRestore();

    expect(engine.now()).toMatchObject({ doneCount: 100_000, remainingCount: 20_000 });
    expect(visits).toBeGreaterThanOrEqual(120_000);
    expect(longestStretch).toBeLessThanOrEqual(1024);
    expect(phone.hashed).toEqual([]);
    expect(setMany).not.toHaveBeenCalled();

    newest.modifiedMs += 1;
    await finish(engine.run());
    const written = setMany.mock.calls.flatMap(([entries]) => Object.values(entries));
    expect(written).toHaveLength(1);
    expect(written[0].length).toBeLessThan(32_000);
  });
});

describe('a new epoch', () => {
  async function restoredWithOnly(names) {
    const phone = createPhone();
    phone.addPhotos(3);
    phone.add('live.heic', { parts: { motion: 'live.mov' } });
    const engine = phone.launch();
    engine.setEpoch('first');
    await finish(engine.run());

    const restored = createPhone();
    for (const name of names) restored.add(name);
    await restored.backUp();
    Object.assign(phone.media, restored.device);
    Object.assign(phone.files, { prepare: restored.files.prepare });
    for (const entry of phone.contents) restored.contents.set(...entry);
    restored.hashed.length = 0;
    return { phone, restored };
  }

  it('sends again exactly the items of which the device has lost a file', async () => {
    const { phone, restored } = await restoredWithOnly(['IMG_0.jpg', 'IMG_1.jpg', 'live.heic']);
    const engine = phone.launch();
    engine.setEpoch('second');
    await finish(engine.run());

    expect(restored.hashed.sort()).toEqual(['IMG_2.jpg', 'live.heic', 'live.mov']);
    expect(engine.now()).toMatchObject({ activity: 'idle', doneCount: 4 });
    for (const { id, fileName } of await restored.assets())
      expect(engine.job(fileName).assetId).toBe(id);

    const lookUp = vi.spyOn(phone.media, 'lookUp');
    const relaunched = phone.launch();
    relaunched.setEpoch('second');
    await finish(relaunched.run());
    expect(lookUp).not.toHaveBeenCalled();
  });

  it('does not look complete until the device has been asked', async () => {
    const { phone, restored } = await restoredWithOnly([]);
    restored.device.timeOut();
    const engine = phone.launch();
    engine.setEpoch('second');
    engine.start();
    await pass(MINUTE_MS);
    expect(engine.now()).toMatchObject({ activity: 'paused', pauseReason: 'unreachable' });

    restored.device.recover();
    await until(() => engine.now().activity === 'idle');
    expect(await restored.assets()).toHaveLength(4);
  });
});
