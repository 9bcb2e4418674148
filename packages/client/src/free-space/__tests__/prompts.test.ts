import { DAY_MS, HOUR_MS, MAX_REMOVALS_PER_PROMPT } from '@hearthroll/contracts';
import { expect, it, vi } from 'vitest';
import { freeUpSpace, olderThan, surveyPhone } from '..';
import { fault, never, sha256, START_MS, useFakeClock } from '../../backup/__tests__/phone';
import { createFreeablePhone, idsOf, reasonsOf, signal } from './phone';

useFakeClock();

/** Every photo is backed up, to a device that vouches for whatever it is asked about. */
async function setUp(count, fieldsOf = () => ({})) {
  const phone = createFreeablePhone();
  const jobs = new Map(
    phone
      .addPhotos(count, (index) => ({ size: 20, ...fieldsOf(index) }))
      .map((item) => {
        const contentHash = sha256(phone.contents.get(item.localId));
        return [item.localId, { ...item, state: 'done', contentHash, partHashes: [] }];
      }),
  );
  const verified = [];
  async function call(_method, route, { contentHashes }) {
    if (route === '/files/verify') verified.push(...contentHashes);
    const whole = {
      state: 'present',
      byteSize: 20,
      readBytes: 20,
      lacksPicture: false,
      stamp: 'same',
    };
    const files = contentHashes.map((contentHash) => ({ contentHash, ...whole }));
    return { status: 200, headers: {}, body: JSON.stringify({ files }) };
  }
  const ports = phone.portsFor({ call }, { jobs: () => jobs, forget: vi.fn(), sendAgain: vi.fn() });
  const survey = await surveyPhone(ports, { signal });
  const free = (options) => freeUpSpace(ports, survey.candidates, { signal, ...options });
  return { phone, ports, survey, verified, free };
}

it('keeps the chosen time, and whatever has no date', async () => {
  const times = [START_MS - 31 * DAY_MS, START_MS - 29 * DAY_MS, null];
  const { survey } = await setUp(3, (index) => ({ libraryTimeMs: times[index], modifiedMs: 0 }));

  expect(idsOf(olderThan(survey, 365, START_MS).candidates)).toEqual([]);
  expect(idsOf(olderThan(survey, 30, START_MS).candidates)).toEqual(['IMG_0.jpg']);
  expect(olderThan(survey, 0, START_MS).candidates).toHaveLength(3);
});

it('asks for no more at once than Android allows, the oldest first', async () => {
  const { phone, free } = await setUp(MAX_REMOVALS_PER_PROMPT + 8);
  phone.beforePrepare = async (ref) =>
    ref === 'IMG_0.jpg' && Promise.reject(fault('FILE_IN_CLOUD'));
  const fractions = [];

  const result = await free({ onProgress: ({ fraction }) => fractions.push(fraction) });

  expect(phone.prompts.map((ids) => ids.length)).toEqual([MAX_REMOVALS_PER_PROMPT, 7]);
  expect(phone.prompts[0][0]).toBe('IMG_1.jpg');
  expect(reasonsOf(result.stayers)).toEqual({ 'IMG_0.jpg': 'inCloud' });
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

it('checks again what it had checked before the phone slept', async () => {
  const { phone, ports, verified, free } = await setUp(2);
  ports.untilInFront = async () => void vi.setSystemTime(START_MS + 8 * HOUR_MS);

  expect(await free()).toMatchObject({ freedCount: 2 });
  expect(verified).toHaveLength(4);
  expect(phone.prompts).toHaveLength(1);
});

it('stops in the middle of a read that hangs, and asks nothing', async () => {
  const { phone, free } = await setUp(30);
  const stopper = new AbortController();
  phone.beforePrepare = async (ref) => ref === 'IMG_25.jpg' && (stopper.abort(), never());

  expect(await free({ signal: stopper.signal })).toMatchObject({
    ending: 'stopped',
    unreachedCount: 30,
  });
  expect(phone.prompts).toEqual([]);
});

it('counts what really went when a removal fails half-way', async () => {
  const { phone, ports, free } = await setUp(3);
  ports.askToRemove = async ([first]) => {
    phone.remove(first);
    throw fault('REMOVAL_FAILED');
  };

  expect(await free()).toMatchObject({ ending: 'failed', freedBytes: 20, unreachedCount: 2 });
  expect(ports.backup.forget.mock.calls).toEqual([[['IMG_0.jpg']]]);
});
