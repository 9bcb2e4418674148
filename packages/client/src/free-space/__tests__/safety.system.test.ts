import { randomUUID } from 'node:crypto';
import { appendFile, readFile, rm, stat, truncate, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_VERIFY_BYTES } from '@hearthroll/contracts';
import { makeJpeg, makeVideo } from '@hearthroll/dev/testing/media-files';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { freeUpSpace, surveyPhone } from '..';
import {
  restoredClient,
  sessionOf,
  signedInComputer,
} from '../../../../../apps/cli/src/__tests__/support';
import {
  apiFor,
  BLOCK,
  flipByte,
  PATIENTLY,
} from '../../../../../services/device/src/__tests__/support';
import { useDisks } from '../../../../../services/device/src/health/__tests__/support';
import { sha256 } from '../../backup/__tests__/phone';
import { createFreeablePhone, idsOf, reasonsOf, signal } from './phone';

const { home, until, setDisk, look, states } = useDisks();
const STARTS = { photo: await makeJpeg(), video: await makeVideo() };

/** The real client and backup engine, on the real device. */
async function connect(computer) {
  const phone = createFreeablePhone();
  const sendRange = ({ handle, offset, length }, to, options) => {
    const body = phone.contents.get(phone.copies.get(handle)).subarray(offset, offset + length);
    return computer.transport.request({ method: 'PATCH', ...to, ...options, body });
  };
  const session = sessionOf(await restoredClient({ ...computer, files: { sendRange } }));
  const { media } = session;
  const api = apiFor(home.device, (await media.getMotion(randomUUID())).headers);

  /** Each file begins as a real picture or video, and is padded to its size. */
  function take(name, { size = 5000, parts = {} } = {}) {
    const item = phone.add(name, { size, parts });
    for (const ref of [name, ...Object.values(parts)])
      STARTS[item.kind].copy(phone.contents.get(ref));
    return item;
  }

  async function backUp() {
    const backup = phone.launch({ media });
    await backup.run();
    for (const bytes of phone.contents.values()) {
      if (await api.lookUp(bytes)) await api.settled(bytes);
    }
    return phone.portsFor(session, backup);
  }

  async function copyOf(ref, disk) {
    const { uploadId: id } = await api.begin(phone.contents.get(ref));
    const originals = join(home.device.diskDirs[disk], 'accounts', session.account.id, 'originals');
    return join(originals, id.slice(0, 2), `${id}.age`);
  }
  return { phone, media, api, take, backUp, copyOf };
}

const onCopy =
  (harm) =>
  async (world, { ref, disk, place }) => {
    const path = await world.copyOf(ref, disk);
    await harm(path, place % (await stat(path)).size);
  };

/** Each is its reason, whether it shows without reading the file, and how it comes about. */
const MISHAPS = {
  edited: ['changed', true, (_, { item }) => item.modifiedMs++],
  rewritten: ['changed', false, ({ phone }, { name }) => phone.contents.get(name)[0]++],
  givenAPart: [
    'partMissing',
    false,
    async ({ phone }, { name }) => {
      phone.contents.set(`${name}.dng`, Buffer.from(`raw ${name}`));
      (await phone.files.listParts(name)).push({ role: 'alternate', ref: `${name}.dng` });
    },
  ],
  unreadable: ['unreadable', false, ({ phone }, { ref }) => phone.contents.delete(ref)],
  burst: ['unlistedFiles', true, (_, { item }) => (item.hasUnlistedFiles = true)],
  binned: ['deleted', true, ({ media }, { assetId }) => media.delete([assetId])],
  purged: [
    'deleted',
    true,
    ({ media }, { assetId }) => media.delete([assetId]).then(() => media.purge([assetId])),
  ],
  copyLost: ['unsound', true, onCopy((path) => rm(path))],
  copyCut: ['unsound', true, onCopy(truncate)],
  copyGrown: ['unsound', true, onCopy((path) => appendFile(path, 'x'))],
  copyRotten: ['unsound', false, onCopy(flipByte)],
  headerRotten: ['unsound', false, onCopy((path, place) => flipByte(path, place % 180))],
};
/** These hold from the start. The last two are what a restore from an old disk leaves. */
const GAPS = { garbled: 'noPicture', unsent: 'unsent', lost: 'unsent', clipLost: 'partMissing' };
const FATES = [...Object.keys(MISHAPS), ...Object.keys(GAPS)];

const photoArbitrary = fc.record({
  fate: fc.oneof(fc.constant('safe'), { weight: 3, arbitrary: fc.constantFrom(...FATES) }),
  when: fc.constantFrom('beforeSurvey', 'beforeCheck', 'beforePrompt'),
  size: fc.constantFrom(5000, BLOCK, 17 * BLOCK + 5),
  roles: fc.subarray(['motion', 'edit']),
  part: fc.nat(2),
  disk: fc.nat(1),
  place: fc.noBias(fc.nat()),
});

it('offers and removes the safe photos and no other, whatever befalls the rest and whenever', async () => {
  const computer = await signedInComputer(home.device);
  const fatesMet = new Set();
  let serial = 0;

  async function holds(drawn) {
    const world = await connect(computer);
    const { phone, api } = world;
    const photos = drawn.map((photo) => {
      const name = `IMG_${serial++}.jpg`;
      const roles = photo.fate === 'clipLost' ? ['motion'] : photo.roles;
      const parts = Object.fromEntries(roles.map((role) => [role, `${role}-${name}`]));
      const refs = [name, ...Object.values(parts)];
      const [reason = GAPS[photo.fate], shows = true] = MISHAPS[photo.fate] ?? [];
      const when = photo.fate in GAPS ? 'beforeSurvey' : photo.when;
      fatesMet.add(photo.fate);
      return { ...photo, name, parts, refs, ref: refs[photo.part] ?? name, reason, shows, when };
    });
    const those = (...fates) => photos.filter(({ fate }) => fates.includes(fate));
    const add = (...fates) => {
      for (const photo of those(...fates)) {
        const make = photo.fate === 'garbled' ? phone.add : world.take;
        photo.item = make(photo.name, { size: photo.size, parts: photo.parts });
      }
    };

    add('lost', 'clipLost');
    await phone.launch().run();
    for (const { name } of those('clipLost'))
      await api.upload(phone.contents.get(name), { filename: name });
    add('safe', 'garbled', ...Object.keys(MISHAPS));
    const ports = await world.backUp();
    add('unsent');

    async function befall(now) {
      for (const photo of those(...Object.keys(MISHAPS)).filter(({ when }) => when === now)) {
        const { assetId } = ports.backup.job(photo.name);
        await MISHAPS[photo.fate][2](world, { ...photo, assetId });
        // Once a file has been hashed, only the library's own date can tell of a change.
        if (now !== 'beforePrompt' || photo.shows || photo.reason === 'unsound') continue;
        photo.item.modifiedMs++;
        photo.reason = 'changed';
      }
    }
    const namesOf = (some) => some.map(({ name }) => name).sort();
    const isKnownBad = ({ reason, shows, when }) => reason && shows && when === 'beforeSurvey';

    await befall('beforeSurvey');
    const survey = await surveyPhone(ports, { signal });
    expect(idsOf(survey.candidates)).toEqual(namesOf(photos.filter((each) => !isKnownBad(each))));

    await befall('beforeCheck');
    ports.untilInFront = () => befall('beforePrompt');
    const result = await freeUpSpace(ports, survey.candidates, { signal });

    const safe = those('safe');
    expect(phone.prompts.flat().sort()).toEqual(namesOf(safe));
    expect(reasonsOf([...survey.stayers, ...result.stayers])).toEqual(
      Object.fromEntries(those(...FATES).map(({ name, reason }) => [name, reason])),
    );
    expect(result).toMatchObject({
      ending: 'finished',
      freedCount: safe.length,
      freedBytes: sumBy(safe, ({ size, refs }) => size * refs.length),
      unreachedCount: 0,
    });
    expect(photos.filter(({ name }) => !ports.backup.job(name))).toEqual(those('safe', 'unsent'));
  }

  const rolls = fc.array(photoArbitrary, { minLength: 12, maxLength: 24 });
  await fc.assert(fc.asyncProperty(rolls, holds), {
    seed: 20270108,
    numRuns: 8,
    endOnFailure: true,
  });
  expect(fatesMet).toEqual(new Set(['safe', ...FATES]));
});

it('reads a large video to its last byte over several calls, and frees it once it is mended', async () => {
  const { phone, take, backUp, copyOf } = await connect(await signedInComputer(home.device));
  take('long.mp4', { size: MAX_VERIFY_BYTES + 3 * BLOCK + 1 });
  const ports = await backUp();
  const { candidates } = await surveyPhone(ports, { signal });
  const [sound, rotten] = [await copyOf('long.mp4', 0), await copyOf('long.mp4', 1)];
  const offsets = [];
  let onResume;
  const { call } = ports.session;
  ports.session = {
    async call(method, route, body) {
      if (body.offset > 0) offsets.push(body.offset);
      if (body.offset > 0) await onResume?.();
      return call(method, route, body);
    },
  };
  const free = async () => reasonsOf((await freeUpSpace(ports, candidates, { signal })).stayers);

  await flipByte(rotten, (await stat(rotten)).size - 1);
  expect(await free()).toEqual({ 'long.mp4': 'unsound' });
  expect(offsets[0]).toBeLessThanOrEqual(MAX_VERIFY_BYTES);
  const expected = sha256(await readFile(sound));
  await expect.poll(async () => sha256(await readFile(rotten)), PATIENTLY).toBe(expected);

  onResume = () => utimes(rotten, 1e9, 1e9);
  expect(await free()).toEqual({ 'long.mp4': 'unsound' });
  expect(phone.prompts).toEqual([]);

  onResume = undefined;
  expect(await free()).toEqual({});
  expect(phone.prompts).toEqual([['long.mp4']]);
});

it('has backup send a photo that changed unannounced, and frees it only then', async () => {
  const { phone, api, take, backUp } = await connect(await signedInComputer(home.device));
  take('quiet.jpg');
  const ports = await backUp();
  const free = async () =>
    freeUpSpace(ports, (await surveyPhone(ports, { signal })).candidates, { signal });

  phone.contents.get('quiet.jpg')[4999]++;
  expect(await free()).toMatchObject({ freedCount: 0 });
  await ports.backup.run();
  expect(await api.lookUp(phone.contents.get('quiet.jpg'))).toBeDefined();
  expect(await free()).toMatchObject({ freedCount: 1 });
});

it.each(['worn', 'unplugged'])('removes nothing if a disk is %s by the prompt', async (harm) => {
  const { phone, take, backUp } = await connect(await signedInComputer(home.device));
  take(`${harm}.jpg`);
  const ports = await backUp();
  const { candidates } = await surveyPhone(ports, { signal });
  onTestFinished(async () => {
    setDisk(1, 'sound');
    await look();
    await until(async () => expect(await states()).toEqual(['ok', 'ok']));
  });
  ports.untilInFront = async () => {
    setDisk(1, harm);
    if (harm === 'worn') await look();
  };

  expect(await freeUpSpace(ports, candidates, { signal })).toMatchObject({
    ending: 'failed',
    fault: { code: 'NEEDS_BOTH_DISKS' },
    unreachedCount: 1,
  });
  expect(phone.prompts).toEqual([]);
  await expect(surveyPhone(ports, { signal })).rejects.toMatchObject({ code: 'NEEDS_BOTH_DISKS' });
});
