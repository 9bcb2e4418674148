import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { getPriority } from 'node:os';
import { groupPhoto } from '@hearthroll/dev/testing/portraits';
import { afterAll, expect, test } from 'vitest';
import { createModels } from '../models';
import { page, plain } from './support';

const children = [];
const note = (started) => children.push(started.process);
subscribe('child_process', note);
afterAll(() => unsubscribe('child_process', note));
const running = () =>
  children
    .filter((child) => /tinypool/.test(child.spawnargs) && child.connected)
    .map(({ pid }) => pid);

const models = createModels({ idleMs: 1500 });
afterAll(() => models.release());

test('a picture that no model can take is refused, and a release is told apart from that', async () => {
  await expect(models.readText(Buffer.from('No picture'))).rejects.toThrow('BAD_PICTURE');
  const reading = expect(models.readText(await plain('red'))).rejects.toThrow('INTERRUPTED');
  await Promise.all([models.release(), reading]);
});

test('things and words are found, down a long screenshot too, by a lowly process that then ends', async () => {
  const lines = ['Boarding at gate 12', 'FARMERS MARKET', 'The key is under the mat'];
  const [screenshot, friends, dot] = await Promise.all([
    page(lines, { width: 520, height: 2000 }),
    groupPhoto(6).toBuffer(),
    plain('red', 1, 1),
  ]);
  // Between capitals a space can be lost, and search finds words inside such a run.
  const capitals = expect.stringMatching(/^FARMERS ?MARKET$/);
  expect(await models.readText(screenshot)).toEqual([lines[0], capitals, lines[2]]);
  expect(await models.readText(dot)).toEqual([]);
  expect(await models.findObjects(friends)).toContain('person');

  expect(running()).toHaveLength(1);
  expect(getPriority(running()[0])).toBeGreaterThanOrEqual(10);
  await expect.poll(running).toEqual([]);
});
