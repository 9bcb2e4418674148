import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dayOf, rememberedDays } from '@hearthroll/contracts';
import { exiftool } from 'exiftool-vendored';
import { afterAll, expect, test } from 'vitest';
import { encode } from '../encode';
import { planMemories } from '../memories';
import { createStage } from '../paint/stage';
import { SCENES } from '../scenes';
import { planShots } from '../trips';

const dir = await mkdtemp(path.join(tmpdir(), 'hearthroll-samples-'));
afterAll(() => Promise.all([exiftool.end(), rm(dir, { recursive: true })]));

test('no sample lies in the future, at any hour of the day', () => {
  for (let hour = 0; hour < 24; hour++) {
    const nowMs = Date.UTC(2026, 5, 15, hour);
    const times = planShots(nowMs).map((shot) => Date.parse(shot.takenAt));
    expect(Math.max(...times)).toBeLessThan(nowMs);
  }
});

test.each(['2026-01-01', '2027-02-28', '2028-02-29', '2028-12-31'])('%s has memories', (today) => {
  const days = new Set(planMemories(today).map((shot) => dayOf(shot.takenAt)));
  expect(rememberedDays(today).filter((day) => days.has(day))).toHaveLength(3);
});

test.each(Object.keys(SCENES))('%s paints a picture of many colours', (scene) => {
  const stage = createStage(160, 120, 'golden', scene);
  for (const move of SCENES[scene](stage) ?? []) move(1);
  const pixels = new Uint32Array(stage.context.getImageData(0, 0, 160, 120).data.buffer);
  expect(new Set(pixels).size).toBeGreaterThan(1000);
});

test('a Live Photo states its date, camera and place in both of its files', async () => {
  const shot = planShots(Date.UTC(2026, 5, 15, 20)).find(({ form }) => form === 'live');
  const { content, parts } = await encode({ shot, dir });
  const [still, clip] = await Promise.all(
    [content, parts[0].content].map((file) => exiftool.read(file)),
  );

  for (const tags of [still, clip]) {
    expect(String(tags.DateTimeOriginal ?? tags.CreationDate)).toBe('2026-06-13T06:07:00-07:00');
    expect(tags.Model).toBe('iPhone 15 Pro');
    expect(tags.GPSLatitude).toBeCloseTo(49.2986, 4);
    expect(tags.GPSLongitude).toBeCloseTo(-123.1207, 4);
  }
});
