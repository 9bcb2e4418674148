/** Whatever disks come and go during an upload, "done" is said only of bytes that are on them. */
import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { afterEach, expect, test } from 'vitest';
import { BLOCK, filesUnder, outcomeOf, sha256 } from '../../__tests__/support';
import { soundLines } from '../../catalog/format';
import { useDisks } from '../../health/__tests__/support';

const { disks, home, until, states, look, store, holdAt, untilWhole } = useDisks();

async function plug(...conditions) {
  disks.set({ conditions });
  await look();
}

/** For a second disk that has missed writes. The first is lost for good. */
async function goOnFromTheStaleDisk() {
  disks.set({ hasSpare: true });
  await plug('unplugged', 'sound');
  const [{ disk }] = (await home.api.get('/disks/1/replacement')).offers;
  await home.api.post('/disks/1/replacement', { disk, acceptsLoss: true });
}

async function begin(blocks) {
  const bytes = randomBytes(blocks * BLOCK);
  const { uploadId } = await home.api.begin(bytes);
  const send = (from, to) =>
    outcomeOf(home.api.patch(uploadId, from * BLOCK, bytes.subarray(from * BLOCK, to * BLOCK)));
  return { bytes, uploadId, send };
}

afterEach(async () => {
  disks.hooks.before = undefined;
  await plug('sound', 'sound');
  await untilWhole();
});

test('both disks drop out and return while a sender pauses', async () => {
  const { bytes, uploadId } = await begin(50);
  const body = new PassThrough();
  body.write(bytes.subarray(0, 40 * BLOCK));
  const sending = outcomeOf(home.api.patch(uploadId, 0, body));
  for (const disk of [0, 1]) {
    await until(() => expect(existsSync(home.pathOn(disk, 'incoming', uploadId))).toBe(true));
  }
  await plug('unplugged', 'unplugged');
  await plug('sound', 'sound');
  body.end(bytes.subarray(40 * BLOCK));

  expect(await sending).toBe('503 NO_SOUND_DISK');
  await (await store(bytes)).expectWhole();
});

test('a write that hangs, and fails only after its disk has returned, is not taken as done', async () => {
  await plug('sound', 'unplugged');
  const hanging = holdAt((call, path) => call === 'writeFile' && path.includes('/phone-'));
  const hang = disks.hooks.before;
  disks.hooks.before = async (syscall, path) => {
    const held = hang(syscall, path);
    if (!held) return;
    await held;
    throw Object.assign(new Error('EIO'), { code: 'EIO', syscall });
  };
  const json = { proof: 'password', secret: home.api.password, phoneName: 'Tablet' };
  const signingIn = outcomeOf(home.api.call('POST', '/sign-in/phone', { json }));
  await hanging.reached;
  await plug('unplugged', 'unplugged');
  await plug('sound', 'unplugged');
  hanging.release();

  expect(await signingIn).toBe('503 NO_SOUND_DISK');
  expect((await home.api.get('/phones')).phones).toHaveLength(1);
});

test('an upload that is asked after while both disks are away keeps what it had', async () => {
  const { bytes, uploadId, send } = await begin(3);
  await send(0, 2);
  await home.device.restart();
  await home.api.get('/account');
  await plug('unplugged', 'unplugged');
  await outcomeOf(home.api.tus('HEAD', `/${uploadId}`));
  await plug('sound', 'sound');

  expect(await home.api.offsetOf(uploadId)).toBe(2 * BLOCK);
  await (await store(bytes)).expectWhole();
});

test('an upload that a stale disk has only the start of goes on from there', async () => {
  const { bytes, uploadId, send } = await begin(3);
  await send(0, 1);
  await plug('sound', 'unplugged');
  await send(1, 2);
  await goOnFromTheStaleDisk();

  expect(await home.api.offsetOf(uploadId)).toBe(BLOCK);
  await (await store(bytes)).expectWhole();
});

test('a journal that a stale disk has only the start of is not added to', async () => {
  // Snapshots are written one at a time, and each begins a new journal for its own account only.
  const people = [home.api, await home.join('member')];
  const addFolder = async (person) =>
    (await person.post('/folders', { name: randomUUID(), keepVersions: 2 })).json();
  await Promise.all(people.map(addFolder));
  await plug('sound', 'unplugged');
  await Promise.all(people.map(addFolder));
  const snapshot = holdAt((call, path) => call === 'open' && path.endsWith('/catalog/draft'));
  try {
    await goOnFromTheStaleDisk();
    for (const person of people) {
      const { id } = await addFolder(person);
      const paths = await filesUnder(home.device.diskDirs[1]);
      const journals = paths.filter((path) => path.endsWith('.journal'));
      const files = await Promise.all(journals.map((path) => readFile(path)));
      expect(JSON.stringify(files.flatMap((file) => [...soundLines(file)]))).toContain(id);
    }
  } finally {
    snapshot.release();
  }
});

test("a disk that returns with an earlier try's copy is not sound until it has the right one", async () => {
  const { bytes, uploadId, send } = await begin(2);
  // The try ends after the renames and before the commit. The next one is under another key.
  disks.hooks.before = (call, path) =>
    call === 'sync' && /originals\/..$/.test(path) && Promise.reject(new Error('Cut off'));
  expect(await send(0, 2)).toMatch(/^500/);
  expect(existsSync(home.originalOn(1, uploadId))).toBe(true);
  disks.hooks.before = undefined;
  await plug('sound', 'unplugged');
  const file = await store(bytes);

  // The check that follows would mend it, but can take a day.
  let isLevel = false;
  const check = holdAt((call, path) => {
    isLevel ||= call === 'unlink' && path.endsWith('sole-complete-disk');
    return isLevel && call === 'open' && path.endsWith('/catalog/draft');
  });
  try {
    await plug('sound', 'sound');
    await check.reached;
    await until(async () => expect(await states()).toEqual(['ok', 'ok']));
    expect(sha256(await readFile(file.on(1)))).toBe(sha256(await readFile(file.on(0))));
  } finally {
    check.release();
  }
});
